import { expect, test } from 'vitest';

import { createPolygonGeometry } from '@dev/fixtures/polygon-geometry';
import { generateGeometry } from '@dev/fixtures/tracks';

test.each(['oneway', 'loop', 'outback'] as const)('a winding %s is detected', (shape) => {
  expect(generateGeometry({ shape }).loop).toBe(shape);
});

test.each([
  { sideM: 10_000, gapM: 990, expectedShape: 'loop' },
  { sideM: 10_000, gapM: 1010, expectedShape: 'oneway' },
  { sideM: 1000, gapM: 180, expectedShape: 'loop' },
  { sideM: 1000, gapM: 200, expectedShape: 'oneway' },
])(
  'a square with $sideM m sides and a $gapM m gap is a $expectedShape',
  ({ sideM, gapM, expectedShape }) => {
    const geometry = createPolygonGeometry(
      [0, 0],
      [0, sideM],
      [sideM, sideM],
      [sideM, 0],
      [gapM, 0],
    );

    expect(geometry.loop).toBe(expectedShape);
  },
);

test.each([
  { offsetM: 90, expectedShape: 'outback' },
  { offsetM: 110, expectedShape: 'loop' },
])(
  'a return on a parallel road $offsetM m away gives $expectedShape',
  ({ offsetM, expectedShape }) => {
    expect(createPolygonGeometry([0, 0], [0, 9000], [offsetM, 9000], [offsetM, 0]).loop).toBe(
      expectedShape,
    );
  },
);

test.each([
  { stemM: 9000, expectedShape: 'outback' },
  { stemM: 7000, expectedShape: 'loop' },
])('a $stemM m stem to a 4 km circuit gives $expectedShape', ({ stemM, expectedShape }) => {
  const geometry = createPolygonGeometry(
    [0, -stemM],
    [0, 0],
    [0, 1000],
    [1000, 1000],
    [1000, 0],
    [0, 0],
    [0, -stemM],
  );

  expect(geometry.loop).toBe(expectedShape);
});

test('two laps are a loop, because the second runs in the same direction', () => {
  const lap: [number, number][] = [
    [0, 3000],
    [4000, 0],
    [0, 0],
  ];

  expect(createPolygonGeometry([0, 0], ...lap, ...lap).loop).toBe('loop');
});
