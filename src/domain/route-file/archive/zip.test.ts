import { Zip, ZipDeflate, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { writeGpx } from '@dev/fixtures/route-files';
import { generateTrack } from '@dev/fixtures/tracks';

import { unpackZip } from './zip';
import { runToCompletion } from '../../incremental-task';
import { MAX_FILE_SIZE_BYTES } from '../file-size-limit';

const content = Buffer.from(writeGpx(generateTrack({ shape: 'loop' })));
const unpackText = (archive: Uint8Array) =>
  Buffer.from(runToCompletion(unpackZip(archive))).toString();

test('unpacks a streamed archive, which has its sizes after the data', () => {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('ride.gpx');
  archive.add(entry);
  entry.push(content, true);
  archive.end();

  expect(unpackText(Buffer.concat(chunks))).toBe(content.toString());
});

test('ignores directories and hidden files', () => {
  const archive = zipSync({
    rides: { '.DS_Store': new Uint8Array(8), 'ride.gpx': content },
    '__MACOSX/rides/._ride.gpx': new Uint8Array(8),
  });

  expect(unpackText(archive)).toBe(content.toString());
});

test('refuses an archive of several files', () => {
  const archive = zipSync({ 'short.gpx': content, 'long.gpx': content });

  expect(() => unpackText(archive)).toThrow('more than one file');
});

test('refuses an archive that unpacks past the size limit', () => {
  const archive = zipSync({ 'ride.gpx': new Uint8Array(MAX_FILE_SIZE_BYTES + 1) });

  expect(() => unpackText(archive)).toThrow(expect.objectContaining({ code: 'too-large' }));
});
