import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Settings } from '@/domain/library/settings';

import { SETTINGS_QUERY_KEY } from './use-settings';
import { useServices } from '../use-services';

export function useUpdateSettings() {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) =>
      storage.settings.updateValue((settings) => ({ ...settings, ...changes })),
    // A caller that navigates on success must not arrive before the new settings do.
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_QUERY_KEY, settings),
  });
}
