import { expect, test } from 'vitest';

import { METRIC_UNITS, US_UNITS } from '@/domain/units/units';

import { describeImportError } from './describe-import-error';

test('an unsupported file has the usual title, and the formats are named', () => {
  expect(describeImportError('unsupported-format', METRIC_UNITS)).toEqual({
    title: 'No track points found',
    detail: expect.stringContaining('GPX, TCX or FIT'),
  });
});

test.each([
  { code: 'too-large', units: METRIC_UNITS, limit: '20 MB' },
  { code: 'route-too-long', units: METRIC_UNITS, limit: '2,000 km' },
  { code: 'route-too-long', units: US_UNITS, limit: '1,243 mi' },
] as const)('$code names the limit of $limit', ({ code, units, limit }) => {
  expect(describeImportError(code, units).detail).toContain(limit);
});
