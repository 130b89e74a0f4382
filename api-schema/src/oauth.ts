import { z } from 'zod';

const MAX_PARAMETER_LENGTH = 512;
const parameterSchema = z.string().min(1).max(MAX_PARAMETER_LENGTH);

export const providerSchema = z.enum(['strava', 'ridewithgps']);

/** The public half of a provider's configuration. */
const providerSettingsSchema = z.object({
  clientId: z.string(),
  oauthBaseUrl: z.string(),
  apiBaseUrl: z.string(),
});

/** A provider is null when the server has no credentials for it. */
export const providersResponseSchema = z.object({
  strava: providerSettingsSchema.nullable(),
  ridewithgps: providerSettingsSchema.nullable(),
});

export const exchangeRequestSchema = z.object({
  code: parameterSchema,
  redirectUrl: parameterSchema,
});

export const refreshRequestSchema = z.object({ refreshToken: parameterSchema });

export const revokeRequestSchema = z.object({
  accessToken: parameterSchema,
  refreshToken: parameterSchema.nullable(),
});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().nullable(),
  /** Epoch milliseconds, or null for an access token that does not expire. */
  expiresAt: z.number().nullable(),
});

export const credentialsSchema = tokensSchema.extend({ accountId: z.string() });

export type Provider = z.infer<typeof providerSchema>;
export type ProviderSettings = z.infer<typeof providerSettingsSchema>;
export type ExchangeRequest = z.infer<typeof exchangeRequestSchema>;
export type RevokeRequest = z.infer<typeof revokeRequestSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
