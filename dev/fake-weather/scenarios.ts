import { millisecondsInHour } from 'date-fns/constants';

import { getChangeableWeather } from './changeable-weather';
import type { GetWeather, Weather } from './weather';

const DRY = { precipMm: 0, precipProb: 0, hasThunder: false };

/** A scenario changes some values of the changeable weather, so it still varies by place and hour. */
function deriveScenario(getOverrides: (weather: Weather) => Partial<Weather>): GetWeather {
  return (location, time) => {
    const weather = getChangeableWeather(location, time);
    return { ...weather, ...getOverrides(weather) };
  };
}

const getAfternoonThunder: GetWeather = (location, time) => {
  const weather = getChangeableWeather(location, time);
  const solarHour = (time / millisecondsInHour + location.lon / 15) % 24;
  const isAfternoon = solarHour >= 12 && solarHour < 19;
  return isAfternoon ? { ...weather, precipMm: 2.5, precipProb: 80, hasThunder: true } : weather;
};

export const WEATHER_SCENARIOS = {
  changeable: getChangeableWeather,
  calm: deriveScenario(({ windMs, gustMs, seaLevelTempC }) => ({
    ...DRY,
    windMs: windMs / 10,
    gustMs: gustMs / 10,
    seaLevelTempC: 14 + seaLevelTempC / 4,
    windDeviationMs: 0.05,
  })),
  'south-wind': deriveScenario(({ windMs }) => ({
    ...DRY,
    windMs: 6 + windMs / 5,
    gustMs: 9 + windMs / 5,
    windFromDeg: 180,
  })),
  'heavy-rain': deriveScenario(({ precipMm }) => ({ precipMm: 8 + precipMm, precipProb: 100 })),
  gusts: deriveScenario(({ windMs, gustMs }) => ({
    windMs: 7 + windMs / 2,
    gustMs: 15 + gustMs / 3,
  })),
  frost: deriveScenario(({ seaLevelTempC }) => ({ seaLevelTempC: seaLevelTempC / 5 - 6 })),
  thunder: getAfternoonThunder,
  'models-disagree': deriveScenario(({ windMs, gustMs }) => ({
    windMs: 3 + windMs / 2,
    gustMs: 4.5 + gustMs / 2,
    windDeviationMs: 1.6,
    tempDeviationC: 2,
  })),
} satisfies Record<string, GetWeather>;

/** In an outage, every call fails. */
export type ScenarioName = keyof typeof WEATHER_SCENARIOS | 'outage';

export const SCENARIO_NAMES = [...Object.keys(WEATHER_SCENARIOS), 'outage'] as ScenarioName[];
