import { getDocumentAsync } from 'expo-document-picker';

import { createRouteFileSource } from '@/services/route-file-source/route-file-source';

async function readFile(file: File) {
  return { fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

/** A file dropped on the page stands in for one shared from another app. */
export const previewRouteFileSource = createRouteFileSource({
  async pickFile() {
    const { output } = await getDocumentAsync();
    return output?.[0] ? readFile(output[0]) : null;
  },

  watchIncomingFiles(onFile) {
    function handleDrop(event: DragEvent) {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) void readFile(file).then(onFile);
    }
    const controller = new AbortController();
    const { signal } = controller;
    document.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    document.addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  },
});
