import { isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

import { ApiError } from '../http/api-error.ts';

/** The call waited too long for its turn, and was not sent. */
export class QueueTimeoutError extends Error {}

/** An invalid key has status 400 like any bad parameter, so only the reason identifies it. */
const accountErrorSchema = z.object({ reason: z.string().regex(/API key|plan/) });

/** The provider's `reason` can quote coordinates, so it is never copied into the message. */
function describeFailure(error: unknown): string {
  if (isCancel(error) || error instanceof QueueTimeoutError) return 'did not answer in time';
  if (!isAxiosError(error) || error.response?.status === 200) return 'sent an invalid reply';
  if (!error.response) return 'is unreachable';
  return accountErrorSchema.safeParse(error.response.data).success
    ? 'rejected the API key or its plan'
    : `answered with status ${error.response.status}`;
}

export function createProviderError(cause: unknown): ApiError {
  const message = `The weather provider ${describeFailure(cause)}.`;
  return new ApiError(502, 'provider_unavailable', message, { cause });
}

/** Whether the provider refused the call or was never reached, so that it did not count the call. */
export function isUnbilledFailure(error: unknown): boolean {
  if (error instanceof QueueTimeoutError) return true;
  return isAxiosError(error) && error.response?.status !== 200 && !isCancel(error);
}
