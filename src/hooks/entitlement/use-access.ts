import { isEntitled, NO_ENTITLEMENT } from '@/domain/entitlement/entitlement';

import { useEntitlement } from './use-entitlement';
import { useSettingsQuery } from '../settings/use-settings';

export type Access = 'loading' | 'onboarding' | 'locked' | 'unlocked';

/** Which part of the app the rider may reach. Unreadable settings go to the error boundary. */
export function useAccess(): Access {
  const { data: settings, error: settingsError } = useSettingsQuery();
  const { data: entitlement = NO_ENTITLEMENT, isFetched } = useEntitlement();
  if (!settings && settingsError) throw settingsError;
  if (!settings) return 'loading';
  if (!settings.isOnboardingCompleted) return 'onboarding';
  if (!isFetched) return 'loading';
  return isEntitled(entitlement) ? 'unlocked' : 'locked';
}
