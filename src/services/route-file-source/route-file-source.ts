import type { RouteImportErrorCode } from '@/domain/route/route-import-error';

import { createChangeEmitter } from '../change-emitter';
import { createSingleFlight } from '../scheduling/single-flight';

/** A file's content, or the reason why it was not read. */
export type ReceivedFile =
  { fileName: string; bytes: Uint8Array } | { errorCode: RouteImportErrorCode };

interface FileChannels {
  /** Null if the rider cancels. */
  pickFile: () => Promise<ReceivedFile | null>;
  /** Reports the file that launched the app, then each later one. Returns the stop function. */
  watchIncomingFiles: (onFile: (file: ReceivedFile) => void) => () => void;
}

export type RouteFileSource = ReturnType<typeof createRouteFileSource>;

/** Holds the latest file from another app until Import takes it, which a locked app delays. */
export function createRouteFileSource({ pickFile, watchIncomingFiles }: FileChannels) {
  const { subscribe, emitChange } = createChangeEmitter();
  const runSingleFlight = createSingleFlight<ReceivedFile | null>();
  let incomingFile: ReceivedFile | null = null;

  function setIncomingFile(file: ReceivedFile | null) {
    incomingFile = file;
    emitChange();
  }

  return {
    // The system rejects a second picker, which a double tap would open.
    pickFile: () => runSingleFlight('picker', pickFile),
    subscribe,
    watchIncomingFiles: () => watchIncomingFiles(setIncomingFile),
    getIncomingFile: () => incomingFile,
    clearIncomingFile: () => setIncomingFile(null),
  };
}
