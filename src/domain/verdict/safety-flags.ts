import { findExtent } from './ride-extent';
import type { FlagKind, SafetyFlag } from './verdict';
import type { Weather } from '../forecast/read-weather';
import type { PassagePlan, WeatherSpan } from '../pacing/passage-plan';
import type { SegmentConditions } from '../pacing/segment-conditions';
import { KMH_PER_MS } from '../units/speed';

const STRONG_GUST_MS = 50 / KMH_PER_MS;
const FREEZING_APPARENT_C = 0;
const ICE_RISK_TEMP_C = 2;

type FlagWeather = Pick<Weather, 'thunder' | 'gustMs' | 'tempC' | 'apparentC' | 'precipMmPerH'>;

function hasIceRisk({ tempC, precipMmPerH }: FlagWeather): boolean {
  return tempC <= ICE_RISK_TEMP_C && precipMmPerH > 0;
}

/** Most dangerous first. */
const FLAG_RULES: { kind: FlagKind; isRaised: (weather: FlagWeather) => boolean }[] = [
  { kind: 'thunder', isRaised: ({ thunder }) => thunder },
  { kind: 'gust', isRaised: ({ gustMs }) => gustMs >= STRONG_GUST_MS },
  {
    kind: 'freeze',
    isRaised: (weather) => weather.apparentC <= FREEZING_APPARENT_C || hasIceRisk(weather),
  },
];

/** The segments of a span differ only in temperature, so its coldest raises every flag it has. */
function getColdestWeather({ weather, passages }: WeatherSpan): FlagWeather {
  let correctionC = Infinity;
  for (const { prepared } of passages) {
    if (prepared.tempCorrectionC < correctionC) correctionC = prepared.tempCorrectionC;
  }
  const { thunder, gustMs, precipMmPerH, tempC, apparentC } = weather;
  return {
    thunder,
    gustMs,
    precipMmPerH,
    tempC: tempC + correctionC,
    apparentC: apparentC + correctionC,
  };
}

export function listFlagKinds({ spans }: PassagePlan): FlagKind[] {
  const coldestWeathers = spans.map(getColdestWeather);
  return FLAG_RULES.filter(({ isRaised }) => coldestWeathers.some(isRaised)).map(
    ({ kind }) => kind,
  );
}

export function locateFlags(conditions: SegmentConditions[]): SafetyFlag[] {
  return FLAG_RULES.flatMap(({ kind, isRaised }) => {
    const extent = findExtent(conditions, isRaised);
    if (!extent) return [];
    return [{ kind, ...extent, hasIceRisk: kind === 'freeze' && conditions.some(hasIceRisk) }];
  });
}
