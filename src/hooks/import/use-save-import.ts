import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { type ImportRequest, saveImport } from './save-import';
import { useServices } from '../use-services';

/** Saves one draft. After the first request, another is accepted only if that one fails. */
export function useSaveImport({ onSuccess }: { onSuccess: () => void }) {
  const { storage } = useServices();
  const isSubmittedRef = useRef(false);
  const { mutate, data, status } = useMutation({
    mutationFn: (request: ImportRequest) => saveImport(storage, request),
    onSuccess,
    onError: () => {
      isSubmittedRef.current = false;
    },
    gcTime: 0,
  });

  function submitRequest(request: ImportRequest) {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    mutate(request);
  }

  return { submitRequest, savedRoute: data, status };
}
