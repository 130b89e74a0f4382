import { router } from 'expo-router';

import { FallbackPage } from './fallback-page';
import { Button } from '../ui/button';

export function NotFoundScreen() {
  return (
    <FallbackPage
      sky="cloud"
      title="Wrong turn"
      message="That link does not lead anywhere in Ridevane."
    >
      <Button
        label="Back to Ridevane"
        onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
      />
    </FallbackPage>
  );
}
