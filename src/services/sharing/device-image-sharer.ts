import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ImageSharer } from './image-sharer';

const FILE_SCHEME = 'file://';

export const deviceImageSharer: ImageSharer = {
  // The file is not released here: on Android the receiving app reads it after the sheet closes.
  shareView: async (viewRef) => {
    const location = await captureRef(viewRef, { format: 'png' });
    // iOS returns a path, and Android a URI.
    const uri = location.startsWith(FILE_SCHEME) ? location : FILE_SCHEME + location;
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
