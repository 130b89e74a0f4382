import type { RouteShape } from '@/domain/route/route-geometry';

export const ROUTE_SHAPE_LABELS: Record<RouteShape, string> = {
  oneway: 'One-way',
  outback: 'Out-and-back',
  loop: 'Loop',
};
