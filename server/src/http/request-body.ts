import express from 'express';
import { z } from 'zod';

import { ApiError } from './api-error.ts';

/** The largest valid forecast request, with coordinates at full precision, is under 6 kB. */
export const MAX_BODY_BYTES = 16_384;

export const readJsonBody = express.json({ limit: MAX_BODY_BYTES });

/** Returns the validated body, or throws a 400 that names the first invalid field. */
export function parseRequestBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  if (body === undefined) {
    throw new ApiError(400, 'invalid_request', 'The request needs an application/json body.');
  }
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const [description] = result.error.issues.map(
    ({ path, message }) => `${z.core.toDotPath(['body', ...path])}: ${message}`,
  );
  throw new ApiError(400, 'invalid_request', `${description}.`);
}
