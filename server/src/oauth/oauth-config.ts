import type { Provider, ProviderSettings } from '@ridevane/api-schema/oauth';
import { z } from 'zod';

export interface ProviderConfig extends ProviderSettings {
  clientSecret: string;
}

/** A provider without credentials is null. */
export type OAuthConfig = Record<Provider, ProviderConfig | null>;

const createBaseUrlSchema = (defaultUrl: string) =>
  z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/$/, ''))
    .default(defaultUrl);

const environmentSchema = z.object({
  STRAVA_CLIENT_ID: z.string().optional(),
  STRAVA_CLIENT_SECRET: z.string().optional(),
  STRAVA_OAUTH_URL: createBaseUrlSchema('https://www.strava.com'),
  STRAVA_API_URL: createBaseUrlSchema('https://www.strava.com/api/v3'),
  RIDEWITHGPS_CLIENT_ID: z.string().optional(),
  RIDEWITHGPS_CLIENT_SECRET: z.string().optional(),
  RIDEWITHGPS_OAUTH_URL: createBaseUrlSchema('https://ridewithgps.com'),
  RIDEWITHGPS_API_URL: createBaseUrlSchema('https://ridewithgps.com/api/v1'),
});

export const oauthConfigSchema = environmentSchema.transform(
  (environment, context): OAuthConfig => {
    function readProviderConfig(prefix: Uppercase<Provider>) {
      const clientId = environment[`${prefix}_CLIENT_ID`];
      const clientSecret = environment[`${prefix}_CLIENT_SECRET`];
      const oauthBaseUrl = environment[`${prefix}_OAUTH_URL`];
      const apiBaseUrl = environment[`${prefix}_API_URL`];
      if (clientId && clientSecret) return { clientId, clientSecret, oauthBaseUrl, apiBaseUrl };
      if (clientId || clientSecret) {
        context.addIssue({
          code: 'custom',
          path: [clientId ? `${prefix}_CLIENT_SECRET` : `${prefix}_CLIENT_ID`],
          message: 'Set both the client id and the client secret, or neither',
        });
      }
      return null;
    }
    return { strava: readProviderConfig('STRAVA'), ridewithgps: readProviderConfig('RIDEWITHGPS') };
  },
);
