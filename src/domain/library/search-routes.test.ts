import { expect, test } from 'vitest';

import { createRouteSearch } from './search-routes';

const NAMES = [
  'Col d’Èze from Nice',
  'Tromsø coast',
  'Sunday club run to the Amerongse Berg',
  'Polder loop',
  '琵琶湖一周',
];
const searchRoutes = createRouteSearch(NAMES.map((name) => ({ name })));
const searchNames = (query: string) => searchRoutes(query).map(({ name }) => name);

test.each([
  ['another case', 'POLDER', 'Polder loop'],
  ['no accent', 'eze', 'Col d’Èze from Nice'],
  ['no stroke', 'tromso', 'Tromsø coast'],
  ['a wrong letter', 'amerongze', 'Sunday club run to the Amerongse Berg'],
  ['the words in another order', 'berg club', 'Sunday club run to the Amerongse Berg'],
  ['an unfinished word', 'pol', 'Polder loop'],
  ['a script without spaces', '琵琶湖', '琵琶湖一周'],
])('finds a route by a query with %s', (_, query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('finds nothing when one word matches no name', () => {
  expect(searchNames('polder ventoux')).toEqual([]);
});

test('keeps every route in order for a blank query', () => {
  expect(searchNames('  ')).toEqual(NAMES);
});
