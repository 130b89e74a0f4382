import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';

import { createForecast } from '@dev/fixtures/forecast';
import { evaluateScenario, prepareScenario, SUMMER_MORNING } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

import { computePassagePlan } from './compute-passage-plan';

const geometry = generateGeometry({ distanceM: 27_000 });

/** The locations at km 0, 5 and 27 are at 52°, 52.04° and 52.24°. */
const encodeLatitude = ({ lat }: { lat: number }) => ({ gustMs: lat });

describe('timing', () => {
  test('27 km at 27 km/h in still air takes an hour', () => {
    expect(evaluateScenario().verdict.movingTimeS).toBeCloseTo(3600, 0);
  });

  test('the wind at the time of entry sets the speed of a segment', () => {
    // Wind forecast for 11:00 applies from 10:30. Against 5 m/s, 132.15 W gives 4.835 m/s.
    const { conditions } = evaluateScenario({
      weather: (_, time) => ({ windMs: time > SUMMER_MORNING ? 5 / 0.7624 : 0 }),
    });
    const index = conditions.findIndex(
      (entry) => entry.arrivalAt >= SUMMER_MORNING + 30 * millisecondsInMinute,
    );
    expect(100 / conditions[index - 1].durationS).toBeCloseTo(7.5);
    expect(100 / conditions[index].durationS).toBeCloseTo(4.835);
  });

  test('a replay keeps its recorded times whatever the wind', () => {
    const { conditions } = evaluateScenario({
      geometry: generateGeometry({ distanceM: 300 }),
      replayPace: { segmentDurationsS: [10, 30, 20], stops: [] },
      weather: { windMs: 15 },
    });
    expect(conditions.map((entry) => entry.arrivalAt - SUMMER_MORNING)).toEqual([
      0, 10_000, 40_000,
    ]);
  });

  test('a recorded stop of 20 minutes delays the segments after it by 20 minutes', () => {
    const { conditions } = evaluateScenario({
      geometry: generateGeometry({ distanceM: 300 }),
      replayPace: { segmentDurationsS: [60, 60, 60], stops: [{ atM: 190, durationS: 1200 }] },
    });
    const minutes = conditions.map(
      ({ arrivalAt }) => (arrivalAt - SUMMER_MORNING) / millisecondsInMinute,
    );
    expect(minutes).toEqual([0, 1, 22]);
  });
});

describe('weather lookup', () => {
  test('a segment reads its nearest location along the route', () => {
    const { conditions } = evaluateScenario({ weather: encodeLatitude });
    expect([24, 26, 269].map((index) => conditions[index].gustMs)).toEqual([52, 52.04, 52.24]);
  });

  test('a reversed route reads the same locations in reverse order', () => {
    const { conditions } = evaluateScenario({ weather: encodeLatitude, isReversed: true });
    expect([0, 244, 246].map((index) => conditions[index].gustMs)).toEqual([52.24, 52.04, 52]);
  });

  test('locations can start at different hours', () => {
    const createLocations = (firstHourAt: number) =>
      createForecast(geometry, {
        firstHourAt,
        getWeather: (_, time) => ({ gustMs: new Date(time).getUTCHours() }),
      }).locations;
    const locations = [
      ...createLocations(SUMMER_MORNING - 5 * millisecondsInHour).slice(0, 2),
      ...createLocations(SUMMER_MORNING).slice(2),
    ];
    const { conditions } = evaluateScenario({ geometry, forecast: { locations } });
    expect([conditions[0].gustMs, conditions[200].gustMs]).toEqual([8, 8]);
  });
});

describe('coverage', () => {
  const forecast = createForecast(geometry, { firstHourAt: SUMMER_MORNING, hourCount: 3 });

  test.each([
    ['starts before the forecast', forecast, SUMMER_MORNING - millisecondsInMinute],
    ['finishes after the forecast', forecast, SUMMER_MORNING + 2 * millisecondsInHour],
    ['lacks one location', { locations: forecast.locations.slice(0, -1) }, SUMMER_MORNING],
    ['has no forecast', null, SUMMER_MORNING],
  ])('there is no plan for a ride that %s', (_, partialForecast, startAt) => {
    const route = prepareScenario({ geometry, forecast: partialForecast });
    expect(computePassagePlan(route, startAt)).toBeNull();
  });

  test('there is a plan for a ride that finishes at the last hour of the forecast', () => {
    const route = prepareScenario({ geometry, forecast });
    expect(computePassagePlan(route, SUMMER_MORNING + millisecondsInHour)).not.toBeNull();
  });
});
