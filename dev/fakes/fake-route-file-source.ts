import {
  createRouteFileSource,
  type ReceivedFile,
} from '@/services/route-file-source/route-file-source';

export function createFakeRouteFileSource() {
  let pickedFile: ReceivedFile | null = null;
  let launchFile: ReceivedFile | null = null;
  let deliverFile: ((file: ReceivedFile) => void) | null = null;

  const source = createRouteFileSource({
    pickFile: () => Promise.resolve(pickedFile),
    watchIncomingFiles(onFile) {
      deliverFile = onFile;
      if (launchFile) onFile(launchFile);
      launchFile = null;
      return () => {
        deliverFile = null;
      };
    },
  });

  return {
    ...source,
    /** What the picker returns from now on. Null is a cancelled picker. */
    setPickedFile(file: ReceivedFile | null) {
      pickedFile = file;
    },
    /** Shares a file from another app. Before the app renders, this is a cold start. */
    shareFile(file: ReceivedFile) {
      if (deliverFile) deliverFile(file);
      else launchFile = file;
    },
  };
}
