import { Gunzip } from 'fflate';

import { unpackInChunks } from './unpack-in-chunks';

export const isGzipFile = (bytes: Uint8Array) => bytes[0] === 0x1f && bytes[1] === 0x8b;

const readDeclaredSize = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset).getUint32(bytes.length - 4, true);

export const unpackGzip = (bytes: Uint8Array) =>
  unpackInChunks(bytes, (onOutput) => new Gunzip(onOutput), readDeclaredSize(bytes));
