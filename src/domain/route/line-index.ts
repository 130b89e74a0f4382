import type { IncrementalTask } from '../incremental-task';
import {
  computeBearingDeg,
  EARTH_RADIUS_M,
  interpolatePosition,
  RADIANS_PER_DEGREE,
} from './geodesy';
import type { MeasuredPosition, Position } from './route-geometry';

export const PROXIMITY_RADIUS_M = 100;
const CELL_SIZE_M = 500;
const CELLS_PER_AXIS = 2 ** 15;
const EDGES_PER_STEP = 250;

/** Earth-centred coordinates in metres, which have no discontinuity at the date line or the poles. */
interface Vector {
  x: number;
  y: number;
  z: number;
}

interface Edge {
  start: Vector;
  end: Vector;
  startDistanceM: number;
  endDistanceM: number;
  bearingDeg: number;
}

/** For each cell of a cubic grid, the edges that can be near a position in it, in travel order. */
export type LineIndex = Map<number, Edge[]>;

/** The closest approach of a line on one of its passes by a position. */
export interface LinePassage {
  /** Distance along the line. */
  distanceM: number;
  /** Distance between the line and the position. */
  offsetM: number;
  bearingDeg: number;
}

function convertToVector(position: Position): Vector {
  const lat = position.lat * RADIANS_PER_DEGREE;
  const lon = position.lon * RADIANS_PER_DEGREE;
  const radiusM = EARTH_RADIUS_M * Math.cos(lat);
  return {
    x: radiusM * Math.cos(lon),
    y: radiusM * Math.sin(lon),
    z: EARTH_RADIUS_M * Math.sin(lat),
  };
}

const getCell = (coordinateM: number) => Math.floor(coordinateM / CELL_SIZE_M);

const getCellKey = (x: number, y: number, z: number) =>
  (x * CELLS_PER_AXIS + y) * CELLS_PER_AXIS + z;

const getCellRange = (startM: number, endM: number) => ({
  first: getCell(Math.min(startM, endM) - PROXIMITY_RADIUS_M),
  last: getCell(Math.max(startM, endM) + PROXIMITY_RADIUS_M),
});

function addEdge(index: LineIndex, from: MeasuredPosition, to: MeasuredPosition) {
  const start = convertToVector(from);
  const end = convertToVector(to);
  const bearingDeg = computeBearingDeg(from, to);
  const edge = {
    start,
    end,
    startDistanceM: from.distanceM,
    endDistanceM: to.distanceM,
    bearingDeg,
  };
  const xRange = getCellRange(start.x, end.x);
  const yRange = getCellRange(start.y, end.y);
  const zRange = getCellRange(start.z, end.z);
  for (let x = xRange.first; x <= xRange.last; x++) {
    for (let y = yRange.first; y <= yRange.last; y++) {
      for (let z = zRange.first; z <= zRange.last; z++) {
        const key = getCellKey(x, y, z);
        const edges = index.get(key);
        if (edges) edges.push(edge);
        else index.set(key, [edge]);
      }
    }
  }
}

export function* buildLineIndex(points: readonly MeasuredPosition[]): IncrementalTask<LineIndex> {
  const index: LineIndex = new Map();
  let edgeCount = 0;
  let from: MeasuredPosition | undefined;
  for (const point of points) {
    from ??= point;
    // A long edge is split, because the cells of its bounding box grow with the cube of its length.
    while (from !== point) {
      const fraction = CELL_SIZE_M / (point.distanceM - from.distanceM);
      const to: MeasuredPosition =
        fraction < 1
          ? {
              ...interpolatePosition(from, point, fraction),
              distanceM: from.distanceM + CELL_SIZE_M,
            }
          : point;
      addEdge(index, from, to);
      from = to;
      if (++edgeCount % EDGES_PER_STEP === 0) yield;
    }
  }
  return index;
}

function findClosestApproach(edge: Edge, target: Vector): LinePassage {
  const { start, end, startDistanceM, endDistanceM, bearingDeg } = edge;
  const edgeX = end.x - start.x;
  const edgeY = end.y - start.y;
  const edgeZ = end.z - start.z;
  const x = target.x - start.x;
  const y = target.y - start.y;
  const z = target.z - start.z;
  const dotProduct = x * edgeX + y * edgeY + z * edgeZ;
  const squaredLength = edgeX * edgeX + edgeY * edgeY + edgeZ * edgeZ;
  const fraction = dotProduct > 0 ? Math.min(dotProduct / squaredLength, 1) : 0;
  return {
    distanceM: startDistanceM + (endDistanceM - startDistanceM) * fraction,
    offsetM: Math.hypot(x - edgeX * fraction, y - edgeY * fraction, z - edgeZ * fraction),
    bearingDeg,
  };
}

/** Each pass of the line within `PROXIMITY_RADIUS_M` of `position`, in travel order. */
export function findLinePassages(index: LineIndex, position: Position): LinePassage[] {
  const target = convertToVector(position);
  const key = getCellKey(getCell(target.x), getCell(target.y), getCell(target.z));
  const passages: LinePassage[] = [];
  let previousEndM: number | undefined;
  for (const edge of index.get(key) ?? []) {
    const passage = findClosestApproach(edge, target);
    if (passage.offsetM > PROXIMITY_RADIUS_M) continue;

    const isReceding = passage.distanceM === previousEndM;
    const wasApproaching = passages.at(-1)?.distanceM === edge.startDistanceM;
    previousEndM = edge.endDistanceM;
    if (wasApproaching) passages.pop();
    if (wasApproaching || !isReceding) passages.push(passage);
  }
  return passages;
}
