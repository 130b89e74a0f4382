import type {
  Credentials,
  ExchangeRequest,
  RevokeRequest,
  Tokens,
} from '@ridevane/api-schema/oauth';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { z } from 'zod';

import { ApiError } from '../http/api-error.ts';

/** The calls to a provider that need its client secret. Each rejects with an ApiError. */
export interface TokenClient {
  exchangeCode: (request: ExchangeRequest) => Promise<Credentials>;
  refreshTokens: (refreshToken: string) => Promise<Tokens>;
  revokeTokens: (request: RevokeRequest) => Promise<unknown>;
}

const TIMEOUT_MILLISECONDS = 6000;

/** The bodies with which RFC 6749 and Strava reject the server's own credentials. */
const invalidClientSchema = z.union([
  z.object({ error: z.literal('invalid_client') }),
  z.object({ errors: z.array(z.object({ resource: z.literal('Application') })).min(1) }),
]);

function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) {
    const message = 'The provider sent no valid response.';
    return new ApiError(502, 'provider_failed', message, { cause: error });
  }
  const { status } = response;
  if (status === 429) {
    return new ApiError(429, 'provider_rate_limited', "The provider's rate limit is exceeded.");
  }
  if (status !== 400 && status !== 401) {
    return new ApiError(502, 'provider_failed', `The provider responded with status ${status}.`);
  }
  // A wrong client secret must not look like an expired grant, which would sign every rider out.
  return invalidClientSchema.safeParse(response.data).success
    ? new ApiError(502, 'invalid_client', 'The provider rejected the client id or secret.')
    : new ApiError(401, 'invalid_grant', 'The provider rejected the code or token.');
}

export async function postToProvider<Body>(
  responseSchema: z.ZodType<Body>,
  config: AxiosRequestConfig,
): Promise<Body> {
  try {
    // Following a redirect would send the client secret to another URL.
    const options = { method: 'POST', timeout: TIMEOUT_MILLISECONDS, maxRedirects: 0 };
    const { data } = await axios.request<unknown>({ ...options, ...config });
    return responseSchema.parse(data);
  } catch (error) {
    throw toApiError(error);
  }
}
