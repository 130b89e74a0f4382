import { sumBy } from 'es-toolkit';

// A FIT file is a header followed by messages. A definition message gives the layout of one of 16
// local message types, and the data messages of that type follow it until it is redefined.

const SIGNATURE = '.FIT';
const SIGNATURE_OFFSET = 8;
const DATA_SIZE_OFFSET = 4;
const MIN_HEADER_SIZE = 12;
const CHECKSUM_SIZE = 2;

const COMPRESSED_TIME_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const FIELD_COUNT_OFFSET = 5;
const FIELD_DEFINITION_SIZE = 3;
const RECORD_MESSAGE_NUMBER = 20;
/** Local type 0 is an event (21) with one field: a timestamp (253) of 4 bytes. */
const TIMESTAMP_DEFINITION = [DEFINITION_FLAG, 0, 0, 21, 0, 1, 253, 4, 0x86];

interface Definition {
  bytes: Uint8Array;
  dataSize: number;
  isRecord: boolean;
}

/** The current definition of each local message type. */
export type Definitions = Map<number, Definition>;

interface MessageFrame {
  endOffset: number;
  /** Whether the message is a track point. */
  isRecord: boolean;
}

export function isFitFile(bytes: Uint8Array): boolean {
  return String.fromCodePoint(...bytes.subarray(SIGNATURE_OFFSET, MIN_HEADER_SIZE)) === SIGNATURE;
}

/** The bytes of the messages, whether their size is the declared one, and the bytes after the file. */
export function extractMessageData(bytes: Uint8Array) {
  const headerSize = bytes[0] ?? 0;
  const dataSize = new DataView(bytes.buffer, bytes.byteOffset).getUint32(DATA_SIZE_OFFSET, true);
  // A device writes the size last, so an unfinished recording declares 0.
  const data = bytes.subarray(headerSize, dataSize === 0 ? undefined : headerSize + dataSize);
  const trailingBytes = bytes.subarray(headerSize + data.length + CHECKSUM_SIZE);
  return { data, hasDeclaredSize: data.length === dataSize, trailingBytes };
}

/** A FIT file without a checksum that holds `messages`, and has the version of `source`. */
export function assembleFitFile(source: Uint8Array, messages: Uint8Array[]): ArrayBuffer {
  const dataSize = sumBy(messages, (message) => message.length);
  const file = new Uint8Array(MIN_HEADER_SIZE + dataSize);
  file.set([MIN_HEADER_SIZE, ...source.subarray(1, MIN_HEADER_SIZE)]);
  new DataView(file.buffer).setUint32(DATA_SIZE_OFFSET, dataSize, true);
  let offset = MIN_HEADER_SIZE;
  for (const message of messages) {
    file.set(message, offset);
    offset += message.length;
  }
  return file.buffer;
}

/** Messages that set the time from which a following compressed time is an offset. */
export function createTimestampMessages(fitTimestamp: number): Uint8Array[] {
  const message = new Uint8Array(5);
  new DataView(message.buffer).setUint32(1, fitTimestamp, true);
  return [Uint8Array.from(TIMESTAMP_DEFINITION), message];
}

/** A count, then three bytes for each field, of which the second is its size. */
function readFieldList(data: Uint8Array, offset: number) {
  const endOffset = offset + 1 + (data[offset] ?? 0) * FIELD_DEFINITION_SIZE;
  let dataSize = 0;
  for (let sizeOffset = offset + 2; sizeOffset < endOffset; sizeOffset += FIELD_DEFINITION_SIZE) {
    dataSize += data[sizeOffset] ?? 0;
  }
  return { endOffset, dataSize };
}

function readDefinition(data: Uint8Array, offset: number): Definition | null {
  const [header = 0, , architecture = 0, firstByte = 0, secondByte = 0] = data.subarray(offset);
  const fields = readFieldList(data, offset + FIELD_COUNT_OFFSET);
  const developerFields =
    header & DEVELOPER_FIELDS_FLAG ? readFieldList(data, fields.endOffset) : null;
  const { endOffset } = developerFields ?? fields;
  if (architecture > 1 || endOffset > data.length) return null;

  const isBigEndian = architecture === 1;
  const messageNumber = isBigEndian ? (firstByte << 8) | secondByte : (secondByte << 8) | firstByte;
  return {
    bytes: data.subarray(offset, endOffset),
    dataSize: fields.dataSize + (developerFields?.dataSize ?? 0),
    isRecord: messageNumber === RECORD_MESSAGE_NUMBER,
  };
}

/** Null if no whole, valid message starts at `offset`. A definition is added to `definitions`. */
export function readMessageFrame(
  data: Uint8Array,
  offset: number,
  definitions: Definitions,
): MessageFrame | null {
  const header = data[offset] ?? 0;
  const hasCompressedTime = (header & COMPRESSED_TIME_FLAG) !== 0;
  const localType = hasCompressedTime ? (header >> 5) & 0b11 : header & 0b1111;
  const flags = hasCompressedTime ? 0 : header;

  if (flags & DEFINITION_FLAG) {
    const definition = readDefinition(data, offset);
    if (!definition) return null;
    definitions.set(localType, definition);
    return { endOffset: offset + definition.bytes.length, isRecord: false };
  }

  const definition = definitions.get(localType);
  if (!definition || flags & DEVELOPER_FIELDS_FLAG) return null;
  const endOffset = offset + 1 + definition.dataSize;
  if (endOffset > data.length) return null;
  return { endOffset, isRecord: definition.isRecord };
}
