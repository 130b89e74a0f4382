import { afterEach, expect, test, vi } from 'vitest';

import { parseXmlTime } from './xml-values';

afterEach(() => vi.unstubAllEnvs());

test.each([
  '2027-06-15T08:00:00Z',
  '2027-06-15T03:00:00-05:00',
  '2027-06-15T08:00:00',
  '2027-06-15 08:00:00.000',
])('%s is 08:00 UTC, whatever the time zone of the phone', (text) => {
  vi.stubEnv('TZ', 'Pacific/Auckland');

  expect(parseXmlTime(text)).toBe(Date.UTC(2027, 5, 15, 8));
});

test.each(['', 'unknown'])('"%s" is not a time', (text) => {
  expect(parseXmlTime(text)).toBeNull();
});
