import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';
import type { z } from 'zod';

import { PlatformError, type PlatformErrorCode } from '@/domain/connection/platform-error';

/** A page of 200 activities takes Strava several seconds. */
const TIMEOUT_MILLISECONDS = 30_000;
const RETRY_DELAY_MILLISECONDS = 1000;

const httpClient = axios.create({ timeout: TIMEOUT_MILLISECONDS, withCredentials: false });
axiosRetry(httpClient, {
  retries: 1,
  // With only the remaining time, a retried refresh could time out after its token has rotated.
  shouldResetTimeout: true,
  retryCondition: ({ status = 0 }) => status === 429 || status >= 500,
  retryDelay: () => RETRY_DELAY_MILLISECONDS,
});

export interface HttpRequest<Body> extends AxiosRequestConfig {
  responseSchema: z.ZodType<Body>;
  /** What an HTTP status means for this request, if more than `request-failed`. */
  errorCodes?: Record<number, PlatformErrorCode>;
}

export type SendRequest = <Body>(request: HttpRequest<Body>) => Promise<Body>;

function toPlatformError(error: unknown, errorCodes: Record<number, PlatformErrorCode>) {
  const status = isAxiosError(error) ? error.status : undefined;
  if (!status) return new PlatformError('unreachable', 'The request received no response.');
  const code = errorCodes[status] ?? 'request-failed';
  return new PlatformError(code, `The request failed with HTTP status ${status}.`);
}

/** Retries a 429 or 5xx once. Every failure rejects with a `PlatformError`. */
export const sendRequest: SendRequest = async ({ responseSchema, errorCodes, ...config }) => {
  const response = await httpClient.request<unknown>(config).catch((error: unknown) => {
    throw toPlatformError(error, { 429: 'rate-limited', ...errorCodes });
  });
  const result = responseSchema.safeParse(response.data);
  if (result.success) return result.data;
  throw new PlatformError('request-failed', `The response is invalid: ${result.error.message}`);
};
