import { parseRouteFile } from './parse-route-file';
import type { ParsedRouteFile } from './parsed-route-file';
import type { IncrementalTask } from '../incremental-task';
import { extractRecording } from '../ride/extract-recording';
import type { Recording } from '../ride/recording';
import { removePositionSpikes } from '../ride/remove-position-spikes';
import { buildRouteGeometry } from '../route/build-route-geometry';
import type { RouteGeometry } from '../route/route-geometry';

export interface RouteFileAnalysis extends Pick<ParsedRouteFile, 'name' | 'isIncomplete'> {
  pointCount: number;
  geometry: RouteGeometry;
  /** Null for a planned route. */
  recording: Recording | null;
}

/** Everything that the app can save from a file. Throws a `RouteImportError` if that is nothing. */
export function* analyzeRouteFile(bytes: Uint8Array): IncrementalTask<RouteFileAnalysis> {
  const { name, points, isCourse, isIncomplete } = yield* parseRouteFile(bytes);
  const recordedPoints = yield* removePositionSpikes(points);
  const recording = yield* extractRecording(recordedPoints, { isCourse });
  // A planner's generated times say nothing about whether its positions are right.
  const geometry = yield* buildRouteGeometry(recording ? recordedPoints : points);
  return { name, isIncomplete, pointCount: points.length, geometry, recording };
}
