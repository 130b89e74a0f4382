import { useState } from 'react';

import type { Route } from '@/domain/library/route';
import { isTurnHalfway } from '@/domain/route-detail/is-turn-halfway';
import { usePlannedStopMutation } from '@/hooks/route-detail/use-planned-stop-mutation';
import { useUnits } from '@/hooks/units/use-units';
import {
  createStopDraft,
  DEFAULT_STOP_DRAFT,
  parseStopDraft,
  type StopDraft,
} from '@/utils/route-detail/stop-draft';
import { getDistanceScale } from '@/utils/units/unit-scales';

import { StopDepartureFields } from './stop-departure-fields';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { SegmentedControl } from '../ui/segmented-control';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';

interface StopSheetProps {
  route: Route;
  turnM: number;
  /** Null adds a stop. */
  stopId: string | null;
  onClose: () => void;
}

export function StopSheet({ route, turnM, stopId, onClose }: StopSheetProps) {
  const units = useUnits();
  const context = { routeDistanceM: route.distanceM, isReversed: route.isReversed, units };
  const [draft, setDraft] = useState(() => {
    const stop = route.plannedStops.find(({ id }) => id === stopId);
    return stop ? createStopDraft(stop, context) : DEFAULT_STOP_DRAFT;
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { saveStop, removeStop, isPending, isError } = usePlannedStopMutation(
    route,
    stopId,
    onClose,
  );

  const parsedStop = parseStopDraft(draft, context);
  const updateDraft = (changes: Partial<StopDraft>) => setDraft({ ...draft, ...changes });
  const submitDraft = () => {
    setIsSubmitted(true);
    if (parsedStop.value) saveStop(parsedStop.value);
  };
  return (
    <Sheet title={stopId === null ? 'Add a stop' : 'Edit stop'} onClose={onClose}>
      <SegmentedControl<StopDraft['locationKind']>
        label="Where"
        options={[
          { value: 'turn', label: isTurnHalfway(route, turnM) ? 'Halfway' : 'At the turn' },
          { value: 'distance', label: 'At a distance' },
        ]}
        value={draft.locationKind}
        onChange={(locationKind) => updateDraft({ locationKind })}
      />
      {draft.locationKind === 'distance' && (
        <TextField
          label="Distance from the start"
          unit={getDistanceScale(units).symbol}
          inputMode="decimal"
          returnKeyType="done"
          maxLength={8}
          value={draft.distanceText}
          error={isSubmitted ? (parsedStop.error ?? undefined) : undefined}
          onChangeText={(distanceText) => updateDraft({ distanceText })}
        />
      )}
      <StopDepartureFields draft={draft} onChange={updateDraft} />
      {isError && (
        <Banner
          tone="danger"
          message="Couldn’t save the change. Free up some space on your phone and try again."
        />
      )}
      <Button label="Save stop" isBusy={isPending} onPress={submitDraft} />
      {stopId !== null && (
        <Button variant="danger" label="Remove stop" isDisabled={isPending} onPress={removeStop} />
      )}
    </Sheet>
  );
}
