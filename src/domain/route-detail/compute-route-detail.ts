import { buildChartSamples, type ChartSample } from './chart-samples';
import { buildClothingPlan, type ClothingPlan } from '../clothing/clothing-plan';
import { type FuelPlan, planFuel } from '../fuel/fuel-plan';
import type { IncrementalTask } from '../incremental-task';
import { prepareRoute } from '../pacing/prepare-route';
import type { PassageInputs, PreparedRoute } from '../pacing/prepared-route';
import type { RiderProfile } from '../pacing/rider-profile';
import { buildRideScene, type RideScene } from '../ride-scene/build-ride-scene';
import { getTurnDistanceM } from '../route/turn-point';
import {
  compareDirections,
  type DirectionAdvantage,
  prepareOppositeDirection,
} from '../verdict/compare-directions';
import { evaluateStart } from '../verdict/evaluate-start';
import { buildTimetable, type TimetableRow } from '../verdict/timetable';
import type { Verdict } from '../verdict/verdict';
import { buildWindMap } from '../wind-map/build-wind-map';
import type { WindMap } from '../wind-map/wind-map';

/** The part of Route Detail that does not depend on the start. */
export interface PreparedRouteDetail {
  route: PreparedRoute;
  oppositeRoute: PreparedRoute | null;
  profile: RiderProfile;
}

/** Everything that Route Detail shows for one start. */
export interface RouteDetail {
  verdict: Verdict;
  scene: RideScene;
  windMap: WindMap;
  chartSamples: ChartSample[];
  turnM: number;
  timetable: TimetableRow[];
  /** Set when the other way round is clearly better. */
  oppositeAdvantage: DirectionAdvantage | null;
  clothingPlan: ClothingPlan;
  fuelPlan: FuelPlan;
}

export function* prepareRouteDetail(inputs: PassageInputs): IncrementalTask<PreparedRouteDetail> {
  return {
    route: yield* prepareRoute(inputs),
    oppositeRoute: yield* prepareOppositeDirection(inputs),
    profile: inputs.profile,
  };
}

/** Null unless the forecast covers the whole ride. */
export function* computeRouteDetail(
  { route, oppositeRoute, profile }: PreparedRouteDetail,
  startAt: number,
): IncrementalTask<RouteDetail | null> {
  const evaluation = yield* evaluateStart(route, startAt);
  if (!evaluation) return null;
  const { verdict, conditions, stops } = evaluation;
  yield;
  const oppositeVerdict = oppositeRoute && (yield* evaluateStart(oppositeRoute, startAt))?.verdict;
  yield;
  const clothingPlan = yield* buildClothingPlan(conditions, profile.coldSensitivity);
  yield;
  const fuelPlan = planFuel(conditions, stops, profile.carbsGPerH);
  yield;
  return {
    verdict,
    scene: buildRideScene(route, evaluation),
    windMap: yield* buildWindMap(route, evaluation),
    chartSamples: yield* buildChartSamples(evaluation),
    turnM: getTurnDistanceM(route.geometry),
    timetable: buildTimetable(evaluation),
    oppositeAdvantage: oppositeVerdict ? compareDirections(verdict, oppositeVerdict) : null,
    clothingPlan,
    fuelPlan,
  };
}
