import type { Response } from 'express';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterS?: number;
}

/**
 * A failure with its HTTP reply, `{ error: { code, message } }`. The message is sent and may be
 * logged, so it never holds a value from the request or a secret.
 */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterS: number | undefined;

  constructor(status: number, code: string, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.status = status;
    this.code = code;
    this.retryAfterS = options.retryAfterS;
  }
}

/** Does nothing if the response has started, as after a response timeout. */
export function sendError(response: Response, { status, code, message, retryAfterS }: ApiError) {
  if (response.headersSent) return;
  if (retryAfterS !== undefined) response.set('Retry-After', String(retryAfterS));
  response.status(status).json({ error: { code, message } });
}
