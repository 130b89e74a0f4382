import type { Route } from '@/domain/library/route';
import { useIsOnline } from '@/hooks/network/use-is-online';
import { useUpdateRoute } from '@/hooks/routes/use-update-route';

import { useRouteNameForm } from './use-route-name-form';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';

export function RenameRouteForm({ route, onSaved }: { route: Route; onSaved: () => void }) {
  const isOnline = useIsOnline();
  const update = useUpdateRoute(route.id);
  const { fieldProps, handleSubmit } = useRouteNameForm(route.name);
  const saveName = handleSubmit((changes) => {
    if (isOnline) update.mutate(changes, { onSuccess: onSaved });
  });

  return (
    <>
      <TextField {...fieldProps} autoFocus onSubmitEditing={() => void saveName()} />
      {!isOnline && <Banner icon="offline" message="You can rename it when you’re back online." />}
      {update.isError && (
        <Banner
          tone="danger"
          message="The name couldn’t be saved. Free up some space and try again."
        />
      )}
      <Button
        label="Save"
        isDisabled={!isOnline}
        isBusy={update.isPending}
        onPress={() => void saveName()}
      />
    </>
  );
}
