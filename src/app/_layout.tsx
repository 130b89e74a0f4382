import { AppFrame } from '@/components/navigation/app-frame';
import { RootNavigator } from '@/components/navigation/root-navigator';

/** A screen opened by a link has the tabs beneath it to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppFrame>
      <RootNavigator />
    </AppFrame>
  );
}
