import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { ApiError, sendError } from './api-error.ts';
import { MAX_BODY_BYTES } from './request-body.ts';

/** Express and its body parser mark an error that the client caused with a 4xx status. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === 413) {
    const message = `The request body exceeds the limit of ${MAX_BODY_BYTES} bytes.`;
    return new ApiError(status, 'body_too_large', message);
  }
  if (status !== undefined) {
    return new ApiError(status, 'invalid_request', 'The request URL or JSON body is malformed.');
  }
  return new ApiError(500, 'internal_error', 'Internal server error.', { cause: error });
}

/** Never passes an error on, because Express's default handler would print it unfiltered. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (thrownError: unknown, _request, response, _next) => {
    const error = toApiError(thrownError);
    if (error.status >= 500) logger.error({ error }, 'Request failed.');
    sendError(response, error);
  };
}
