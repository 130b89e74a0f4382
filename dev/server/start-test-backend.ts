import type { Location } from '@ridevane/api-schema/forecast';
import { range, round } from 'es-toolkit';
import { onTestFinished } from 'vitest';

import { type BackendOptions, startBackend } from './start-backend';
import { createFakeClock } from '../fakes/fake-clock';

export const TEST_START_AT = Date.UTC(2026, 4, 16, 9, 20);
export const UTRECHT: Location = { lat: 52.1, lon: 5.2 };

/** Locations northwards from Utrecht, by default in adjacent forecast cells. */
export function generateLocations(count: number, stepDeg = 0.02): Location[] {
  return range(count).map((index) => ({
    ...UTRECHT,
    lat: round(UTRECHT.lat + index * stepDeg, 2),
  }));
}

/** A backend with a fake clock and a captured log, which closes when the current test finishes. */
export async function startTestBackend(options: BackendOptions = {}) {
  const clock = createFakeClock(TEST_START_AT);
  const logLines: string[] = [];
  const logDestination = { write: (line: string) => logLines.push(line) };
  const backend = await startBackend({ clock, logDestination, ...options });
  onTestFinished(backend.close);
  return { ...backend, clock, logLines };
}
