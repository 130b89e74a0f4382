import pLimit from 'p-limit';
import type { z } from 'zod';

import { createChangeEmitter } from '../change-emitter';
import type { KeyValueStore } from './key-value-store';
import { deserializeData, serializeData } from './stored-format';

export interface StoredValue<Value> {
  /** The default value when nothing readable is stored. */
  readValue: () => Promise<Value>;
  /** Updates run one at a time, so each sees the result of the one before. Returns the new value. */
  updateValue: (update: (current: Value) => Value) => Promise<Value>;
  deleteValue: () => Promise<void>;
  /** Calls `listener` after each update or deletion. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

interface StoredValueOptions<Value> {
  keyValueStore: KeyValueStore;
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
  /** The key to which an update copies unreadable text before it overwrites it. */
  backupKey?: string;
}

/** One small record under a fixed key. */
export function createStoredValue<Value>({
  keyValueStore,
  key,
  schema,
  defaultValue,
  backupKey,
}: StoredValueOptions<Value>): StoredValue<Value> {
  const runExclusively = pLimit(1);
  const { subscribe, emitChange } = createChangeEmitter();

  async function readValue() {
    const [text = null] = await keyValueStore.readValues([key]);
    return deserializeData(text, schema) ?? defaultValue;
  }

  async function backUpUnreadableText(targetKey: string) {
    const [text = null] = await keyValueStore.readValues([key]);
    if (text !== null && deserializeData(text, schema) === null) {
      await keyValueStore.writeEntries([[targetKey, text]]);
    }
  }

  return {
    subscribe,
    readValue,
    updateValue: (update) =>
      runExclusively(async () => {
        const value = schema.parse(update(await readValue()));
        if (backupKey !== undefined) await backUpUnreadableText(backupKey);
        await keyValueStore.writeEntries([[key, serializeData(value)]]);
        emitChange();
        return value;
      }),
    deleteValue: () =>
      runExclusively(async () => {
        await keyValueStore.deleteKeys([key]);
        emitChange();
      }),
  };
}
