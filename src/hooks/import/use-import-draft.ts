import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { RouteImportError } from '@/domain/route/route-import-error';
import type { ReceivedFile } from '@/services/route-file-source/route-file-source';

import { createImportDraft } from './import-draft';
import { useIncomingFile } from './use-incoming-file';
import { useServices } from '../use-services';

const getErrorCode = (error: Error) =>
  error instanceof RouteImportError ? error.code : 'unreadable-file';

/** The draft of the latest file that the rider picked or that another app sent. */
export function useImportDraft() {
  const { storage, routeFileSource } = useServices();
  const incomingFile = useIncomingFile();
  const isFocused = useIsFocused();
  const abortControllerRef = useRef<AbortController>(null);

  const { mutate: readFile, ...readMutation } = useMutation({
    mutationFn: (file: ReceivedFile) => {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      return createImportDraft(storage, file, abortControllerRef.current.signal);
    },
    // The mutation holds the file's bytes.
    gcTime: 0,
  });
  const pickMutation = useMutation({
    mutationFn: async () => {
      const file = await routeFileSource.pickFile();
      if (file) readFile(file);
    },
  });

  useEffect(() => {
    if (!incomingFile || !isFocused) return;
    routeFileSource.clearIncomingFile();
    readFile(incomingFile);
  }, [incomingFile, isFocused, readFile, routeFileSource]);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    draft: readMutation.data,
    /** Changes with each file. */
    draftKey: readMutation.submittedAt,
    errorCode: readMutation.error && getErrorCode(readMutation.error),
    isReading: readMutation.isPending,
    isPicking: pickMutation.isPending,
    pickFile: () => pickMutation.mutate(),
  };
}
