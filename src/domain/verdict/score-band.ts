export type ScoreBand = 'great' | 'good' | 'fair' | 'poor' | 'bad';

export function getScoreBand(score: number): ScoreBand {
  if (score >= 90) return 'great';
  if (score >= 80) return 'good';
  if (score >= 65) return 'fair';
  return score >= 50 ? 'poor' : 'bad';
}
