import truncate from 'es-toolkit/compat/truncate';
import { useRef } from 'react';

import type { Route } from '@/domain/library/route';
import { useDeleteRoute } from '@/hooks/routes/use-delete-route';

import { showToast, TOAST_DURATION_MILLISECONDS } from '../ui/toast';

/** Undo can still be pressed while its toast slides out. */
const UNDO_PERIOD_MILLISECONDS = TOAST_DURATION_MILLISECONDS + 1000;
const MAX_TOAST_NAME_LENGTH = 36;

export function useDeleteWithUndo() {
  const { mutateAsync: deleteRoute } = useDeleteRoute();
  // A second deletion from a double tap would survive the undo of the first.
  const pendingIdsRef = useRef(new Set<string>());

  return ({ id: routeId, name }: Route) => {
    if (pendingIdsRef.current.has(routeId)) return;
    pendingIdsRef.current.add(routeId);
    const shortName = truncate(name, { length: MAX_TOAST_NAME_LENGTH, omission: '…' });
    const undo = new AbortController();
    showToast({
      icon: 'delete',
      message: `Deleted “${shortName}”`,
      action: { label: 'Undo', onPress: () => undo.abort() },
    });
    deleteRoute({
      routeId,
      undoSignal: undo.signal,
      undoPeriodMilliseconds: UNDO_PERIOD_MILLISECONDS,
    })
      .catch(() =>
        showToast({ tone: 'danger', message: `Couldn’t delete “${shortName}”. Try again.` }),
      )
      .finally(() => pendingIdsRef.current.delete(routeId));
  };
}
