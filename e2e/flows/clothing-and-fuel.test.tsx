import { screen } from '@testing-library/react-native';

import type { StubWeather } from '@dev/fakes/stub-forecast-client';
import { generateGeometry } from '@dev/fixtures/tracks';

import { launchAtRoute } from '../support/launch-at-route';
import { createTestPhone } from '../support/test-phone';

const parseClockTime = (clockTime: string) => Date.parse(`2027-06-15T${clockTime}:00+02:00`);

interface RideOptions {
  distanceM?: number;
  startTime?: string;
  weather?: StubWeather;
}

/** The route is flat and the default rider holds 27 km/h, so 70 km takes 2 h 35 min 33 s. */
async function openRide({ distanceM = 70_000, startTime = '10:00', weather }: RideOptions = {}) {
  const phone = await createTestPhone({ weather });
  await launchAtRoute(
    phone,
    generateGeometry({ distanceM }),
    `?start=${parseClockTime(startTime)}`,
  );
  await screen.findByText('What to wear');
}

describe('clothing', () => {
  test('a morning that warms up says where to remove the layers worn at the start', async () => {
    await openRide({
      weather: (_, time) => ({ apparentC: time < parseClockTime('12:00') ? 12 : 18 }),
    });

    expect(screen.getByLabelText('Legs: Bib shorts, knee warmers')).toBeOnTheScreen();
    // 12:00 is the nearest forecast hour from 11:30, which is at 40.5 km.
    expect(screen.getByText('Remove layer at km 41')).toBeOnTheScreen();
    expect(screen.getByText('Arm warmers, gilet, knee warmers')).toBeOnTheScreen();
  });

  test('rain later in the ride adds a waterproof to what is carried', async () => {
    await openRide({
      weather: (_, time) => ({ precipMm: time < parseClockTime('12:00') ? 0 : 2 }),
    });

    expect(screen.getByText(/waterproof.*\. Rain from km 54\.$/)).toBeOnTheScreen();
  });

  test('a ride that ends after sunset needs lights', async () => {
    await openRide({ startTime: '21:00' });

    expect(screen.getByText('Take lights')).toBeOnTheScreen();
  });

  test('a ride in daylight needs no lights', async () => {
    await openRide();

    expect(screen.queryByText('Take lights')).toBeNull();
  });
});

describe('fuel', () => {
  test('the totals follow the hourly rates', async () => {
    await openRide();

    // 60 g and 500 ml an hour for 2.593 h, with 0.5 mg of sodium per ml.
    expect(screen.getByText('156 g')).toBeOnTheScreen();
    expect(screen.getByText('1.3 L')).toBeOnTheScreen();
    expect(screen.getByText('648 mg')).toBeOnTheScreen();
    expect(screen.getByText('Bottles to carry: 2')).toBeOnTheScreen();
  });

  test('the riding time is the verdict’s duration', async () => {
    await openRide();

    expect(screen.getByRole('button', { name: /2 h 35 min, finish 12:35$/ })).toBeOnTheScreen();
    expect(screen.getByText('2 h 35 min riding')).toBeOnTheScreen();
  });

  test('more bottles than fit on a bike become a refill interval', async () => {
    await openRide({ distanceM: 200_000 });

    // Two bottles last 3 h, or 81 km, and 7.4 h needs 3.7 L.
    expect(screen.getByText('Bottles to carry: 2, with refills')).toBeOnTheScreen();
    expect(screen.getByText(/Refill about every 81 km, or you’d need 5\.$/)).toBeOnTheScreen();
  });

  test('the plan is labelled as a guide', async () => {
    await openRide();

    expect(screen.getByText('This is a guide, not medical advice.')).toBeOnTheScreen();
  });
});
