import { Unzip, UnzipInflate } from 'fflate';

import { type OutputHandler, unpackInChunks } from './unpack-in-chunks';

const SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Directories, and hidden files such as those that macOS adds. */
const IGNORED_ENTRY_PATTERN = /(?:^|\/)(?:\.[^/]*)?$/;

export const isZipFile = (bytes: Uint8Array) =>
  SIGNATURE.every((byte, index) => bytes[index] === byte);

function createZipStream(onOutput: OutputHandler) {
  let fileCount = 0;
  const stream = new Unzip((entry) => {
    if (IGNORED_ENTRY_PATTERN.test(entry.name)) return;
    if (++fileCount > 1) throw new Error('The ZIP archive holds more than one file.');
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      onOutput(chunk);
    };
    entry.start();
  });
  stream.register(UnzipInflate);
  return stream;
}

/** Unpacks an archive of one file, which is how Garmin Connect exports a ride. */
export const unpackZip = (bytes: Uint8Array) => unpackInChunks(bytes, createZipStream);
