import { expect, test } from 'vitest';

import { ApiError } from './http/api-error.ts';
import { createLogger } from './logger.ts';

function logError(error: unknown): string {
  const lines: string[] = [];
  createLogger('info', { write: (line) => lines.push(line) }).error({ error }, 'Failed.');
  return lines.join('');
}

test.each([
  ['message', new Error('first line\nsecret')],
  ['properties', Object.assign(new Error('Failed.'), { config: { url: 'secret' } })],
  ['cause', new ApiError(502, 'failed', 'Failed.', { cause: new Error('secret') })],
  ['thrown value', 'secret'],
])('omits a secret in the %s of an error', (_part, error) => {
  expect(logError(error)).not.toContain('secret');
});

test("keeps a library error's type, code and stack frames", () => {
  const error = Object.assign(new RangeError('Failed.'), { code: 'ECONNRESET' });
  expect(JSON.parse(logError(error)).error).toEqual({
    type: 'RangeError',
    code: 'ECONNRESET',
    stack: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
  });
});

test('keeps the message of an ApiError', () => {
  expect(logError(new ApiError(503, 'unavailable', 'No database.'))).toContain('No database.');
});
