import { formatNumber } from './units/format-number';

/** "1 route", "1,250 routes". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
