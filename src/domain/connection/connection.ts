import { z } from 'zod';

import { PLATFORM_ERROR_CODES } from './platform-error';

export const PLATFORM_SOURCES = ['activity', 'planner'] as const;

/** What a rider can withhold on a platform's consent page. */
const permissionSchema = z.enum(['routes', 'private-routes', 'rides']);

/** The state of one platform. Its tokens are in the secure store. */
export const connectionSchema = z.object({
  status: z.enum(['disconnected', 'connected', 'expired', 'error']),
  missingPermissions: z.array(permissionSchema),
  lastSyncAt: z.number().nullable(),
  syncFailure: z.object({ code: z.enum(PLATFORM_ERROR_CODES), failedAt: z.number() }).nullable(),
});

export type Permission = z.infer<typeof permissionSchema>;
export type Connection = z.infer<typeof connectionSchema>;

export const NO_CONNECTION: Connection = {
  status: 'disconnected',
  missingPermissions: [],
  lastSyncAt: null,
  syncFailure: null,
};

export interface SyncProgress {
  phase: 'routes' | 'rides' | 'tracks';
  completedCount: number;
  /** Null when the platform's list has no total. */
  totalCount: number | null;
}

export function isAuthorized({ status }: Connection): boolean {
  return status === 'connected' || status === 'error';
}
