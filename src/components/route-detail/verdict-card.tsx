import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Verdict } from '@/domain/verdict/verdict';
import { useUnits } from '@/hooks/units/use-units';
import { describeFeel } from '@/utils/verdict/feel-sentence';

import { VerdictNotices } from './verdict-notices';
import { WindSummary } from './wind-summary';
import { ScoreStrip } from '../score/score-strip';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

interface VerdictCardProps {
  verdict: Verdict;
  startRow: ReactNode;
  pacingRow: ReactNode;
}

export function VerdictCard({ verdict, startRow, pacingRow }: VerdictCardProps) {
  const units = useUnits();
  return (
    <Card>
      <ScoreStrip summary={verdict} />
      {/* The sentence is longer with a flag, whose notice needs room on the first screen too. */}
      <Text variant={verdict.flags.length > 0 ? 'subheading' : 'heading'} className="px-4 py-3">
        {describeFeel(verdict, units)}
      </Text>
      <VerdictNotices verdict={verdict} />
      <WindSummary verdict={verdict} />
      <View className="border-y border-divider">{startRow}</View>
      {pacingRow}
    </Card>
  );
}
