import type { Verdict } from '@/domain/verdict/verdict';
import { useUnits } from '@/hooks/units/use-units';
import { preventUnitBreaks } from '@/utils/prevent-unit-breaks';
import { describeFeel } from '@/utils/verdict/feel-sentence';

import { VerdictNotices } from './verdict-notices';
import { WindSummary } from './wind-summary';
import { ScoreStrip } from '../score/score-strip';
import { Text } from '../ui/text';

/** About three lines. A longer sentence is set smaller, so that the verdict fits one screen. */
const MAX_HEADING_LENGTH = 80;

export function VerdictSummary({ verdict }: { verdict: Verdict }) {
  const sentence = describeFeel(verdict, useUnits());
  return (
    <>
      <ScoreStrip summary={verdict} />
      <Text
        variant={sentence.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}
        className="px-4 py-3"
      >
        {preventUnitBreaks(sentence)}
      </Text>
      <VerdictNotices verdict={verdict} />
      <WindSummary verdict={verdict} />
    </>
  );
}
