import { Redirect } from 'expo-router';
import { useState } from 'react';

import type { ImportDraft } from '@/hooks/import/import-draft';
import { useSaveImport } from '@/hooks/import/use-save-import';

import { MatchingRouteOffer } from './matching-route-offer';
import { NewRouteForm } from './new-route-form';
import { SavedRideCard } from './saved-ride-card';
import { Button } from '../ui/button';
import { playSuccessHaptic } from '../ui/haptics';

interface ImportReviewProps {
  draft: ImportDraft;
  onPickFile: () => void;
}

export function ImportReview({ draft, onPickFile }: ImportReviewProps) {
  const { recording, matchingRoute } = draft;
  const [offeredRoute, setOfferedRoute] = useState(matchingRoute);
  const { submitRequest, savedRoute, status } = useSaveImport({ onSuccess: playSuccessHaptic });

  if (savedRoute && recording)
    return <SavedRideCard route={savedRoute} isNewRoute={!offeredRoute} />;
  if (savedRoute) return <Redirect href={`/route/${savedRoute.id}`} />;
  if (offeredRoute) {
    const request = { name: offeredRoute.name, recording, target: { route: offeredRoute } };
    return (
      <MatchingRouteOffer
        draft={draft}
        routeName={offeredRoute.name}
        saveStatus={status}
        onAccept={() => submitRequest(request)}
        onDecline={() => setOfferedRoute(null)}
      />
    );
  }
  return (
    <>
      <NewRouteForm
        draft={draft}
        saveStatus={status}
        onSave={(name, geometry) => submitRequest({ name, recording, target: { geometry } })}
      />
      <Button
        variant="plain"
        label="Choose another file"
        isDisabled={status === 'pending'}
        onPress={onPickFile}
        className="-mt-3"
      />
    </>
  );
}
