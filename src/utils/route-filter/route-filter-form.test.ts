import { expect, test } from 'vitest';

import { US_UNITS } from '@/domain/units/units';

import { createRouteFilterFormSchema, getRouteFilterFormValues } from './route-filter-form';

const schema = createRouteFilterFormSchema(US_UNITS);

test('reads miles with a decimal comma, and a blank field as no limit', () => {
  expect(schema.parse({ sources: [], min: '12,5', max: ' ' })).toEqual({
    sources: [],
    minDistanceM: 12.5 * 1609.344,
    maxDistanceM: null,
  });
});

test('shows a filter as it was typed', () => {
  const values = { sources: ['planner'], min: '', max: '62' };

  expect(getRouteFilterFormValues(schema.parse(values), US_UNITS)).toEqual(values);
});

test.each([
  ['text', 'far', '20', 'min'],
  ['a negative distance', '-5', '', 'min'],
  ['a maximum below the minimum', '50', '20', 'max'],
])('reports %s on its field', (_, min, max, expectedField) => {
  const { error } = schema.safeParse({ sources: [], min, max });

  expect(error?.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});
