import { captureRef } from 'react-native-view-shot';

import type { ImageSharer } from '@/services/sharing/image-sharer';

/** A desktop browser has no share sheet, so the image is downloaded. */
export const previewImageSharer: ImageSharer = {
  shareView: async (viewRef) => {
    // html2canvas finds the text baseline with an inline image, which Tailwind's reset makes a block.
    const style = document.createElement('style');
    style.textContent = 'body > div > img { display: inline }';
    document.head.append(style);

    const link = document.createElement('a');
    link.href = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
    link.download = 'ridevane-forecast.png';
    link.click();
    style.remove();
  },
};
