import { mapKeys } from 'es-toolkit';
import { expect, test } from 'vitest';

import { mergeModels } from './merge-models.ts';
import type { Column } from './reply-schema.ts';

const NATIONAL = 'dwd_icon_d2';
const GLOBAL = 'ecmwf_ifs';
const CLEAR_SKY = { weather_code: [0, 0, 0] };

type Columns = Record<string, Column>;

/** Three hours of reply give two merged hours. */
function mergeColumns(columns: Columns) {
  return mergeModels({ elevationM: 0, times: [0, 3_600_000, 7_200_000], columns }, [
    NATIONAL,
    GLOBAL,
  ]);
}

function mergeBothModels(national: Columns, global: Columns) {
  return mergeColumns({
    ...mapKeys(national, (_column, variable) => `${variable}_${NATIONAL}`),
    ...mapKeys({ ...CLEAR_SKY, ...global }, (_column, variable) => `${variable}_${GLOBAL}`),
  });
}

test('uses the national model until its horizon, then the global one', () => {
  const series = mergeBothModels(
    { temperature_2m: [0, null, null] },
    { temperature_2m: [5, 6, 7] },
  );
  expect(series.tempC).toEqual([0, 6]);
});

test('takes only a variable that the national model lacks from the global one', () => {
  const series = mergeBothModels(
    { precipitation: [1, 1, 1], precipitation_probability: [null, null, null] },
    { precipitation: [2, 2, 2], precipitation_probability: [40, 40, 40] },
  );
  expect(series).toMatchObject({ precipMm: [1, 1], precipProb: [40, 40] });
});

test('takes wind speed and direction from one model, and names it', () => {
  const series = mergeBothModels(
    { wind_speed_10m: [3, 3, 3], wind_direction_10m: [90, null, null] },
    { wind_speed_10m: [8, 8, 8], wind_direction_10m: [270, 270, 270] },
  );
  expect(series).toMatchObject({
    windMs: [3, 8],
    windDirDeg: [90, 270],
    model: [NATIONAL, GLOBAL],
  });
});

test('attributes keys without a suffix to the global model', () => {
  const series = mergeColumns({
    ...CLEAR_SKY,
    wind_speed_10m: [3, 4, 5],
    wind_direction_10m: [9, 9, 9],
  });
  expect(series).toMatchObject({ windMs: [3, 4], model: [GLOBAL, GLOBAL] });
});

test.each([
  ['wind_gusts_10m', 'gustMs'],
  ['precipitation', 'precipMm'],
  ['precipitation_probability', 'precipProb'],
])('labels %s with the hour in which its interval starts', (variable, field) => {
  expect(mergeBothModels({ [variable]: [1, 2, 3] }, {})).toHaveProperty(field, [2, 3]);
});

test.each([
  ['temperature_2m', 'tempC'],
  ['apparent_temperature', 'apparentC'],
])('keeps %s at its own instant', (variable, field) => {
  expect(mergeBothModels({ [variable]: [1, 2, 3] }, {})).toHaveProperty(field, [1, 2]);
});

test.each([95, 96, 97, 99])(
  'code %i from either model is thunder in the preceding hour',
  (code) => {
    const thunderColumns = { weather_code: [0, code, 0] };
    expect(mergeBothModels(thunderColumns, CLEAR_SKY).thunder).toEqual([true, false]);
    expect(mergeBothModels(CLEAR_SKY, thunderColumns).thunder).toEqual([true, false]);
  },
);

test('rejects a reply whose global model cannot rule out thunder', () => {
  expect(() => mergeBothModels(CLEAR_SKY, { weather_code: [null, null, null] })).toThrow(
    'no weather_code',
  );
});

test('an hour whose thunder is unknown has no precipitation, so that it gets no score', () => {
  const series = mergeBothModels(
    { ...CLEAR_SKY, precipitation: [0, 0, 0] },
    { weather_code: [0, null, 0] },
  );
  expect(series.precipMm).toEqual([null, 0]);
});

test('leaves a value that no model has as null', () => {
  expect(mergeBothModels({}, {})).toMatchObject({
    windMs: [null, null],
    windDirDeg: [null, null],
    precipMm: [null, null],
  });
});

test('normalizes a direction of 360° to 0°', () => {
  const series = mergeBothModels(
    { wind_speed_10m: [1, 1, 1], wind_direction_10m: [360, 359, 1] },
    {},
  );
  expect(series.windDirDeg).toEqual([0, 359]);
});
