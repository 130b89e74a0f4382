import type { ErrorBoundaryProps } from 'expo-router';

import { FallbackPage } from './fallback-page';
import { AppFrame } from '../navigation/app-frame';
import { Button } from '../ui/button';

/** Replaces the root layout, so it brings its own frame. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <FallbackPage
        sky="storm"
        title="Something went wrong"
        message="Your routes and settings are safe. If this keeps happening, close Ridevane and open it again."
      >
        <Button icon="refresh" label="Try again" onPress={() => void retry()} />
      </FallbackPage>
    </AppFrame>
  );
}
