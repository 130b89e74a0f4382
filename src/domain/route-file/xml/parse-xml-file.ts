import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { SAXParser } from 'sax';

import { createGpxReader } from './gpx-reader';
import { createTcxReader } from './tcx-reader';
import type { TextHandler, XmlTrackReader } from './xml-track-reader';
import type { IncrementalTask } from '../../incremental-task';
import { RouteImportError } from '../../route/route-import-error';
import type { ParsedRouteFile } from '../parsed-route-file';

const CHUNK_SIZE_BYTES = 256 * 1024;
const SAX_OPTIONS = {
  keepCase: true,
  multipleDocuments: true,
  noscript: true,
  position: false,
  maxTagDepth: 100,
  maxBufferLength: Infinity,
};

function removePrefix(name: string): string {
  const colonIndex = name.indexOf(':');
  return colonIndex === -1 ? name : name.slice(colonIndex + 1);
}

function createReader(rootName: string, getParentName: () => string): XmlTrackReader {
  if (rootName === 'gpx') return createGpxReader(getParentName);
  if (rootName === 'TrainingCenterDatabase') return createTcxReader(getParentName);
  throw new RouteImportError('unsupported-format', 'The root element is not that of GPX or TCX.');
}

/** Streams the document, so memory holds only its points. Entities of a DTD are never expanded. */
export function* parseXmlFile(bytes: Uint8Array): IncrementalTask<ParsedRouteFile> {
  // Not strict, because exporters write a bare "&" in names and spaces before the declaration.
  const parser = new SAXParser(false, SAX_OPTIONS);
  const getParentName = () => removePrefix(parser.tags.at(-2)?.name ?? '');
  let reader: XmlTrackReader | undefined;
  let handleText: TextHandler | null = null;
  let text = '';

  parser.onopentag = (tag) => {
    const name = removePrefix(tag.name);
    reader ??= createReader(name, getParentName);
    handleText = reader.openElement(name, tag.attributes);
    text = '';
  };
  parser.ontext = (part) => {
    if (handleText) text += part;
  };
  parser.oncdata = parser.ontext;
  parser.onclosetag = (name) => {
    if (handleText) handleText(text);
    else reader?.closeElement?.(removePrefix(name));
    handleText = null;
  };

  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf8' }));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    parser.write(
      decoder.decode(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES), { stream: true }),
    );
    // A file with no element in its first chunk is not XML, so the rest is not worth reading.
    if (!parser.sawRoot) break;
    yield;
  }
  if (!reader) throw new RouteImportError('unsupported-format', 'The file has no XML element.');
  return { ...reader.getResult(), isIncomplete: !parser.closedRoot };
}
