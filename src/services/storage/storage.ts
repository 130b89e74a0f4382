import { flatMapAsync } from 'es-toolkit';
import pLimit from 'p-limit';

import type { PlatformSource } from '@/domain/library/library-record';
import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/library/settings';

import { createForecastRepository } from './forecast-repository';
import { deleteOrphanFiles } from './records/record-files';
import { createRecordTable } from './records/record-table';
import { createRideRepository, RIDE_DEFINITION } from './ride-repository';
import { ROUTE_DEFINITION } from './route-definition';
import { createRouteRepository, getTombstonesKey } from './route-repository';
import type { StorageDependencies } from './storage-context';
import { createStoredValue } from './stored-value';

const SETTINGS_BACKUP_KEY = 'unreadable-settings';

export type Storage = ReturnType<typeof createStorage>;

/** Keeps the records in memory and holds the write lock, so an app has one instance. */
export function createStorage(dependencies: StorageDependencies) {
  const { keyValueStore, fileStore } = dependencies;
  const runExclusively = pLimit(1);
  const context = { ...dependencies, runExclusively };
  const routeTable = createRecordTable(context, ROUTE_DEFINITION);
  const rideTable = createRecordTable(context, RIDE_DEFINITION);
  const tables = [routeTable, rideTable];
  const settings = createStoredValue({
    keyValueStore,
    key: 'settings',
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
    backupKey: SETTINGS_BACKUP_KEY,
  });
  const forecasts = createForecastRepository(context, routeTable);

  const deleteFromTables = (deleteFromTable: (table: (typeof tables)[number]) => Promise<void>) =>
    runExclusively(async () => {
      for (const table of tables) await deleteFromTable(table);
      await deleteOrphanFiles(fileStore, tables);
    });

  const deleteUnreadableRecords = async () => {
    await deleteFromTables(async (table) => table.deleteRecords(await table.listUnreadableIds()));
    await keyValueStore.deleteKeys([SETTINGS_BACKUP_KEY]);
  };

  return {
    routes: createRouteRepository(context, routeTable),
    rides: createRideRepository(context, rideTable),
    forecasts,
    settings,
    deleteUnreadableRecords,

    countUnreadableRecords: async () => {
      const ids = await flatMapAsync(tables, (table) => table.listUnreadableIds());
      return ids.length;
    },

    /** Whether the defaults have replaced settings that could not be read. */
    hasUnreadableSettings: async () => {
      const [text = null] = await keyValueStore.readValues([SETTINGS_BACKUP_KEY]);
      return text !== null;
    },

    /** Deletes expired records, tracks and forecasts, and orphan files. */
    purgeExpired: async () => {
      await deleteFromTables((table) => table.purgeExpired());
      await forecasts.purgeExpired();
    },

    deleteSource: async (source: PlatformSource) => {
      await deleteFromTables((table) =>
        table.deleteRecordsWhere((record) => record.source === source),
      );
      await keyValueStore.deleteKeys([getTombstonesKey(source)]);
    },

    deleteAll: async () => {
      await deleteFromTables((table) => table.deleteRecordsWhere(() => true));
      await deleteUnreadableRecords();
      await fileStore.deleteAllFiles();
      await keyValueStore.deleteKeys(await keyValueStore.listKeys());
      await settings.deleteValue();
    },
  };
}
