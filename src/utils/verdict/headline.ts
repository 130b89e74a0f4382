import type { ScoreBand } from '@/domain/verdict/score-band';
import type { CappedCondition, FlagKind, StartSummary, Verdict } from '@/domain/verdict/verdict';

export const BAND_LABELS: Record<ScoreBand, string> = {
  great: 'Great',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  bad: 'Bad',
};

const FLAG_LABELS: Record<FlagKind, string> = {
  thunder: 'Thunderstorms',
  gust: 'Strong gusts',
  freeze: 'Freezing',
};

const CAPPED_CONDITION_LABELS: Record<CappedCondition, string> = {
  wind: 'Very windy',
  rain: 'Very wet',
  heat: 'Very hot',
  cold: 'Very cold',
  dark: 'Dark',
};

/** The word beside a score: a flag outranks a capped condition, which outranks the band. */
export function getHeadline({ flags, cappedConditions, band }: StartSummary | Verdict): string {
  const [flag] = flags;
  if (flag) return FLAG_LABELS[typeof flag === 'string' ? flag : flag.kind];
  const [condition] = cappedConditions;
  return condition ? CAPPED_CONDITION_LABELS[condition] : BAND_LABELS[band];
}
