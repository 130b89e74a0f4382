import type { Stores } from '@/services/storage/storage-context';

import { createMemoryStores } from './memory-stores';

interface WriteFault {
  /** The index, from 0, of the first write or deletion that fails. */
  writeIndex: number;
  /** After `disk-full` later writes succeed. After `killed` none does. */
  kind: 'disk-full' | 'killed';
}

const takeFirstHalf = <Item>(items: readonly Item[]) => items.slice(0, items.length / 2);

/** The write that fails is applied in part: half of a file, or half of a batch of keys. */
function injectWriteFault({ keyValueStore, fileStore }: Stores, { writeIndex, kind }: WriteFault) {
  let writeCount = 0;

  async function runWrite(write: () => Promise<void>, writePartly?: () => Promise<void>) {
    const index = writeCount++;
    if (index < writeIndex || (index > writeIndex && kind === 'disk-full')) return write();
    if (index === writeIndex) await writePartly?.();
    throw new Error(`Injected ${kind} fault at write ${writeIndex}.`);
  }

  const stores: Stores = {
    keyValueStore: {
      ...keyValueStore,
      writeEntries: (entries) =>
        runWrite(
          () => keyValueStore.writeEntries(entries),
          () => keyValueStore.writeEntries(takeFirstHalf(entries)),
        ),
      deleteKeys: (keys) =>
        runWrite(
          () => keyValueStore.deleteKeys(keys),
          () => keyValueStore.deleteKeys(takeFirstHalf(keys)),
        ),
    },
    fileStore: {
      ...fileStore,
      writeFile: (path, text) =>
        runWrite(
          () => fileStore.writeFile(path, text),
          () => fileStore.writeFile(path, text.slice(0, text.length / 2)),
        ),
      deleteFile: (path) => runWrite(() => fileStore.deleteFile(path)),
      deleteAllFiles: () => runWrite(() => fileStore.deleteAllFiles()),
    },
  };
  return { stores, hasFailed: () => writeCount > writeIndex };
}

interface FaultScenario {
  /** Saves the earlier data. No write fails here. */
  arrange: (stores: Stores) => Promise<unknown>;
  /** The operation under test. It may reject once a write has failed. */
  act: (stores: Stores) => Promise<unknown>;
  /** Checks what the next launch finds. */
  assert: (stores: Stores) => Promise<unknown>;
}

/** Runs a scenario on new stores for each write of `act` and each kind of fault. Returns the write count. */
export async function forEachWriteFault({ arrange, act, assert }: FaultScenario): Promise<number> {
  for (let writeIndex = 0; ; writeIndex++) {
    for (const kind of ['disk-full', 'killed'] as const) {
      const stores = createMemoryStores();
      await arrange(stores);
      const fault = injectWriteFault(stores, { writeIndex, kind });
      await act(fault.stores).catch((error: unknown) => {
        if (!fault.hasFailed()) throw error;
      });
      if (!fault.hasFailed()) return writeIndex;
      await assert(stores);
    }
  }
}
