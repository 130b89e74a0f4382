import type { StoreListing } from '@/domain/entitlement/store-listing';

import { parseEnvironment } from './environment-schema';

export interface AppConfig {
  /** Without a trailing slash. */
  serverUrl: string;
  mapboxToken: string;
  storeListing: StoreListing;
}

export function readAppConfig(): AppConfig {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const environment = parseEnvironment({
    EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL,
    EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    EXPO_PUBLIC_CURRENCY: process.env.EXPO_PUBLIC_CURRENCY,
    EXPO_PUBLIC_WEEKLY_PRICE: process.env.EXPO_PUBLIC_WEEKLY_PRICE,
    EXPO_PUBLIC_YEARLY_PRICE: process.env.EXPO_PUBLIC_YEARLY_PRICE,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  });
  return {
    serverUrl: environment.EXPO_PUBLIC_SERVER_URL,
    mapboxToken: environment.EXPO_PUBLIC_MAPBOX_TOKEN,
    storeListing: {
      currency: environment.EXPO_PUBLIC_CURRENCY,
      prices: {
        weekly: environment.EXPO_PUBLIC_WEEKLY_PRICE,
        yearly: environment.EXPO_PUBLIC_YEARLY_PRICE,
      },
      termsUrl: environment.EXPO_PUBLIC_TERMS_URL,
      privacyPolicyUrl: environment.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    },
  };
}
