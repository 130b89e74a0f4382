import type { Cell } from './grid.ts';
import type { ClientQuota } from '../forecast/client-quota.ts';

type LoadCell<Result> = (cell: Cell, quota: ClientQuota) => Promise<Result>;

/** Wraps `load` so that a call for a cell that is already loading receives the same promise. */
export function shareConcurrentLoads<Result>(load: LoadCell<Result>): LoadCell<Result> {
  const pendingLoads = new Map<string, Promise<Result>>();
  return (cell, quota) => {
    const pendingLoad =
      pendingLoads.get(cell.key) ?? load(cell, quota).finally(() => pendingLoads.delete(cell.key));
    pendingLoads.set(cell.key, pendingLoad);
    return pendingLoad;
  };
}
