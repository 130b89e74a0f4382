import { useState } from 'react';

import type { Route } from '@/domain/library/route';
import { useIsOnline } from '@/hooks/network/use-is-online';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';

import { useRenameSheetProps } from './rename-route-sheet';
import { Banner } from '../ui/banner';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

export interface RouteActionsTarget {
  route: Route;
  initialStep: 'menu' | 'rename';
}

interface RouteActionsSheetProps extends RouteActionsTarget {
  onDelete: (route: Route) => void;
  onClose: () => void;
}

/** Both steps share one sheet, because iOS cannot present a modal while another is closing. */
export function RouteActionsSheet({
  route,
  initialStep,
  onDelete,
  onClose,
}: RouteActionsSheetProps) {
  const isOnline = useIsOnline();
  const [step, setStep] = useState(initialStep);
  const renameSheetProps = useRenameSheetProps({ route, onClose });
  if (step === 'rename') return <Sheet {...renameSheetProps} />;

  const deleteRoute = () => {
    onClose();
    onDelete(route);
  };
  return (
    <Sheet title={route.name} onClose={onClose}>
      {!isOnline && (
        <Banner
          icon="offline"
          message="You can rename and delete routes when you’re back online."
        />
      )}
      <ListGroup>
        <ListRow
          icon="edit"
          title="Rename"
          isDisabled={!isOnline}
          onPress={() => setStep('rename')}
        />
        <ListRow
          icon="delete"
          title="Delete"
          subtitle={
            route.source === 'file' ? undefined : `It stays on ${PLATFORM_NAMES[route.source]}`
          }
          color="danger"
          trailing={false}
          isDisabled={!isOnline}
          onPress={deleteRoute}
        />
      </ListGroup>
    </Sheet>
  );
}
