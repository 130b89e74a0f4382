import { sumBy } from 'es-toolkit';
import { View } from 'react-native';

import { MAX_SCORE } from '@/domain/verdict/summarize-start';
import type { Deduction, DeductionFactor, Verdict } from '@/domain/verdict/verdict';
import { useUnits } from '@/hooks/units/use-units';
import { preventUnitBreaks } from '@/utils/prevent-unit-breaks';
import { formatNumber } from '@/utils/units/format-number';
import { describeDeduction } from '@/utils/verdict/deduction-text';
import { describeModels } from '@/utils/verdict/model-names';

import { ScoreBadge } from '../score/score-badge';
import type { IconName } from '../ui/icon-symbols';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

const FACTOR_ICONS: Record<DeductionFactor, IconName> = {
  wind: 'wind',
  gust: 'gust',
  rain: 'rain',
  temp: 'temperature',
  dark: 'dark',
  certainty: 'uncertainty',
};

function DeductionRow({ deduction, verdict }: { deduction: Deduction; verdict: Verdict }) {
  const { title, detail } = describeDeduction(deduction, verdict, useUnits());
  const { factor, points, maxPoints } = deduction;
  const isCapped = points === maxPoints;
  const capNote = isCapped ? ' It can’t cost more than this.' : '';
  return (
    <View accessible aria-label={`${title}, minus ${points}. ${detail}${capNote}`}>
      <ListRow
        icon={FACTOR_ICONS[factor]}
        title={title}
        subtitle={preventUnitBreaks(detail)}
        trailing={
          <View className="items-end">
            <Text variant="subheading">{formatNumber(-points)}</Text>
            {isCapped && (
              <Text variant="label" color="muted">
                Max
              </Text>
            )}
          </View>
        }
      />
    </View>
  );
}

function describeTotal({ deductions }: Verdict): string | undefined {
  if (deductions.length === 0) return 'Nothing in the forecast takes a point off.';
  return sumBy(deductions, ({ points }) => points) > MAX_SCORE
    ? 'The score stops at 0.'
    : undefined;
}

export function ScoreBreakdown({ verdict }: { verdict: Verdict }) {
  return (
    <Section title="Why this score" footnote={describeModels(verdict.models)}>
      <ListGroup>
        <ListRow
          icon="sun"
          title="A perfect day"
          trailing={<Text variant="subheading">{MAX_SCORE}</Text>}
        />
        {verdict.deductions.map((deduction) => (
          <DeductionRow key={deduction.factor} deduction={deduction} verdict={verdict} />
        ))}
        <View className="bg-inset">
          <ListRow
            icon="bike"
            title="This ride"
            subtitle={describeTotal(verdict)}
            trailing={<ScoreBadge summary={verdict} />}
          />
        </View>
      </ListGroup>
    </Section>
  );
}
