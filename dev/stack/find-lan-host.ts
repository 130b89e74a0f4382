import { networkInterfaces } from 'node:os';

/** The address at which a phone reaches this machine. Expo's own variable overrides it. */
export function findLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? '127.0.0.1';
}
