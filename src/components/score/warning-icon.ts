import type { CappedCondition, FlagKind, StartSummary, Verdict } from '@/domain/verdict/verdict';

import type { IconName } from '../ui/icon-symbols';

const CONDITION_ICONS: Record<FlagKind | CappedCondition, IconName> = {
  thunder: 'thunder',
  gust: 'gust',
  freeze: 'freeze',
  rain: 'rain',
  heat: 'sun',
  cold: 'temperature',
  wind: 'wind',
  dark: 'dark',
};

/** The icon of the flag or capped deduction that outranks the score, if there is one. */
export function getWarningIcon({
  flags,
  cappedConditions,
}: Verdict | StartSummary): IconName | null {
  const [flag] = flags;
  const condition = (typeof flag === 'object' ? flag.kind : flag) ?? cappedConditions[0];
  return condition ? CONDITION_ICONS[condition] : null;
}
