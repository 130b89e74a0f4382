export type RouteImportErrorCode =
  'no-track-points' | 'unsupported-format' | 'too-large' | 'route-too-long' | 'unreadable-file';

/** A file or track that cannot become a route. `message` is for developers, not riders. */
export class RouteImportError extends Error {
  override readonly name = 'RouteImportError';
  readonly code: RouteImportErrorCode;

  constructor(code: RouteImportErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
