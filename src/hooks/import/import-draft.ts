import type { Route } from '@/domain/library/route';
import { RouteImportError } from '@/domain/route/route-import-error';
import { analyzeRouteFile, type RouteFileAnalysis } from '@/domain/route-file/analyze-route-file';
import type { ReceivedFile } from '@/services/route-file-source/route-file-source';
import { runInSlices } from '@/services/scheduling/run-in-slices';
import type { Storage } from '@/services/storage/storage';

import { findMatchingRoute } from '../rides/find-matching-route';

/** A file that has been read, and that the rider has yet to save. */
export interface ImportDraft extends RouteFileAnalysis {
  fileName: string;
  /** A saved route that the file's recording follows. */
  matchingRoute: Route | null;
}

export async function createImportDraft(
  storage: Storage,
  file: ReceivedFile,
  signal?: AbortSignal,
): Promise<ImportDraft> {
  if ('errorCode' in file) throw new RouteImportError(file.errorCode, 'The file was not read.');

  const analysis = await runInSlices(analyzeRouteFile(file.bytes), { signal });
  const { recording } = analysis;
  const matchingRoute = recording && (await findMatchingRoute({ storage }, recording));
  return { ...analysis, fileName: file.fileName, matchingRoute };
}
