import type { MutationStatus } from '@tanstack/react-query';
import { View } from 'react-native';

import type { ImportDraft } from '@/hooks/import/import-draft';

import { IncompleteFileBanner } from './incomplete-file-banner';
import { RoutePreviewCard } from './route-preview-card';
import { SaveButton } from './save-button';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

interface MatchingRouteOfferProps {
  draft: ImportDraft;
  routeName: string;
  saveStatus: MutationStatus;
  onAccept: () => void;
  onDecline: () => void;
}

export function MatchingRouteOffer({
  draft,
  routeName,
  saveStatus,
  onAccept,
  onDecline,
}: MatchingRouteOfferProps) {
  return (
    <>
      <RoutePreviewCard geometry={draft.geometry} recording={draft.recording} />
      {draft.isIncomplete && <IncompleteFileBanner />}
      <View className="gap-1.5">
        <Text variant="heading" role="heading">
          You already have this route
        </Text>
        <Text color="muted">
          This ride follows <Text variant="bodyStrong">{routeName}</Text>. Add it there to replay
          your pace and stops in any forecast.
        </Text>
      </View>
      <View className="gap-3">
        <SaveButton label="Add only the ride" status={saveStatus} onPress={onAccept} />
        <Button
          variant="secondary"
          label="Save as a new route"
          isDisabled={saveStatus === 'pending'}
          onPress={onDecline}
        />
      </View>
    </>
  );
}
