import { chunk } from 'es-toolkit';
import type { z } from 'zod';

import { createChangeEmitter } from '../../change-emitter';
import type { KeyValueStore } from '../key-value-store';
import { deserializeData, serializeData } from '../stored-format';

/** Each batch waits for the store, so the screen draws between the validation of two batches. */
const READ_BATCH_SIZE = 100;

interface Snapshot<Entry> {
  recordsById: Map<string, Entry>;
  unreadableIds: Set<string>;
}

/** The records under one key prefix, read once and then served from memory. */
export function createRecordIndex<Entry extends { id: string }>(
  keyValueStore: KeyValueStore,
  keyPrefix: string,
  schema: z.ZodType<Entry>,
) {
  const { subscribe, emitChange } = createChangeEmitter();
  let snapshotPromise: Promise<Snapshot<Entry>> | null = null;

  async function readSnapshot() {
    const snapshot: Snapshot<Entry> = { recordsById: new Map(), unreadableIds: new Set() };
    const allKeys = await keyValueStore.listKeys();
    const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
    for (const batch of chunk(keys, READ_BATCH_SIZE)) {
      const texts = await keyValueStore.readValues(batch);
      for (const [index, key] of batch.entries()) {
        const id = key.slice(keyPrefix.length);
        const record = deserializeData(texts[index] ?? null, schema);
        if (record?.id === id) snapshot.recordsById.set(id, record);
        else snapshot.unreadableIds.add(id);
      }
    }
    return snapshot;
  }

  // A failed write may be partly applied, so the next read goes back to the store.
  function discardSnapshotAndRethrow(error: unknown): never {
    snapshotPromise = null;
    throw error;
  }

  const loadSnapshot = () => (snapshotPromise ??= readSnapshot().catch(discardSnapshotAndRethrow));

  return {
    subscribe,
    loadSnapshot,

    writeRecords: async (records: readonly Entry[]) => {
      if (records.length === 0) return;
      const { recordsById } = await loadSnapshot();
      await keyValueStore
        .writeEntries(records.map((record) => [keyPrefix + record.id, serializeData(record)]))
        .catch(discardSnapshotAndRethrow);
      for (const record of records) recordsById.set(record.id, record);
      emitChange();
    },

    deleteRecords: async (ids: readonly string[]) => {
      if (ids.length === 0) return;
      const { recordsById, unreadableIds } = await loadSnapshot();
      await keyValueStore
        .deleteKeys(ids.map((id) => keyPrefix + id))
        .catch(discardSnapshotAndRethrow);
      for (const id of ids) {
        recordsById.delete(id);
        unreadableIds.delete(id);
      }
      emitChange();
    },
  };
}
