import { useRef } from 'react';
import type { View } from 'react-native';

import { useExclusiveMutation } from '../query/use-exclusive-mutation';
import { useServices } from '../use-services';

/** Shares an image of the view that holds `viewRef`. */
export function useShareView() {
  const { imageSharer } = useServices();
  const viewRef = useRef<View>(null);
  const { mutate, isPending, isError } = useExclusiveMutation({
    mutationKey: ['share-view'],
    mutationFn: () => imageSharer.shareView(viewRef),
  });
  return { viewRef, shareView: mutate, isPending, isError };
}
