import { screen } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/theme';
import type { WindMap } from '@/domain/wind-map/wind-map';
import type { WeatherOverrides } from '@dev/fixtures/forecast';
import { generateNorthAndBack } from '@dev/fixtures/tracks';

import { launchAtRoute } from '../support/launch-at-route';
import { getMapSource, layOutMap } from '../support/mapbox';
import { createTestPhone } from '../support/test-phone';

async function openNorthAndBack(weather: WeatherOverrides) {
  const geometry = generateNorthAndBack(20_000);
  await launchAtRoute(await createTestPhone({ weather }), geometry);
}

/** Evaluates `['match', ['get', key], label, output, ..., fallback]`. */
function evaluateMatch(
  [, [, key], ...branches]: [string, string[], ...string[]],
  properties: Record<string, string>,
) {
  const labelIndex = branches.indexOf(String(properties[String(key)]));
  return labelIndex === -1 ? branches.at(-1) : branches[labelIndex + 1];
}

test('Wind coloring', async () => {
  await openNorthAndBack({ windMs: 20 / 3.6, windDirDeg: 180 });
  await layOutMap();

  const source = getMapSource('wind-runs');
  const { lineColor, lineOffset } = source.findByProps({ id: 'wind-line' }).props.style;
  const { features }: WindMap['windRuns'] = source.props.shape;
  const lines = features.map(({ geometry: { coordinates }, properties }) => ({
    heading: Number(coordinates.at(-1)?.[1]) > Number(coordinates[0]?.[1]) ? 'north' : 'south',
    color: evaluateMatch(lineColor, properties),
  }));

  expect(lines).toEqual([
    { heading: 'north', color: THEME_COLORS.light.tailwind },
    { heading: 'south', color: THEME_COLORS.light.headwind },
  ]);
  expect(lineOffset).toBeGreaterThan(0);
});

test('Score breakdown', async () => {
  await openNorthAndBack({ precipMm: 8 });

  expect(await screen.findByLabelText('Ride Score 75 out of 100, Very wet')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Why this score' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/, minus \d+/)).toHaveAccessibleName(/^Rain, minus 25\./);
});

test('Gust flag', async () => {
  await openNorthAndBack({ gustMs: 55 / 3.6 });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Gusts of 55 km\/h/);
});
