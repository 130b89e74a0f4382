import { isEntitled, NO_ENTITLEMENT } from '@/domain/entitlement/entitlement';

import { useEntitlement } from './use-entitlement';
import { useSettingsQuery } from '../settings/use-settings';

/** Which part of the app the rider may reach. Unreadable settings go to the error boundary. */
export function useAccess(): 'loading' | 'onboarding' | 'locked' | 'unlocked' {
  const { data: settings, error: settingsError } = useSettingsQuery();
  const { data: entitlement = NO_ENTITLEMENT, isFetched } = useEntitlement();
  if (!settings && settingsError) throw settingsError;
  if (!settings) return 'loading';
  if (!settings.isOnboardingCompleted) return 'onboarding';
  if (!isFetched) return 'loading';
  return isEntitled(entitlement) ? 'unlocked' : 'locked';
}
