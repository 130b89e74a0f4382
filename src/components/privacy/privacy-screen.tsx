import { STRAVA_RETENTION_DAYS } from '@/domain/connection/sync-policy';
import { useUnits } from '@/hooks/units/use-units';
import { formatDistance } from '@/utils/units/format-measurement';

import { LegalLinks } from './legal-links';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

/** The forecast grid's 0.02°, rounded. */
const GRID_SPACING_M = 2000;

export function PrivacyScreen() {
  const gridSpacing = formatDistance(GRID_SPACING_M, useUnits());
  return (
    <Screen>
      <Text variant="title">{'No account.\nNo ads.\nNo trackers.'}</Text>
      <Section title="On your phone">
        <ListGroup>
          <ListRow
            icon="route"
            title="Routes, rides and profile"
            subtitle="They are stored here and not with us. An iPhone backup includes the tracks that you imported."
          />
          <ListRow
            icon="clock"
            title="Strava data"
            subtitle={`Shown only to you, and deleted after ${STRAVA_RETENTION_DAYS} days unless a sync fetches it again.`}
          />
          <ListRow icon="privacy" title="Your location" subtitle="Ridevane never asks for it." />
        </ListGroup>
      </Section>
      <Section
        title="What leaves it"
        footnote="Delete all data, in Settings, removes everything that Ridevane has stored."
      >
        <ListGroup>
          <ListRow
            icon="wind"
            title="For a forecast"
            subtitle={`Points along the route, rounded to about ${gridSpacing} and out of order, go through our server to Open-Meteo. We keep the weather, and nothing about who asked.`}
          />
          <ListRow
            icon="map"
            title="For a map"
            subtitle="Mapbox sees your IP address and the area on screen, and counts active users for its billing. Its telemetry is switched off."
          />
          <ListRow
            icon="link"
            title="To connect a platform"
            subtitle="Signing in passes through our server, which stores none of it. Routes and rides come straight from Strava or Ride with GPS."
          />
          <ListRow
            icon="subscription"
            title="To pay"
            subtitle="The app store handles it. We never see your card."
          />
        </ListGroup>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
