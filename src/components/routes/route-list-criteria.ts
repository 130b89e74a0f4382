import { millisecondsInHour } from 'date-fns/constants';

import { EMPTY_ROUTE_FILTER, type RouteFilter } from '@/utils/route-filter/route-filter';

export interface RouteListCriteria {
  query: string;
  filter: RouteFilter;
  /** The start to rank by, in the phone's time zone. */
  startAt: number | null;
}

export const DEFAULT_CRITERIA: RouteListCriteria = {
  query: '',
  filter: EMPTY_ROUTE_FILTER,
  startAt: null,
};

/** A start expires an hour after it passes, so that a ranking for "Leave now" can be read. */
export function clearExpiredStart(criteria: RouteListCriteria, now: number): RouteListCriteria {
  const isExpired = criteria.startAt !== null && now - criteria.startAt > millisecondsInHour;
  return isExpired ? { ...criteria, startAt: null } : criteria;
}
