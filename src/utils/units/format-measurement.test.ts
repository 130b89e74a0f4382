import { expect, test } from 'vitest';

import { METRIC_UNITS, UK_UNITS, US_UNITS } from '@/domain/units/units';

import {
  formatDistance,
  formatDistanceMarker,
  formatElevation,
  formatFluid,
  formatRain,
  formatSpeedKmh,
  formatSpeedMs,
  formatTemperature,
  formatWeight,
} from './format-measurement';

test.each([
  { format: formatDistance, value: 160_934.4, metric: '161 km', us: '100 mi' },
  { format: formatDistance, value: 7500, metric: '7.5 km', us: '4.7 mi' },
  { format: formatDistanceMarker, value: 42_195, metric: 'km 42', us: 'mile 26' },
  { format: formatElevation, value: 3048, metric: '3,048 m', us: '10,000 ft' },
  { format: formatSpeedMs, value: 10, metric: '36 km/h', us: '22 mph' },
  { format: formatSpeedKmh, value: 80.467, metric: '80 km/h', us: '50 mph' },
  { format: formatTemperature, value: 0, metric: '0°C', us: '32°F' },
  { format: formatTemperature, value: -40, metric: '−40°C', us: '−40°F' },
  { format: formatRain, value: 12.7, metric: '12.7 mm', us: '0.5 in' },
  { format: formatRain, value: 0.02, metric: '<0.1 mm', us: '<0.01 in' },
  { format: formatRain, value: 0, metric: '0 mm', us: '0 in' },
  { format: formatWeight, value: 100, metric: '100 kg', us: '220.5 lb' },
  { format: formatFluid, value: 748, metric: '750 ml', us: '25 fl oz' },
  { format: formatFluid, value: 998, metric: '1 L', us: '34 fl oz' },
  { format: formatFluid, value: 3785.4, metric: '3.8 L', us: '128 fl oz' },
])('$value reads $metric or $us', ({ format, value, metric, us }) => {
  expect(format(value, METRIC_UNITS)).toBe(metric);
  expect(format(value, US_UNITS)).toBe(us);
});

test('miles with °C keep rain, weight and fluid metric', () => {
  expect([formatRain(2, UK_UNITS), formatWeight(75, UK_UNITS), formatFluid(500, UK_UNITS)]).toEqual(
    ['2 mm', '75 kg', '500 ml'],
  );
});

test('the temperature unit is independent of the distance unit', () => {
  expect([formatDistance(16_093, UK_UNITS), formatTemperature(14, UK_UNITS)]).toEqual([
    '10 mi',
    '14°C',
  ]);
});

test('a marker near the start keeps a decimal', () => {
  expect(formatDistanceMarker(315, METRIC_UNITS)).toBe('km 0.3');
});
