import { type ComponentProps, useState } from 'react';

import type { Route } from '@/domain/library/route';
import { useIsOnline } from '@/hooks/network/use-is-online';
import { useUpdateRoute } from '@/hooks/routes/use-update-route';

import { useRouteNameForm } from './use-route-name-form';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';

interface RenameRouteSheetProps {
  route: Route;
  onClose: () => void;
}

/** Lets a sheet that is already open become the rename sheet. */
export function useRenameSheetProps({
  route,
  onClose,
}: RenameRouteSheetProps): ComponentProps<typeof Sheet> {
  const isOnline = useIsOnline();
  const update = useUpdateRoute(route.id);
  const { fieldProps, handleSubmit, isDirty } = useRouteNameForm(route.name);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const saveName = handleSubmit((changes) => {
    if (isOnline) update.mutate(changes, { onSuccess: onClose });
  });

  return {
    title: 'Rename route',
    onClose: isDirty ? () => setIsConfirmingDiscard(true) : onClose,
    children: (
      <>
        <TextField {...fieldProps} autoFocus onSubmitEditing={() => void saveName()} />
        {!isOnline && (
          <Banner icon="offline" message="You can rename it when you’re back online." />
        )}
        {update.isError && (
          <Banner
            tone="danger"
            message="Couldn’t save the name. Free up some space and try again."
          />
        )}
        {isConfirmingDiscard && (
          <Banner
            tone="warning"
            message="Close without saving the new name?"
            action={{ label: 'Discard', onPress: onClose }}
          />
        )}
        <Button
          label="Save"
          isDisabled={!isOnline}
          isBusy={update.isPending}
          onPress={() => void saveName()}
        />
      </>
    ),
  };
}

export function RenameRouteSheet(props: RenameRouteSheetProps) {
  return <Sheet {...useRenameSheetProps(props)} />;
}
