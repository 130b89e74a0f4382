import type { Feature, FeatureCollection, Geometry } from 'geojson';

import { computeBounds, getCoordinateAt, sliceLine, unwrapLine } from './map-line';
import type { MarkerKind, RouteHalf, WindMap } from './wind-map';
import { classifyWind, type WindClass } from '../forecast/wind';
import type { IncrementalTask } from '../incremental-task';
import type { PreparedRoute } from '../pacing/prepared-route';
import type { SegmentConditions } from '../pacing/segment-conditions';
import type { RideEvaluation } from '../verdict/verdict';

const RUNS_PER_STEP = 500;

interface WindRun {
  wind: WindClass;
  half: RouteHalf;
  fromM: number;
  toM: number;
}

function listWindRuns(conditions: SegmentConditions[], turnSegmentIndex: number): WindRun[] {
  const runs: WindRun[] = [];
  let run: WindRun | undefined;
  let segmentIndex = 0;
  for (const { segment, tailwindMs } of conditions) {
    const wind = classifyWind(tailwindMs);
    const half = segmentIndex++ < turnSegmentIndex ? 'out' : 'back';
    if (run?.wind !== wind || run.half !== half) {
      run = { wind, half, fromM: segment.startDistanceM, toM: 0 };
      runs.push(run);
    }
    run.toM = segment.startDistanceM + segment.lengthM;
  }
  return runs;
}

function createFeature<Shape extends Geometry, Properties>(
  geometry: Shape,
  properties: Properties,
): Feature<Shape, Properties> {
  return { type: 'Feature', geometry, properties };
}

function createCollection<Shape extends Geometry, Properties>(
  features: Feature<Shape, Properties>[],
): FeatureCollection<Shape, Properties> {
  return { type: 'FeatureCollection', features };
}

export function* buildWindMap(
  { geometry, segments, turnSegmentIndex }: PreparedRoute,
  { conditions, stops, verdict }: RideEvaluation,
): IncrementalTask<WindMap> {
  const line = unwrapLine(geometry.points);
  yield;
  const runs = listWindRuns(conditions, turnSegmentIndex);
  const runFeatures: WindMap['windRuns']['features'] = [];
  for (const { wind, half, fromM, toM } of runs) {
    if (runFeatures.length % RUNS_PER_STEP === 0) yield;
    runFeatures.push(createFeature(sliceLine(line, fromM, toM), { wind, half }));
  }
  yield;

  const turnM = segments[turnSegmentIndex]?.startDistanceM ?? geometry.distanceM;
  const createLine = (fromM: number, toM: number) => createFeature(sliceLine(line, fromM, toM), {});
  const createMarker = (kind: MarkerKind, atM: number) =>
    createFeature({ type: 'Point' as const, coordinates: getCoordinateAt(line, atM) }, { kind });
  return {
    bounds: computeBounds(line),
    halves: createCollection([createLine(0, turnM), createLine(turnM, geometry.distanceM)]),
    windRuns: createCollection(runFeatures),
    crosswinds: createCollection(
      verdict.crosswindStretches.map(({ fromM, toM }) => createLine(fromM, toM)),
    ),
    markers: createCollection([
      geometry.loop === 'oneway'
        ? createMarker('finish', geometry.distanceM)
        : createMarker('turn', turnM),
      ...stops.map(({ atM }) => createMarker('stop', atM)),
      createMarker('start', 0),
    ]),
  };
}
