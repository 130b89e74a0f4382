import type { RouteGeometry } from '@/domain/route/route-geometry';

import { launchApp } from './launch-app';
import type { TestPhone } from './test-phone';

/** Saves a route and launches the app at its URL, followed by `urlSuffix`. */
export async function launchAtRoute(phone: TestPhone, geometry: RouteGeometry, urlSuffix = '') {
  const route = await phone.storage.routes.addRoute({ name: 'Test route', geometry });
  return { route, app: launchApp(phone, `/route/${route.id}${urlSuffix}`) };
}
