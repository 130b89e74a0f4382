// Expo compiles only this file; tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ConfigContext } from 'expo/config';

import { parseEnvironment } from './src/services/app-config/environment-schema';

/**
 * The configuration itself is in app.json. Expo sets NODE_ENV to "production" whenever it bundles
 * a release, so invalid settings stop that build instead of crashing the app at launch.
 */
export default function validateConfig({ config }: ConfigContext) {
  if (process.env.NODE_ENV === 'production') parseEnvironment(process.env);
  return config;
}
