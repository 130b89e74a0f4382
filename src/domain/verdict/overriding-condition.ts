import type { CappedCondition, FlagKind, StartSummary, Verdict } from './verdict';

export type OverridingCondition = FlagKind | CappedCondition;

/** What takes precedence over the score band: the first flag, else the first capped condition. */
export function findOverridingCondition({
  flags,
  cappedConditions,
}: StartSummary | Verdict): OverridingCondition | null {
  const [flag] = flags;
  if (flag) return typeof flag === 'string' ? flag : flag.kind;
  return cappedConditions[0] ?? null;
}
