import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ImageSharer } from './image-sharer';

export const deviceImageSharer: ImageSharer = {
  shareView: async (viewRef) => {
    const image = await captureRef(viewRef, { format: 'png', result: 'base64' });
    // On Android the receiving app reads the file after the sheet closes, so it has to stay. In the
    // cache directory, the next share replaces it and "Delete all data" removes it.
    const file = new File(Paths.cache, 'ridevane-forecast.png');
    file.write(image, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
