import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ImageSharer {
  /** Captures the view as a PNG and opens the share sheet. Dismissing the sheet is not an error. */
  shareView: (viewRef: RefObject<View | null>) => Promise<void>;
}
