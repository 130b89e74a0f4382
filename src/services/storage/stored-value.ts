import pLimit from 'p-limit';
import type { z } from 'zod';

import type { KeyValueStore } from './key-value-store';
import { deserializeData, serializeData } from './stored-format';

export interface StoredValue<Value> {
  /** The default value when nothing readable is stored. */
  readValue: () => Promise<Value>;
  /** Updates run one at a time, so each sees the result of the one before. Returns the new value. */
  updateValue: (update: (current: Value) => Value) => Promise<Value>;
}

interface StoredValueOptions<Value> {
  keyValueStore: KeyValueStore;
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

/** One small record under a fixed key. */
export function createStoredValue<Value>({
  keyValueStore,
  key,
  schema,
  defaultValue,
}: StoredValueOptions<Value>): StoredValue<Value> {
  const runExclusively = pLimit(1);

  async function readValue() {
    const [text = null] = await keyValueStore.readValues([key]);
    return deserializeData(text, schema) ?? defaultValue;
  }

  return {
    readValue,
    updateValue: (update) =>
      runExclusively(async () => {
        const value = update(await readValue());
        await keyValueStore.writeEntries([[key, serializeData(value)]]);
        return value;
      }),
  };
}
