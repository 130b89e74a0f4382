import { useMutation, type UseMutationOptions, useQueryClient } from '@tanstack/react-query';

/** A mutation whose `mutate` does nothing while another with the same `mutationKey` is pending. */
export function useExclusiveMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables> & { mutationKey: string[] },
) {
  const queryClient = useQueryClient();
  const mutation = useMutation(options);

  return {
    ...mutation,
    mutate: (variables: Variables) => {
      // `isPending` changes a render later, which is too late for a double tap.
      if (queryClient.isMutating({ mutationKey: options.mutationKey }) > 0) return;
      mutation.mutate(variables);
    },
  };
}
