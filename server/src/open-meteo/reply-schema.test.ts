import { expect, test } from 'vitest';

import { replySchema } from './reply-schema.ts';

const HOURLY = { time: [3600, 7200], temperature_2m: [14.5, null] };

test('reads the object for one location as a list, with times in milliseconds', () => {
  expect(replySchema.parse({ elevation: 7, hourly: HOURLY })).toEqual([
    { elevationM: 7, times: [3_600_000, 7_200_000], columns: { temperature_2m: [14.5, null] } },
  ]);
});

test('reads an omitted elevation as null', () => {
  expect(replySchema.parse([{ hourly: HOURLY }])).toMatchObject([{ elevationM: null }]);
});

test.each([
  ['truncated JSON text', '{"hourly":{"time":[36Unexpected error while streaming data'],
  ['ISO times', { hourly: { time: ['2026-05-16T00:00', '2026-05-16T01:00'] } }],
  ['6-hour steps', { hourly: { time: [0, 21_600] } }],
  ['no hours', { hourly: { time: [] } }],
])('rejects %s', (_description, body) => {
  expect(replySchema.safeParse(body).success).toBe(false);
});
