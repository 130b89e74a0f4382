import { union } from 'es-toolkit';
import { z } from 'zod';

import type { PlatformSource } from '@/domain/library/library-record';
import {
  type PlatformRouteSummary,
  type Route,
  type RouteChanges,
  routeSchema,
} from '@/domain/library/route';
import type { RouteGeometry } from '@/domain/route/route-geometry';

import { createImportedRecord, createRecordRepository } from './records/record-repository';
import type { RecordTable } from './records/record-table';
import { NEW_ROUTE_FIELDS, ROUTE_DEFINITION, summarizeGeometry } from './route-definition';
import type { StorageContext } from './storage-context';
import { createStoredValue } from './stored-value';

/** The key of the external ids of the routes that the rider deleted from the app. */
export const getTombstonesKey = (source: PlatformSource) => `route-tombstones:${source}`;

export function createRouteRepository(context: StorageContext, table: RecordTable<Route>) {
  const { keyValueStore, clock, generateId, runExclusively } = context;
  const { repository, writeRecordWithTrack, writeSummaries } = createRecordRepository(
    context,
    table,
    ROUTE_DEFINITION,
  );

  const getTombstones = (source: PlatformSource) =>
    createStoredValue({
      keyValueStore,
      key: getTombstonesKey(source),
      schema: z.array(z.string()),
      defaultValue: [],
    });

  return {
    ...repository,

    addRoute: ({ name, geometry }: { name: string; geometry: RouteGeometry }) => {
      const now = clock.now();
      const route: Route = {
        ...createImportedRecord(generateId(), name),
        ...summarizeGeometry(geometry),
        ...NEW_ROUTE_FIELDS,
        externalName: null,
        createdAt: now,
        lastUsedAt: now,
      };
      return runExclusively(() => writeRecordWithTrack(route, geometry));
    },

    /** Does nothing when the route no longer exists. */
    updateRoute: (id: string, changes: RouteChanges) =>
      runExclusively(async () => {
        const route = await table.getRecord(id);
        if (route) await table.writeRecords([routeSchema.parse({ ...route, ...changes })]);
      }),

    /** Deletes a route for the rider: unlike `deleteRecords`, a sync does not restore it. */
    deleteRoute: (id: string) =>
      runExclusively(async () => {
        const { source = 'file', externalId = null } = (await table.getRecord(id)) ?? {};
        await table.deleteRecords([id]);
        if (source === 'file' || externalId === null) return;
        await getTombstones(source).updateValue((externalIds) => union(externalIds, [externalId]));
      }),

    upsertSummaries: (source: PlatformSource, summaries: readonly PlatformRouteSummary[]) =>
      runExclusively(async () => {
        const deletedIds = new Set(await getTombstones(source).readValue());
        const keptSummaries = summaries.filter(({ externalId }) => !deletedIds.has(externalId));
        await writeSummaries(source, keptSummaries);
      }),
  };
}
