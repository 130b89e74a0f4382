import { LessThan } from 'typeorm';

import { type Clock, MILLISECONDS_PER_DAY } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { upstreamUsageEntity } from '../database/entities.ts';
import { ApiError } from '../http/api-error.ts';

/** Long enough to compare with the provider's last two monthly invoices. */
const USAGE_RETENTION_DAYS = 90;

/** One statement, so that concurrent instances cannot pass the limit together. */
const RESERVE_QUERY = `
  INSERT INTO upstream_usage AS usage (day, weighted_calls)
  SELECT $1, $2::numeric WHERE $2::numeric <= $3::numeric
  ON CONFLICT (day) DO UPDATE SET weighted_calls = usage.weighted_calls + excluded.weighted_calls
  WHERE usage.weighted_calls + excluded.weighted_calls <= $3::numeric
  RETURNING day`;

interface Reservation {
  refund: () => Promise<void>;
}

/** The weighted calls that all instances together may make in one UTC day. */
export interface UpstreamBudget {
  reserve: (weightedCalls: number) => Promise<Reservation>;
  deleteExpired: () => Promise<void>;
}

function formatUtcDay(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

export function createUpstreamBudget(
  database: Database,
  clock: Clock,
  dailyLimit: number,
): UpstreamBudget {
  return {
    reserve: async (weightedCalls) => {
      const now = clock.now();
      const day = formatUtcDay(now);
      const rows = await database.run((manager) =>
        manager.query<unknown[]>(RESERVE_QUERY, [day, weightedCalls, dailyLimit]),
      );
      if (rows.length === 0) {
        const message = `The daily budget of ${dailyLimit} weighted upstream calls is exhausted.`;
        const retryAfterS = Math.ceil((MILLISECONDS_PER_DAY - (now % MILLISECONDS_PER_DAY)) / 1000);
        throw new ApiError(503, 'budget_exhausted', message, { retryAfterS });
      }
      return {
        refund: async () => {
          await database.run((manager) =>
            manager.decrement(upstreamUsageEntity, { day }, 'weightedCalls', weightedCalls),
          );
        },
      };
    },
    deleteExpired: async () => {
      const oldestDay = formatUtcDay(clock.now() - USAGE_RETENTION_DAYS * MILLISECONDS_PER_DAY);
      await database.run((manager) =>
        manager.delete(upstreamUsageEntity, { day: LessThan(oldestDay) }),
      );
    },
  };
}
