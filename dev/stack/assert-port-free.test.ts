import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { assertPortFree } from './assert-port-free';
import { startHttpServer } from '../../server/src/http/http-server.ts';

test('names a port that is in use', async () => {
  const { port, close } = await startHttpServer(noop, { port: 0, host: '127.0.0.1' });
  onTestFinished(close);
  await expect(assertPortFree(port)).rejects.toThrow(`Port ${port} is in use`);
});
