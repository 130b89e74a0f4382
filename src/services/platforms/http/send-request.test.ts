import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { sendRequest } from './send-request';

test('the retry after a 5xx has the full timeout', async () => {
  const timeouts: unknown[] = [];
  const adapter = (config: InternalAxiosRequestConfig) => {
    timeouts.push(config.timeout);
    return Promise.reject(Object.assign(new AxiosError(), { config, status: 504 }));
  };

  const request = sendRequest({ adapter, timeout: 10_000, responseSchema: z.unknown() });

  await expect(request).rejects.toMatchObject({ code: 'request-failed' });
  expect(timeouts).toEqual([10_000, 10_000]);
});
