import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Route } from '@/domain/library/route';
import { MAX_ROUTE_NAME_LENGTH, routeNameSchema } from '@/domain/library/route-name';
import { useIsOnline } from '@/hooks/network/use-is-online';
import { useUpdateRoute } from '@/hooks/routes/use-update-route';

import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';

const resolver = zodResolver(z.object({ name: routeNameSchema }));

interface RenameRouteFormProps {
  route: Route;
  onSaved: () => void;
}

export function RenameRouteForm({ route, onSaved }: RenameRouteFormProps) {
  const isOnline = useIsOnline();
  const update = useUpdateRoute(route.id);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: route.name } });
  const { field, fieldState } = useController({ control, name: 'name' });
  const saveName = handleSubmit((changes) => {
    if (isOnline) update.mutate(changes, { onSuccess: onSaved });
  });

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label="Route name"
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void saveName()}
        error={fieldState.error && `Enter a name of 1 to ${MAX_ROUTE_NAME_LENGTH} characters.`}
      />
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
