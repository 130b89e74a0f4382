import { forecastResponseSchema, type Location } from '@ridevane/api-schema/forecast';

export function postForecastBody(
  serverUrl: string,
  body: string,
  headers?: Record<string, string>,
) {
  return fetch(`${serverUrl}/v1/forecast`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
}

export function postLocations(serverUrl: string, locations: Location[]) {
  return postForecastBody(serverUrl, JSON.stringify({ locations }));
}

/** Rejects unless the server answers with a valid forecast response. */
export async function fetchForecasts(serverUrl: string, locations: Location[]) {
  const response = await postLocations(serverUrl, locations);
  if (!response.ok) throw new Error(`Status ${response.status}: ${await response.text()}`);
  return forecastResponseSchema.parse(await response.json()).forecasts;
}
