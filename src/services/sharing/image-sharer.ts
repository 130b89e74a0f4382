import type { View } from 'react-native';

export interface ImageSharer {
  /** Captures `view` as a PNG and opens the share sheet. Dismissing the sheet is not an error. */
  shareView: (view: View) => Promise<void>;
}
