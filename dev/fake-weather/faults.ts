import type { Response } from 'express';

export function sendError(response: Response, status: number, reason: string) {
  response.status(status).json({ error: true, reason });
}

/** Each replaces the successful reply, whose JSON is `body`. */
export const FAULTS = {
  overloaded: (response) => sendError(response, 503, 'The service is overloaded'),
  'rate-limited': (response) => sendError(response, 429, 'Too many concurrent requests'),
  'insufficient-plan': (response) =>
    sendError(response, 403, 'This API endpoint requires the API Professional or Enterprise plan'),
  // The body is streamed, so a late failure has status 200.
  truncated: (response, body) => {
    const text = `${body.slice(0, body.length / 2)}Unexpected error while streaming data: timeout`;
    response.type('json').write(text, () => response.destroy());
  },
  'connection-reset': (response) => response.destroy(),
  unresponsive: () => undefined,
} satisfies Record<string, (response: Response, body: string) => unknown>;

export type FaultName = keyof typeof FAULTS;
