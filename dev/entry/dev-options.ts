import { pickBy } from 'es-toolkit';
import { z } from 'zod';

import { ENTITLEMENT_STATES } from '@/domain/entitlement/entitlement';

const devOptionsSchema = z.object({
  serverPort: z.coerce.number().default(8787),
  /** A value that the app has not seen before makes it start as a fresh install. */
  installId: z.string().default(''),
  entitlement: z.enum(ENTITLEMENT_STATES).default('trial'),
  /** Stops the app's clock at these epoch milliseconds. */
  now: z.number().optional(),
  /** Replaces the sample routes with this many generated ones. */
  generatedRouteCount: z.number().optional(),
  /** Without a real token the tiles fail, and the track is drawn on a blank map. */
  mapboxToken: z.string().default('pk.development'),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

declare global {
  /** Browser automation sets this before the bundle loads. */
  var devOptionOverrides: Partial<DevOptions> | undefined;
}

export function readDevOptions(): DevOptions {
  const environmentOptions: Record<string, unknown> = {
    serverPort: process.env.EXPO_PUBLIC_DEV_SERVER_PORT,
    installId: process.env.EXPO_PUBLIC_DEV_INSTALL_ID,
    entitlement: process.env.EXPO_PUBLIC_DEV_ENTITLEMENT,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  };
  return devOptionsSchema.parse({
    ...pickBy(environmentOptions, Boolean),
    ...globalThis.devOptionOverrides,
  });
}
