import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import type { RouteChanges } from '@/domain/library/route';
import type { ReadyRouteInputs } from '@/hooks/routes/use-route-inputs';
import { useUpdateRoute } from '@/hooks/routes/use-update-route';
import { useUnits } from '@/hooks/units/use-units';
import { formatSpeedKmh } from '@/utils/units/format-measurement';

import { MatchingRideList } from './matching-ride-list';
import { Banner } from '../ui/banner';
import { Card } from '../ui/card';
import { RadioRow } from '../ui/radio-row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { showToast } from '../ui/toast';

function showSaveError() {
  showToast({ tone: 'danger', message: 'Couldn’t save the pacing. Try again.' });
}

export function ReplayPickerScreen({ routeInputs }: { routeInputs: ReadyRouteInputs }) {
  const { route, inputs } = routeInputs;
  const params = useLocalSearchParams<{ id: string; start?: string }>();
  const units = useUnits();
  const { mutate: updateRoute, isPending, isSuccess } = useUpdateRoute(route.id);
  const selectedRideId = inputs.replayPace ? route.pacingRideId : null;

  // Unlike `back`, this also reaches the verdict when a link opened the picker.
  const showVerdict = () => router.dismissTo({ pathname: '/route/[id]', params });

  function savePacing(changes: RouteChanges) {
    if (isPending || isSuccess) return;
    updateRoute(changes, { onSuccess: showVerdict, onError: showSaveError });
  }

  return (
    <Screen>
      <View className="gap-1">
        <Text variant="heading" numberOfLines={2}>
          {route.name}
        </Text>
        <Text color="muted">Your pace decides where you are when the weather turns.</Text>
      </View>
      <Card>
        <RadioRow
          isSelected={selectedRideId === null}
          onSelect={() => savePacing({ pacingRideId: null })}
        >
          <View className="gap-1 py-1.5">
            <Text variant="subheading">Physics</Text>
            <Text variant="small" color="muted">
              {`Worked out from your ${formatSpeedKmh(inputs.profile.flatSpeedKmh, units, 1)} on the flat, the hills and the forecast wind.`}
            </Text>
          </View>
        </RadioRow>
      </Card>
      <Section
        title="Replay a ride"
        footnote="A replay keeps the speed and stops of that ride, whatever the wind."
      >
        {route.isReversed && (
          <Banner
            icon="reverse"
            message="You have this loop reversed. Choosing a ride turns it back to its saved direction."
          />
        )}
        <MatchingRideList
          route={route}
          geometry={inputs.geometry}
          selectedRideId={selectedRideId}
          onSelect={(pacingRideId) => savePacing({ pacingRideId, isReversed: false })}
        />
      </Section>
    </Screen>
  );
}
