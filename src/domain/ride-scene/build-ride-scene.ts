import { meanBy } from 'es-toolkit';
import simplify from 'simplify-js';

import { classifySky, isNightRide, type Sky } from './classify-sky';
import { classifyWind, type WindClass } from '../forecast/wind';
import type { PreparedRoute } from '../pacing/prepared-route';
import type { SegmentConditions } from '../pacing/segment-conditions';
import { downsampleItems } from '../route/downsample';
import { RADIANS_PER_DEGREE } from '../route/geodesy';
import { getPositionAtDistance } from '../route/point-at-distance';
import { type PlanePoint, projectToPlane } from '../route/projection';
import type { RoutePoint } from '../route/route-geometry';
import type { RideEvaluation } from '../verdict/verdict';

/** Bounds the work, whatever the route's length. */
const MAX_SAMPLE_COUNT = 250;
/** Limits an edge's length, so that a change of wind shows on a long straight road. */
const MAX_SAMPLES_PER_EDGE = 25;
/** As a fraction of the greatest distance from the start. */
const SIMPLIFY_TOLERANCE_RATIO = 0.018;

export interface SceneVertex extends PlanePoint {
  /** The mean wind on the edge that ends at this vertex. */
  wind: WindClass;
}

/** What the hero drawing shows of one ride. It is a few kilobytes of plain data. */
export interface RideScene {
  /** The way out and the way back, each in travel order. */
  halves: SceneVertex[][];
  /** Evenly spaced along the route. Empty without elevation. */
  elevationsM: number[];
  sky: Sky;
  isNight: boolean;
  /** The mean wind vector. */
  wind: { speedMs: number; fromDeg: number };
}

type WindPoint = PlanePoint & { tailwindMs: number };

function projectHalf(samples: SegmentConditions[], points: RoutePoint[]): WindPoint[] {
  const lastSample = samples.at(-1);
  if (!lastSample) return [];
  const origin = getPositionAtDistance(points, 0);
  const { startDistanceM, lengthM } = lastSample.segment;
  const end = { ...lastSample, segment: getPositionAtDistance(points, startDistanceM + lengthM) };
  return [...samples, end].map(({ segment, tailwindMs }) => ({
    ...projectToPlane(segment, origin),
    tailwindMs,
  }));
}

/** Colours whole edges: at the drawing's scale, single segments would be specks. */
function simplifyHalf(points: WindPoint[], toleranceM: number): SceneVertex[] {
  const corners = new Set(simplify(points, toleranceM));
  const vertices: SceneVertex[] = [];
  let edgeStartIndex = 0;
  for (const [index, point] of points.entries()) {
    if (!corners.has(point) && index - edgeStartIndex < MAX_SAMPLES_PER_EDGE) continue;
    const edge = points.slice(edgeStartIndex, index + 1);
    const wind = classifyWind(meanBy(edge, ({ tailwindMs }) => tailwindMs));
    vertices.push({ x: point.x, y: point.y, wind });
    edgeStartIndex = index;
  }
  return vertices;
}

function computeMeanWind(samples: SegmentConditions[]): RideScene['wind'] {
  const computeComponent = (project: (angle: number) => number) =>
    meanBy(
      samples,
      ({ windMs, windFromDeg }) => windMs * project(windFromDeg * RADIANS_PER_DEGREE),
    );
  const eastMs = computeComponent(Math.sin);
  const northMs = computeComponent(Math.cos);
  return {
    speedMs: Math.hypot(eastMs, northMs),
    fromDeg: Math.atan2(eastMs, northMs) / RADIANS_PER_DEGREE,
  };
}

export function buildRideScene(
  { geometry, turnSegmentIndex }: PreparedRoute,
  { conditions, verdict }: RideEvaluation,
): RideScene {
  const samples = downsampleItems(conditions, MAX_SAMPLE_COUNT);
  const halves = [conditions.slice(0, turnSegmentIndex), conditions.slice(turnSegmentIndex)].map(
    (half) => projectHalf(downsampleItems(half, MAX_SAMPLE_COUNT), geometry.points),
  );
  const extentM = Math.max(...halves.flat().map(({ x, y }) => Math.hypot(x, y)));
  return {
    halves: halves.map((half) => simplifyHalf(half, extentM * SIMPLIFY_TOLERANCE_RATIO)),
    elevationsM: samples.flatMap(({ segment }) => segment.elevationM ?? []),
    sky: classifySky(verdict),
    isNight: isNightRide(verdict),
    wind: computeMeanWind(samples),
  };
}
