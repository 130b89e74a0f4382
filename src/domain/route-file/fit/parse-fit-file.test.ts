import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { writeFit } from '@dev/fixtures/route-files';
import { generateTrack } from '@dev/fixtures/tracks';

import { assembleFitFile } from './fit-framing';
import { parseFitFile } from './parse-fit-file';
import { runToCompletion } from '../../incremental-task';

const CHECKSUM_SIZE = 2;
const FIT_EPOCH = Date.UTC(1989, 11, 31);
// Long enough for several batches.
const track = generateTrack({
  shape: 'loop',
  ascentMPerKm: 10,
  timing: { startedAt: Date.UTC(2027, 5, 15), speedKmh: 27 },
});

const parseBytes = (bytes: Uint8Array) => runToCompletion(parseFitFile(bytes));

function parseMessages(...hexMessages: string[]) {
  const messages = hexMessages.map((text) => Buffer.from(text.replaceAll(' ', ''), 'hex'));
  return parseBytes(new Uint8Array(assembleFitFile(writeFit([]), messages)));
}

test('an activity gives every point', () => {
  expect(parseBytes(writeFit(track, { hasSensorData: true }))).toEqual({
    name: null,
    isCourse: false,
    isIncomplete: false,
    points: track.map(({ lat, lon, elevationM, time }) => ({
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
      elevationM: expect.closeTo(elevationM, 0),
      time,
    })),
  });
});

test('a course is marked as one, and has its name', () => {
  expect(parseBytes(writeFit(track, { name: 'Côte', isCourse: true }))).toMatchObject({
    name: 'Côte',
    isCourse: true,
  });
});

test('chained files are merged in order', () => {
  const chain = Buffer.concat([writeFit(track.slice(0, 100)), writeFit(track.slice(100))]);

  expect(parseBytes(chain).points.map(({ time }) => time)).toEqual(track.map(({ time }) => time));
});

test('a chain is read up to its first damaged file', () => {
  const undefinedMessage = Uint8Array.of(5);
  const damagedFile = new Uint8Array(assembleFitFile(writeFit([]), [undefinedMessage]));
  const chain = Buffer.concat([damagedFile, new Uint8Array(CHECKSUM_SIZE), writeFit(track)]);

  expect(parseBytes(chain)).toMatchObject({ points: [], isIncomplete: true });
});

test('a file cut inside its last message gives the earlier points', () => {
  const file = parseBytes(writeFit(track).subarray(0, -CHECKSUM_SIZE - 1));

  expect(file.points).toHaveLength(track.length - 1);
  expect(file.isIncomplete).toBe(true);
});

test('an unfinished recording, whose header declares no data, gives its points', () => {
  const bytes = writeFit(track).fill(0, 4, 8).subarray(0, -CHECKSUM_SIZE);

  expect(parseBytes(bytes).points).toHaveLength(track.length);
});

describe('big-endian messages', () => {
  // Local type 0 is a record (0014) with two fields: latitude and longitude.
  const RECORD_DEFINITION = '40 00 01 0014 02 000485 010485';
  const POSITION = '20000000 10000000';
  const expectedPoint = { lat: 45, lon: 22.5 };

  test('without a fix, or at 0, 0, are skipped', () => {
    const { points } = parseMessages(
      RECORD_DEFINITION,
      '00 7fffffff 7fffffff',
      '00 00000000 00000000',
      `00 ${POSITION}`,
    );

    expect(points).toMatchObject([expectedPoint]);
  });

  test('can have an enhanced altitude alone', () => {
    const { points } = parseMessages(
      '40 00 01 0014 03 000485 010485 4e0486',
      `00 ${POSITION} 00000bb8`,
    );

    expect(points[0].elevationM).toBe(3000 / 5 - 500);
  });

  test('can have developer fields', () => {
    const record = `00 ${POSITION} abcdef`;

    expect(
      parseMessages('60 00 01 0014 02 000485 010485 01 000300', record, record).points,
    ).toMatchObject([expectedPoint, expectedPoint]);
  });

  test.each([
    ['an undefined local type', '05 00'],
    ['an invalid definition', '40 00 07 0014 00'],
  ])('are read up to %s', (_, invalidMessage) => {
    const file = parseMessages(
      RECORD_DEFINITION,
      `00 ${POSITION}`,
      invalidMessage,
      `00 ${POSITION}`,
    );

    expect(file).toMatchObject({ points: [expectedPoint], isIncomplete: true });
  });

  test('are read up to the batch that the decoder rejects', () => {
    const records = range(3000).map(() => `00 ${POSITION}`);
    const definitionWithReservedBits = '50 01 01 0014 00';
    const file = parseMessages(RECORD_DEFINITION, ...records, definitionWithReservedBits);

    expect(file.points.length).toBeGreaterThan(1500);
    expect(file.isIncomplete).toBe(true);
  });

  test('keep compressed times beyond the size of a batch', () => {
    const timedRecord = ['41 00 01 0014 03 fd0486 000485 010485', `01 40000000 ${POSITION}`];
    const compressedRecords = range(1, 30_001).map(
      (second) => `${(0x80 + (second % 32)).toString(16)} ${POSITION}`,
    );
    const { points } = parseMessages(RECORD_DEFINITION, ...timedRecord, ...compressedRecords);

    expect(points.at(-1).time).toBe(FIT_EPOCH + (2 ** 30 + 30_000) * 1000);
  });
});
