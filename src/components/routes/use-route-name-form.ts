import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { MAX_ROUTE_NAME_LENGTH, routeNameSchema } from '@/domain/library/route-name';

const resolver = zodResolver(z.object({ name: routeNameSchema }));

/** A form with one field. Spread `fieldProps` on a `TextField`. */
export function useRouteNameForm(initialName: string) {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: initialName } });
  const { field, fieldState } = useController({ control, name: 'name' });
  return {
    handleSubmit,
    isDirty: fieldState.isDirty,
    fieldProps: {
      label: 'Route name',
      returnKeyType: 'done' as const,
      selectTextOnFocus: true,
      value: field.value,
      onChangeText: field.onChange,
      error: fieldState.error && `Enter a name of 1 to ${MAX_ROUTE_NAME_LENGTH} characters.`,
    },
  };
}
