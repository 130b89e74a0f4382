import { range } from 'es-toolkit';

import type { Storage } from '@/services/storage/storage';

import { generateGeometry } from '../fixtures/tracks';

const NAME_PREFIXES = ['River loop', 'Forest ride', 'Café spin', 'Dyke round', 'Heath circuit'];

/** Saves loops of 60 to 140 km from one front door, the same ones on every call. */
export async function saveGeneratedRoutes(storage: Storage, routeCount: number): Promise<void> {
  for (const index of range(routeCount)) {
    const variant = index % NAME_PREFIXES.length;
    const distanceM = 60_000 + variant * 20_000;
    await storage.routes.addRoute({
      name: [NAME_PREFIXES[variant], index + 1].join(' '),
      geometry: generateGeometry({ shape: 'loop', distanceM, ascentMPerKm: 8, seed: index + 1 }),
    });
  }
}
