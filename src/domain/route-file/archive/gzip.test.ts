import { gzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { writeGpx } from '@dev/fixtures/route-files';
import { generateTrack } from '@dev/fixtures/tracks';

import { unpackGzip } from './gzip';
import { runToCompletion } from '../../incremental-task';
import { MAX_FILE_SIZE_BYTES } from '../file-size-limit';

const content = Buffer.from(writeGpx(generateTrack({ shape: 'loop' })));
const unpackArchive = (archive: Uint8Array) => Buffer.from(runToCompletion(unpackGzip(archive)));

test('unpacks an archive', () => {
  expect(unpackArchive(gzipSync(content)).toString()).toBe(content.toString());
});

test('unpacks an archive that holds exactly the size limit', () => {
  expect(unpackArchive(gzipSync(new Uint8Array(MAX_FILE_SIZE_BYTES)))).toHaveLength(
    MAX_FILE_SIZE_BYTES,
  );
});

test('gives the start of a truncated archive', () => {
  const text = unpackArchive(gzipSync(content).subarray(0, 3000)).toString();

  expect(text.length).toBeGreaterThan(3000);
  expect(content.toString().startsWith(text)).toBe(true);
});

test('refuses in its first step an archive that declares a size over the limit', () => {
  const task = unpackGzip(gzipSync(new Uint8Array(2 * MAX_FILE_SIZE_BYTES)));

  expect(() => task.next()).toThrow(expect.objectContaining({ code: 'too-large' }));
});

test('refuses an archive that passes the limit but declares a size of 0', () => {
  const archive = Buffer.concat([gzipSync(new Uint8Array(MAX_FILE_SIZE_BYTES + 1)), gzipSync('')]);

  expect(() => unpackArchive(archive)).toThrow(expect.objectContaining({ code: 'too-large' }));
});

test('refuses an archive that hides a far larger size before it has unpacked the limit', () => {
  const archive = gzipSync(new Uint8Array(3 * MAX_FILE_SIZE_BYTES));
  // Each 1,000 bytes unpack to about 1 MB. Invalid data follows, and a declared size of 0.
  archive.fill(0xff, 10_000).fill(0, archive.length - 4);

  expect(() => unpackArchive(archive)).toThrow(expect.objectContaining({ code: 'too-large' }));
});

test('refuses an archive whose file name never ends', () => {
  const archive = Buffer.concat([Buffer.from('1f8b0808', 'hex'), Buffer.alloc(1_000_000, 'a')]);

  expect(() => unpackArchive(archive)).toThrow('stops producing output');
});
