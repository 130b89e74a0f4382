import type { QueryStatus } from '@tanstack/react-query';

import { AddRouteCard } from './add-route-card';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { LoadingState } from '../ui/loading-state';

interface EmptyRouteListProps {
  status: QueryStatus;
  onRetry: () => void;
}

/** Stands in for a route list that is loading, has failed to load or has no routes. */
export function EmptyRouteList({ status, onRetry }: EmptyRouteListProps) {
  if (status === 'pending') return <LoadingState label="Loading your routes…" />;
  if (status === 'success') return <AddRouteCard />;
  return (
    <EmptyState
      icon="warning"
      title="Couldn’t load your routes"
      message="They’re still on this phone."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
