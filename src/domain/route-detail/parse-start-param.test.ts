import { expect, test } from 'vitest';

import { parseStartParam } from './parse-start-param';

test('reads epoch milliseconds', () => {
  expect(parseStartParam('1813046400000')).toBe(1_813_046_400_000);
});

test.each([[undefined], [''], ['soon'], ['-1'], ['1e30'], ['9'.repeat(20)], [['1813046400000']]])(
  'refuses %j',
  (param) => {
    expect(parseStartParam(param)).toBeNull();
  },
);
