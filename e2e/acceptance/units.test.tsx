import { act, screen } from '@testing-library/react-native';
import { without } from 'es-toolkit';
import { router } from 'expo-router';

import { createRecording } from '@dev/fixtures/recording';
import { writeGpx } from '@dev/fixtures/route-files';
import { generateGeometry, generateTrack } from '@dev/fixtures/tracks';

import { findScore } from '../support/find-score';
import { advanceTimers, launchApp, pressButton, restartApp } from '../support/launch-app';
import { listScreenTexts } from '../support/list-screen-texts';
import { SCREEN_PATHS } from '../support/screen-paths';
import { createTestPhone, type TestPhone } from '../support/test-phone';

const METRIC_PATTERNS = [
  /\b(km|kg|mm|ml)\b|°C/i,
  /(^|\d ?)[mL]\b/,
  /metre|litre|kilogram|celsius/i,
];
const US_PATTERN = /\b(mi|mph|ft|lb)\b|°F/;
const HILLY_LOOP = { shape: 'loop', distanceM: 40_000, ascentMPerKm: 15 } as const;
/** Causes deductions, flags and the uncertainty notice, so that their sentences are on screen. */
const ROUGH_WEATHER = {
  windMs: 10,
  gustMs: 16,
  tempC: 0,
  apparentC: -5,
  precipMm: 2,
  precipProb: 80,
  thunder: true,
  ensembleWindP10: 7,
  ensembleWindP90: 13,
  ensembleTempP10: -3,
  ensembleTempP90: 3,
};
const PATHS_WITHOUT_UNITS = new Set([
  '/attribution',
  '/connections',
  '/riding-hours',
  '/route/[id]/heatmap',
]);

async function addRouteWithRide({ storage }: TestPhone) {
  const route = await storage.routes.addRoute({
    name: 'Hills',
    geometry: generateGeometry(HILLY_LOOP),
  });
  const recording = createRecording(generateTrack(HILLY_LOOP), {
    intervalS: 5,
    stops: [{ atM: 20_000, durationS: 600 }],
  });
  await storage.rides.addRide({ name: 'Hills', routeId: route.id, recording });
  return route.id;
}

async function findScoreLabel() {
  const score = await findScore();
  return score.props['aria-label'];
}

async function expectOnlyUsUnits(path: string) {
  await advanceTimers(3000);
  // The unit picker names the choices that are not selected too.
  const texts = path === '/settings' ? without(listScreenTexts(), 'km', '°C') : listScreenTexts();
  expect({
    path,
    metricTexts: texts.filter((text) => METRIC_PATTERNS.some((pattern) => pattern.test(text))),
    hasUsUnit: texts.some((text) => US_PATTERN.test(text)),
  }).toEqual({ path, metricTexts: [], hasUsUnit: !PATHS_WITHOUT_UNITS.has(path) });
}

test('Units', async () => {
  const phone = await createTestPhone({ weather: ROUGH_WEATHER });
  const routeId = await addRouteWithRide(phone);
  const openVerdict = () => act(async () => router.navigate(`/route/${routeId}`));
  launchApp(phone, '/settings');
  await screen.findByText('Units');
  await openVerdict();
  const metricScoreLabel = await findScoreLabel();
  expect(listScreenTexts()).toContainEqual(expect.stringContaining('Gusts of 58 km/h'));

  await act(async () => router.back());
  await pressButton('mi', 'radio');
  await pressButton('°F', 'radio');
  await openVerdict();

  expect(await screen.findByLabelText(metricScoreLabel)).toBeOnTheScreen();
  for (const expected of ['25 mi', 'Gusts of 36 mph', '°F', ' ft', ' fl oz']) {
    expect(listScreenTexts()).toContainEqual(expect.stringContaining(expected));
  }

  phone.routeFileSource.setPickedFile({
    fileName: 'hills.gpx',
    bytes: writeGpx(generateTrack(HILLY_LOOP)),
  });
  for (const path of without(SCREEN_PATHS, '/onboarding', '/paywall')) {
    restartApp(phone, path.replace('[id]', routeId));
    if (path === '/import') await pressButton('Choose file');
    if (path === '/route/[id]') await pressButton('Add stop');
    if (path === '/routes') await pressButton('Filter');
    await expectOnlyUsUnits(path);
  }
});
