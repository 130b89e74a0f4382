import { router, Stack } from 'expo-router';

import { IconButton } from '../ui/icon-button';

const SCREEN_OPTIONS = {
  headerRight: () => (
    <IconButton icon="add" label="Add a route" onPress={() => router.navigate('/import')} />
  ),
};

export function AddRouteHeaderButton() {
  return <Stack.Screen options={SCREEN_OPTIONS} />;
}
