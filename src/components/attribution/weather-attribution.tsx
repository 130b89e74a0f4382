import { TextLink } from '../ui/text-link';

export const WEATHER_CREDIT = {
  label: 'Weather data by Open-Meteo.com',
  url: 'https://open-meteo.com/',
};

/** The data's licence requires this link wherever weather is shown. */
export function WeatherAttribution() {
  return <TextLink {...WEATHER_CREDIT} />;
}
