import { millisecondsInSecond } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

import { solveSpeedMs } from './pace-model';
import type { PassagePlan, PassageStop, SegmentPassage, WeatherSpan } from './passage-plan';
import type { PreparedRoute, PreparedSegment } from './prepared-route';
import { scheduleStop } from './schedule-stop';
import { readDaylight } from '../forecast/read-daylight';
import { readWeather, type Weather } from '../forecast/read-weather';
import { RADIANS_PER_DEGREE } from '../route/geodesy';

/** Roughly the part of a tailwind that becomes speed. It only gives the solver its first guess. */
const TAILWIND_GAIN = 0.6;

/** Times the first of `segments`, and each further one that the rider enters before `endAt`. */
function computePassages(
  segments: PreparedSegment[],
  { windMs, windFromDeg }: Weather,
  startAt: number,
  endAt: number,
) {
  const windNorthMs = -windMs * Math.cos(windFromDeg * RADIANS_PER_DEGREE);
  const windEastMs = -windMs * Math.sin(windFromDeg * RADIANS_PER_DEGREE);
  const passages: SegmentPassage[] = [];
  let time = startAt;
  for (const prepared of segments) {
    const tailwindMs = windNorthMs * prepared.headingNorth + windEastMs * prepared.headingEast;
    const initialSpeedMs = prepared.stillAirSpeedMs + TAILWIND_GAIN * tailwindMs;
    const durationS =
      prepared.replayDurationS ??
      prepared.segment.lengthM / solveSpeedMs(prepared.balance, tailwindMs, initialSpeedMs);
    passages.push({ prepared, arrivalAt: time, durationS, tailwindMs });
    time += durationS * millisecondsInSecond;
    if (time >= endAt) break;
  }
  return { passages, finishAt: time };
}

/**
 * The one forward pass: the wind at a segment's entry sets its speed, and so the next entry time.
 * Null unless the forecast covers every segment.
 */
export function computePassagePlan(route: PreparedRoute, startAt: number): PassagePlan | null {
  const { distanceM, timeZone } = route.geometry;
  const spans: WeatherSpan[] = [];
  const stops: PassageStop[] = [];
  let time = startAt;
  let daylight = { isDark: false, validUntil: startAt };

  for (const section of route.sections) {
    for (const preparedStop of section.stops) {
      const stop = scheduleStop(preparedStop, time, timeZone);
      stops.push(stop);
      time = stop.departureAt;
    }

    let remaining = section.segments;
    while (remaining[0]) {
      const weather = section.forecast && readWeather(section.forecast, time);
      if (!weather) return null;
      if (time >= daylight.validUntil) daylight = readDaylight(remaining[0].segment, time);

      const endAt = Math.min(weather.validUntil, daylight.validUntil);
      const { passages, finishAt } = computePassages(remaining, weather, time, endAt);
      const durationS = (finishAt - time) / millisecondsInSecond;
      spans.push({ weather, isDark: daylight.isDark, durationS, passages });
      remaining = remaining.slice(passages.length);
      time = finishAt;
    }
  }

  const movingTimeS = sumBy(spans, ({ durationS }) => durationS);
  return { startAt, finishAt: time, movingTimeS, distanceM, spans, stops };
}
