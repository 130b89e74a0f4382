import { PLATFORM_SOURCES } from '@/domain/connection/connection';

import { ReconnectBanner } from '../connections/reconnect-banner';

export function ReconnectBanners() {
  return PLATFORM_SOURCES.map((source) => <ReconnectBanner key={source} source={source} />);
}
