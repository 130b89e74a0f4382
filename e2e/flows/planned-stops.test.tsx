import { fireEvent, screen } from '@testing-library/react-native';

import { generateNorthAndBack } from '@dev/fixtures/tracks';

import { pressButton, restartApp } from '../support/launch-app';
import { launchAtRoute } from '../support/launch-at-route';
import { createTestPhone, failRecordWrites } from '../support/test-phone';

// The routes are flat and the default rider holds 27 km/h in still air.

async function pickStart(day: string, hour: string) {
  await pressButton(/^Start .*finish/);
  await pressButton(day, 'radio');
  await pressButton(hour);
  await pressButton('Set start');
  await screen.findByRole('button', { name: new RegExp(`^Start ${day} ${hour}.*finish`) });
}

async function beginStopAt(distanceText: string) {
  await pressButton('Add stop');
  await pressButton('At a distance', 'radio');
  fireEvent.changeText(screen.getByLabelText('Distance from the start'), distanceText);
}

test('a club captain plans Saturday’s café ride and reads its times', async () => {
  await launchAtRoute(await createTestPhone(), generateNorthAndBack(40_700));

  await pickStart('Saturday', '08:00');
  await pressButton('Add stop');
  await pressButton('Café');
  await pressButton('Save stop');

  expect(await screen.findByText('Stop at km 41')).toBeOnTheScreen();
  expect(screen.getByLabelText('Arrive 09:30, Calm, 16°C, Dry')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Leave 10:00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /finish 11:30$/ })).toBeOnTheScreen();
  expect(screen.getByText('Refill at km 41')).toBeOnTheScreen();
});

test('a commuter who leaves work at 17:00 sees the evening’s rain on the way home', async () => {
  const rainStartsAt = Date.parse('2027-06-16T16:00:00+02:00');
  const phone = await createTestPhone({
    weather: (_, time) => ({ precipMm: time >= rainStartsAt ? 2 : 0 }),
  });
  await launchAtRoute(phone, generateNorthAndBack(13_600));
  await pickStart('Tomorrow', '08:00');
  expect(screen.getByLabelText(/^Ride Score 100 /)).toBeOnTheScreen();

  await pressButton('Add stop');
  await pressButton('Until a time', 'radio');
  await pressButton('17:00');
  await pressButton('Save stop');

  expect(await screen.findByLabelText('Leave 17:00, Calm, 16°C, 2 mm/h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Arrive 08:30, Calm, 16°C, Dry')).toBeOnTheScreen();
  // Half an hour at 2 mm/h is 1 mm, which costs 5 points.
  expect(screen.getByLabelText(/^Ride Score 95 /)).toBeOnTheScreen();
});

test('a randonneur on a 600 km brevet sleeps through the night’s thunderstorm', async () => {
  const stormStartsAt = Date.parse('2027-06-19T23:00:00+02:00');
  const stormEndsAt = Date.parse('2027-06-20T02:00:00+02:00');
  const phone = await createTestPhone({
    weather: (_, time) => ({ thunder: time >= stormStartsAt && time < stormEndsAt }),
  });
  await launchAtRoute(phone, generateNorthAndBack(300_000));
  await pickStart('Saturday', '06:00');
  expect(screen.getByRole('alert')).toHaveTextContent(/lightning/);

  await beginStopAt('400');
  await pressButton('Until a time', 'radio');
  await pressButton('06:00');
  await pressButton('Save stop');

  // 400 km takes 14 h 48 min, and the other 200 km 7 h 24 min.
  expect(await screen.findByLabelText(/^Arrive 20:48/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Leave Sun 06:00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /finish Sun 13:24$/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Ride Score 100 out of 100, Great')).toBeOnTheScreen();
});

test('a start that is too late for a stop’s departure time says so in the verdict', async () => {
  await launchAtRoute(await createTestPhone(), generateNorthAndBack(40_700));

  // The default start of 10:00 reaches the turn at 11:30.
  await pressButton('Add stop');
  await pressButton('Until a time', 'radio');
  await pressButton('11:00');
  await pressButton('Save stop');

  expect(await screen.findByText('Too late for your stop')).toBeOnTheScreen();
});

test('a stop that takes the ride beyond the forecast can still be removed', async () => {
  const phone = await createTestPhone({
    weather: (_, time) => (time > Date.parse('2027-06-15T13:00:00+02:00') ? { windMs: null } : {}),
  });
  await launchAtRoute(phone, generateNorthAndBack(20_000));
  await pressButton('Add stop');
  await pressButton('Sleep');
  await pressButton('Save stop');
  await screen.findByText('Forecast not yet available');

  await pressButton(/^Stop at km 20/);
  await pressButton('Remove stop');

  expect(await screen.findByRole('button', { name: /finish 11:28$/ })).toBeOnTheScreen();
});

test('a stop survives a restart and can then be edited and removed', async () => {
  const phone = await createTestPhone();
  const { route } = await launchAtRoute(phone, generateNorthAndBack(20_000));
  await beginStopAt('12,2');
  await pressButton('Save stop');
  await screen.findByText('Stop at km 12');
  restartApp(phone, `/route/${route.id}`);

  await pressButton('Edit stop at km 12');
  await pressButton('Lunch');
  await pressButton('Save stop');
  expect(await screen.findByLabelText(/^Leave 11:27/)).toBeOnTheScreen();

  await pressButton('Edit stop at km 12');
  await pressButton('Remove stop');
  expect(await screen.findByRole('button', { name: /finish 11:28$/ })).toBeOnTheScreen();
});

test('a stop beyond the finish is refused with the valid range', async () => {
  await launchAtRoute(await createTestPhone(), generateNorthAndBack(20_000));

  await beginStopAt('41');
  await pressButton('Save stop');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a distance between 0 and 40 km.');
});

test('a stop that cannot be saved stays in its form', async () => {
  const phone = await createTestPhone();
  await launchAtRoute(phone, generateNorthAndBack(20_000));
  await beginStopAt('12');
  failRecordWrites(phone);

  await pressButton('Save stop');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance from the start')).toHaveDisplayValue('12');
});
