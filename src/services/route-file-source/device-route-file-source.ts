import { attempt } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync } from 'expo-sharing';

import { MAX_FILE_SIZE_BYTES } from '@/domain/route-file/file-size-limit';
import { isOpenWithUrl, isShareUrl } from '@/domain/route-file/incoming-file-url';

import { createRouteFileSource, type ReceivedFile } from './route-file-source';

const UNREADABLE_FILE: ReceivedFile = { errorCode: 'unreadable-file' };
/** iOS copies an opened file into the app's Inbox directory, and leaves it there. */
const INBOX_FILE_PATTERN = /^file:.*Inbox\/[^/]+$/;

async function readFile(file: File, fileName: string): Promise<ReceivedFile> {
  if (file.size > MAX_FILE_SIZE_BYTES) return { errorCode: 'too-large' };
  return { fileName, bytes: await file.bytes() };
}

/** A copy that cannot be deleted is no reason to fail the import. */
const readAndDeleteCopy = (file: File, fileName: string) =>
  readFile(file, fileName).finally(() => attempt(() => file.delete()));

async function readPickedFile() {
  // No type filter: Android has no MIME type for GPX, TCX or FIT, and would disable those files.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  return asset ? readAndDeleteCopy(new File(asset.uri), asset.name) : null;
}

async function readSharedFile(): Promise<ReceivedFile | null> {
  const [payload] = await getResolvedSharedPayloadsAsync();
  if (!payload) return null;
  if (payload.contentUri === null) return { errorCode: 'unsupported-format' };
  return readFile(new File(payload.contentUri), payload.originalName ?? '');
}

async function readIncomingFile(url: string) {
  if (isShareUrl(url)) return readSharedFile().finally(clearSharedPayloads);
  if (!isOpenWithUrl(url)) return null;
  const file = new File(url);
  return INBOX_FILE_PATTERN.test(url)
    ? readAndDeleteCopy(file, file.name)
    : readFile(file, file.name);
}

export const deviceRouteFileSource = createRouteFileSource({
  pickFile: () => readPickedFile().catch(() => UNREADABLE_FILE),

  watchIncomingFiles(onFile) {
    async function handleUrl(url: string | null) {
      const file = await readIncomingFile(url ?? '').catch(() => UNREADABLE_FILE);
      if (file) onFile(file);
    }
    void getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => void handleUrl(url));
    return () => subscription.remove();
  },
});
