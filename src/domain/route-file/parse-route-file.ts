import { isGzipFile, unpackGzip } from './archive/gzip';
import { isZipFile, unpackZip } from './archive/zip';
import { assertFileSizeWithinLimit } from './file-size-limit';
import { isFitFile } from './fit/fit-framing';
import { parseFitFile } from './fit/parse-fit-file';
import type { ParsedRouteFile } from './parsed-route-file';
import type { IncrementalTask } from '../incremental-task';
import { parseXmlFile } from './xml/parse-xml-file';
import { RouteImportError } from '../route/route-import-error';

function* readContent(bytes: Uint8Array): IncrementalTask<Uint8Array> {
  if (isGzipFile(bytes)) return yield* unpackGzip(bytes);
  if (isZipFile(bytes)) return yield* unpackZip(bytes);
  return bytes;
}

/**
 * Takes the format from the bytes, because names and MIME types are unreliable. Throws only
 * `RouteImportError`.
 */
export function* parseRouteFile(bytes: Uint8Array): IncrementalTask<ParsedRouteFile> {
  assertFileSizeWithinLimit(bytes.length);
  try {
    const content = yield* readContent(bytes);
    return yield* isFitFile(content) ? parseFitFile(content) : parseXmlFile(content);
  } catch (error) {
    if (error instanceof RouteImportError) throw error;
    throw new RouteImportError('unsupported-format', 'A decoder rejected the file.', {
      cause: error,
    });
  }
}
