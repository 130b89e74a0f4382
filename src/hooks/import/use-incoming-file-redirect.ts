import { router } from 'expo-router';
import { useEffect } from 'react';

import { useIncomingFile } from './use-incoming-file';
import { useServices } from '../use-services';

/** Opens Import for a file from another app, as soon as the app is unlocked. */
export function useIncomingFileRedirect({ isUnlocked }: { isUnlocked: boolean }) {
  const { routeFileSource } = useServices();
  const incomingFile = useIncomingFile();

  useEffect(() => routeFileSource.watchIncomingFiles(), [routeFileSource]);
  useEffect(() => {
    if (isUnlocked && incomingFile) router.navigate('/import');
  }, [isUnlocked, incomingFile]);
}
