import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { View } from 'react-native';

import { useServices } from '../use-services';

const mutationKey = ['share-view'];

/** Shares an image of the view that holds `viewRef`. */
export function useShareView() {
  const { imageSharer } = useServices();
  const queryClient = useQueryClient();
  const viewRef = useRef<View>(null);
  const { mutate, isPending, isError } = useMutation({
    mutationKey,
    mutationFn: () => imageSharer.shareView(viewRef),
  });
  const shareView = () => {
    // `isPending` follows a render later, which is too late for a double tap.
    if (queryClient.isMutating({ mutationKey }) === 0) mutate();
  };
  return { viewRef, shareView, isPending, isError };
}
