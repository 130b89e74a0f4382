import type { Route } from '@/domain/library/route';

import { RenameRouteForm } from './rename-route-form';
import { Sheet } from '../ui/sheet';

export function RenameRouteSheet({ route, onClose }: { route: Route; onClose: () => void }) {
  return (
    <Sheet title="Rename route" onClose={onClose}>
      <RenameRouteForm route={route} onSaved={onClose} />
    </Sheet>
  );
}
