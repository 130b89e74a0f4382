import type { IncrementalTask } from '../incremental-task';
import type { FlagKind, Verdict } from './verdict';
import { classifyWind } from '../forecast/wind';
import { prepareRoute } from '../pacing/prepare-route';
import type { PassageInputs, PreparedRoute } from '../pacing/prepared-route';

const CLEAR_SCORE_GAIN = 3;
const CLEAR_TAILWIND_GAIN_MS = 1.5;

export type DirectionAdvantage = { score: number; scoreGain: number } & (
  | { reason: 'avoids-flag'; flag: FlagKind }
  | { reason: 'higher-score' }
  | { reason: 'tailwind-home' }
);

/** Null unless the route is a loop at the physics pace: a replay fits only its own direction. */
export function* prepareOppositeDirection(
  inputs: PassageInputs,
): IncrementalTask<PreparedRoute | null> {
  if (inputs.geometry.loop !== 'loop' || inputs.replayPace) return null;
  return yield* prepareRoute({ ...inputs, isReversed: !inputs.isReversed });
}

function findExclusiveFlag(verdict: Verdict, other: Verdict): FlagKind | undefined {
  return verdict.flags.find(({ kind }) => other.flags.every((flag) => flag.kind !== kind))?.kind;
}

/** Null unless `opposite` is clearly better. Two directions never recommend each other. */
export function compareDirections(current: Verdict, opposite: Verdict): DirectionAdvantage | null {
  if (findExclusiveFlag(opposite, current)) return null;
  if (opposite.isDepartureMissed && !current.isDepartureMissed) return null;

  const scores = { score: opposite.score, scoreGain: opposite.score - current.score };
  const flag = findExclusiveFlag(current, opposite);
  if (flag) return { ...scores, reason: 'avoids-flag', flag };
  if (scores.scoreGain >= CLEAR_SCORE_GAIN) return { ...scores, reason: 'higher-score' };

  // Not `windBack`: it joins the same two points in both directions, so its mean hardly differs.
  const gainsTailwindHome =
    classifyWind(opposite.finalTailwindMs) === 'tailwind' &&
    classifyWind(current.finalTailwindMs) !== 'tailwind' &&
    opposite.finalTailwindMs - current.finalTailwindMs >= CLEAR_TAILWIND_GAIN_MS;
  return gainsTailwindHome && scores.scoreGain > -CLEAR_SCORE_GAIN
    ? { ...scores, reason: 'tailwind-home' }
    : null;
}
