import Constants from 'expo-constants';
import { router } from 'expo-router';

import { DeleteAllDataRow } from './delete-all-data-row';
import { RiderSection } from './rider-section';
import { SubscriptionSection } from './subscription-section';
import { UnitsPicker } from './units-picker';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function SettingsScreen() {
  return (
    <Screen>
      <RiderSection />
      <Section title="Units">
        <UnitsPicker />
      </Section>
      <SubscriptionSection />
      <Section title="Data">
        <ListGroup>
          <ListRow icon="privacy" title="Privacy" onPress={() => router.navigate('/privacy')} />
          <ListRow
            icon="info"
            title="Data attribution"
            onPress={() => router.navigate('/attribution')}
          />
          <DeleteAllDataRow />
        </ListGroup>
      </Section>
      <Text variant="small" color="muted" className="text-center">
        Ridevane {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
