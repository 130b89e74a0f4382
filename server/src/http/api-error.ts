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
