import { AppFrame } from '@/components/navigation/app-frame';
import { RootNavigator } from '@/components/navigation/root-navigator';
import { QueryProvider } from '@/hooks/query/query-provider';

export { ErrorScreen as ErrorBoundary } from '@/components/fallback/error-screen';

/** A screen opened by a link has the tabs beneath it to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <QueryProvider>
      <AppFrame>
        <RootNavigator />
      </AppFrame>
    </QueryProvider>
  );
}
