import { uniq } from 'es-toolkit';

import { computeSpeedMs, createPaceModel, createPowerBalance, type PaceModel } from './pace-model';
import { findBoundarySegmentIndex, prepareStops } from './prepare-stops';
import { assignLocations } from '../forecast/assign-locations';
import { computeTempCorrectionC } from '../forecast/temperature-correction';
import type { IncrementalTask } from '../incremental-task';
import type { PassageInputs, PreparedRoute, PreparedSegment, RouteSection } from './prepared-route';
import { RADIANS_PER_DEGREE } from '../route/geodesy';
import { reverseRouteGeometry } from '../route/route-direction';
import type { Segment } from '../route/route-geometry';
import { buildSegments } from '../route/segments';
import { getTurnDistanceM } from '../route/turn-point';

function prepareSegment(
  segment: Segment,
  model: PaceModel,
  forecastElevationM: number | null = null,
  replayDurationS: number | null = null,
): PreparedSegment {
  const bearingRad = segment.bearingDeg * RADIANS_PER_DEGREE;
  return {
    segment,
    headingNorth: Math.cos(bearingRad),
    headingEast: Math.sin(bearingRad),
    balance: createPowerBalance(model, segment.grade),
    stillAirSpeedMs: computeSpeedMs(model, segment.grade, 0),
    replayDurationS,
    tempCorrectionC: computeTempCorrectionC(forecastElevationM, segment.elevationM),
  };
}

export function* prepareRoute(inputs: PassageInputs): IncrementalTask<PreparedRoute> {
  const { isReversed, replayPace } = inputs;
  const savedSegments = yield* buildSegments(inputs.geometry);
  const geometry = isReversed ? reverseRouteGeometry(inputs.geometry) : inputs.geometry;
  const segments = isReversed ? yield* buildSegments(geometry) : savedSegments;
  const assignments = assignLocations(savedSegments, inputs.forecast, isReversed);
  const stops = prepareStops(geometry, inputs);
  const model = createPaceModel(inputs.profile);
  const startIndexes = uniq([...assignments, ...stops].map(({ segmentIndex }) => segmentIndex))
    .filter((index) => index < segments.length)
    .sort((first, second) => first - second);

  const sections: RouteSection[] = [];
  for (const [sectionIndex, startIndex] of startIndexes.entries()) {
    yield;
    const endIndex = startIndexes[sectionIndex + 1] ?? segments.length;
    const forecast = assignments.findLast((entry) => entry.segmentIndex <= startIndex)?.forecast;
    const durationsS = replayPace?.segmentDurationsS.slice(startIndex, endIndex);
    sections.push({
      stops: stops.filter(({ segmentIndex }) => segmentIndex === startIndex),
      forecast: forecast ?? null,
      segments: segments
        .slice(startIndex, endIndex)
        .map((segment, index) =>
          prepareSegment(segment, model, forecast?.elevationM, durationsS?.[index]),
        ),
    });
  }

  const turnSegmentIndex = findBoundarySegmentIndex(geometry, getTurnDistanceM(geometry));
  const pacing = replayPace ? 'replay' : 'physics';
  return { geometry, segments, turnSegmentIndex, isReversed, pacing, sections };
}
