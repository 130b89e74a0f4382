import { getCalendars, getLocales } from 'expo-localization';

import { deviceRegionService } from './device-region-service';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function readRegion(locale: object) {
  jest.mocked(getLocales).mockReturnValue([locale]);
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Asia/Tokyo', uses24hourClock: false }]);
  return deviceRegionService.getRegion();
}

test.each([
  ['metric', 'celsius', 'km', 'C'],
  ['uk', 'celsius', 'mi', 'C'],
  ['us', 'fahrenheit', 'mi', 'F'],
  ['us', 'celsius', 'mi', 'C'],
  ['us', null, 'mi', 'F'],
  [null, null, 'km', 'C'],
])(
  'the %s system with %s gives %s and °%s',
  (measurementSystem, temperatureUnit, distance, temperature) => {
    expect(readRegion({ measurementSystem, temperatureUnit }).units).toEqual({
      distance,
      temperature,
    });
  },
);

test('reads the time zone and the clock format', () => {
  expect(readRegion({})).toMatchObject({ timeZone: 'Asia/Tokyo', uses24HourClock: false });
});
