import { useQuery } from '@tanstack/react-query';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/library/settings';

import { useServices } from '../use-services';

export const SETTINGS_QUERY_KEY = ['settings'];

export function useSettingsQuery() {
  const { storage } = useServices();
  return useQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: storage.settings.readValue });
}

/** The root layout draws no screen until the settings are read. */
export function useSettings(): Settings {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}
