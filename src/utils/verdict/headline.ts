import {
  findOverridingCondition,
  type OverridingCondition,
} from '@/domain/verdict/overriding-condition';
import type { ScoreBand } from '@/domain/verdict/score-band';
import type { StartSummary, Verdict } from '@/domain/verdict/verdict';

export const BAND_LABELS: Record<ScoreBand, string> = {
  great: 'Great',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  bad: 'Bad',
};

const CONDITION_LABELS: Record<OverridingCondition, string> = {
  thunder: 'Thunderstorms',
  gust: 'Strong gusts',
  freeze: 'Freezing',
  wind: 'Very windy',
  rain: 'Very wet',
  heat: 'Very hot',
  cold: 'Very cold',
  dark: 'Dark',
};

/** The word beside a score: its overriding condition, else its band. */
export function getHeadline(summary: StartSummary | Verdict): string {
  const condition = findOverridingCondition(summary);
  return condition ? CONDITION_LABELS[condition] : BAND_LABELS[summary.band];
}
