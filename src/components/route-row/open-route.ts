import { router } from 'expo-router';

/** Opens Route Detail at `startAt`, or at its default start. */
export function openRoute(id: string, startAt?: number) {
  router.navigate({
    pathname: '/route/[id]',
    params: startAt === undefined ? { id } : { id, start: startAt },
  });
}
