import {
  findOverridingCondition,
  type OverridingCondition,
} from '@/domain/verdict/overriding-condition';
import type { StartSummary, Verdict } from '@/domain/verdict/verdict';

import type { IconName } from '../ui/icon-symbols';

const CONDITION_ICONS: Record<OverridingCondition, IconName> = {
  thunder: 'thunder',
  gust: 'gust',
  freeze: 'freeze',
  rain: 'rain',
  heat: 'sun',
  cold: 'temperature',
  wind: 'wind',
  dark: 'dark',
};

/** The icon of the overriding condition, if there is one. */
export function getWarningIcon(summary: Verdict | StartSummary): IconName | null {
  const condition = findOverridingCondition(summary);
  return condition ? CONDITION_ICONS[condition] : null;
}
