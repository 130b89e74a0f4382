export const PLATFORM_ERROR_CODES = [
  'platform-unavailable',
  'browser-unavailable',
  'access-denied',
  'invalid-redirect',
  'missing-scope',
  'authorization-expired',
  'rate-limited',
  'unreachable',
  'request-failed',
  'not-found',
  'not-cycling',
  'storage-failed',
] as const;
export type PlatformErrorCode = (typeof PLATFORM_ERROR_CODES)[number];

/** It has no `cause`, because an HTTP error holds its request's tokens. */
export class PlatformError extends Error {
  readonly code: PlatformErrorCode;

  constructor(code: PlatformErrorCode, message: string) {
    super(message);
    this.name = 'PlatformError';
    this.code = code;
  }
}

/** Every network failure is a PlatformError, so any other error comes from local storage. */
export function getPlatformErrorCode(error: unknown): PlatformErrorCode {
  return error instanceof PlatformError ? error.code : 'storage-failed';
}
