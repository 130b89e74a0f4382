import type { Settings } from '@/domain/library/settings';
import { useSettings } from '@/hooks/settings/use-settings';
import { useUpdateSettings } from '@/hooks/settings/use-update-settings';

import { showToast } from '../ui/toast';

function showSaveError() {
  showToast({ tone: 'danger', message: 'Couldn’t save. Free up some space and try again.' });
}

/** `settings` shows a change while it is being saved, and reverts with a toast if that fails. */
export function useSaveSettings() {
  const storedSettings = useSettings();
  const { mutate, isPending, isSuccess, variables } = useUpdateSettings();
  return {
    settings: isPending ? { ...storedSettings, ...variables } : storedSettings,
    isSaving: isPending,
    isSaved: isSuccess,
    saveSettings: (changes: Partial<Settings>) => mutate(changes, { onError: showSaveError }),
  };
}
