import type { MutationStatus } from '@tanstack/react-query';
import { attempt } from 'es-toolkit';
import { useState } from 'react';

import { appendReturnLeg } from '@/domain/route/route-direction';
import type { RouteGeometry } from '@/domain/route/route-geometry';
import type { ImportDraft } from '@/hooks/import/import-draft';
import { useUnits } from '@/hooks/units/use-units';
import { describeImportError } from '@/utils/import/describe-import-error';
import { ROUTE_SHAPE_LABELS } from '@/utils/import/route-shape-labels';
import { suggestRouteName } from '@/utils/import/suggest-route-name';

import { IncompleteFileBanner } from './incomplete-file-banner';
import { RoutePreviewCard } from './route-preview-card';
import { SaveButton } from './save-button';
import { DiscardChangesPrompt } from '../navigation/discard-changes-prompt';
import { useRouteNameForm } from '../routes/use-route-name-form';
import { Banner } from '../ui/banner';
import { SegmentedControl } from '../ui/segmented-control';
import { TextField } from '../ui/text-field';

const RETURN_OPTIONS = [
  { value: false, label: ROUTE_SHAPE_LABELS.oneway },
  { value: true, label: ROUTE_SHAPE_LABELS.outback },
];

interface NewRouteFormProps {
  draft: ImportDraft;
  saveStatus: MutationStatus;
  onSave: (name: string, geometry: RouteGeometry) => void;
}

export function NewRouteForm({ draft, saveStatus, onSave }: NewRouteFormProps) {
  const tooLongError = describeImportError('route-too-long', useUnits());
  const [hasReturnLeg, setHasReturnLeg] = useState(false);
  const { fieldProps, handleSubmit, isDirty } = useRouteNameForm(suggestRouteName(draft));
  // Null when the return leg takes the route past the distance limit.
  const [, geometry] = attempt(() =>
    hasReturnLeg ? appendReturnLeg(draft.geometry) : draft.geometry,
  );
  const saveRoute = handleSubmit(({ name }) => {
    if (geometry) onSave(name, geometry);
  });

  return (
    <>
      <RoutePreviewCard geometry={geometry ?? draft.geometry} recording={draft.recording} />
      {draft.isIncomplete && <IncompleteFileBanner />}
      <TextField {...fieldProps} />
      {draft.geometry.loop === 'oneway' && (
        <SegmentedControl
          label="Ride it"
          options={RETURN_OPTIONS}
          value={hasReturnLeg}
          onChange={setHasReturnLeg}
        />
      )}
      {!geometry && (
        <Banner tone="danger" title={tooLongError.title} message={tooLongError.detail} />
      )}
      <SaveButton
        label={draft.recording ? 'Save route and ride' : 'Save route'}
        status={saveStatus}
        isDisabled={!geometry}
        onPress={() => void saveRoute()}
      />
      <DiscardChangesPrompt hasUnsavedChanges={isDirty && saveStatus !== 'pending'} />
    </>
  );
}
