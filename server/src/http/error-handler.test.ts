import express, { type RequestHandler } from 'express';
import { expect, onTestFinished, test } from 'vitest';

import { createErrorHandler } from './error-handler.ts';
import { startHttpServer } from './http-server.ts';
import { createResponseTimeout } from './response-timeout.ts';
import { createLogger } from '../logger.ts';

async function sendRequestTo(...handlers: RequestHandler[]) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const app = express().use(handlers).use(createErrorHandler(logger));
  const { port, close } = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  onTestFinished(close);
  const response = await fetch(`http://127.0.0.1:${port}`);
  return { status: response.status, body: await response.json(), logLines };
}

test('an unexpected error is logged and answered with a generic 500', async () => {
  const result = await sendRequestTo(() => {
    throw new TypeError('internal detail');
  });
  expect(result).toEqual({
    status: 500,
    body: { error: { code: 'internal_error', message: 'Internal server error.' } },
    logLines: [expect.stringContaining('TypeError')],
  });
});

test('a handler that exceeds the response timeout is answered with a 504', async () => {
  const result = await sendRequestTo(createResponseTimeout(10), () => undefined);
  expect(result).toMatchObject({ status: 504, body: { error: { code: 'timeout' } } });
});

test('an error after the response timeout still passes through the filtering logger', async () => {
  const { logLines } = await sendRequestTo(
    createResponseTimeout(10),
    (_request, response, next) => {
      response.once('finish', () => next(new TypeError('internal detail')));
    },
  );
  expect(logLines.at(-1)).toContain('TypeError');
});
