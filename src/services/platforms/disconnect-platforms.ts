import type { PlatformServices } from './platform-services';

export async function disconnectPlatforms(connections: PlatformServices['connections']) {
  await Promise.all(Object.values(connections).map((connection) => connection.disconnect()));
}
