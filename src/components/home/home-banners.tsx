import { PLATFORM_SOURCES } from '@/domain/connection/connection';

import { UnreadableSettingsBanner } from './unreadable-settings-banner';
import { ReconnectBanner } from '../connections/reconnect-banner';

/** Problems that the rider would not otherwise notice. */
export function HomeBanners() {
  return (
    <>
      <UnreadableSettingsBanner />
      {PLATFORM_SOURCES.map((source) => (
        <ReconnectBanner key={source} source={source} />
      ))}
    </>
  );
}
