import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import type { Route } from '@/domain/library/route';
import { useNow } from '@/hooks/use-now';
import { formatCount } from '@/utils/format-count';

import { EditableRouteRow } from './editable-route-row';
import { RouteActionsSheet, type RouteActionsTarget } from './route-actions-sheet';
import { RouteListControls } from './route-list-controls';
import { clearExpiredStart, DEFAULT_CRITERIA } from './route-list-criteria';
import { UnreadableRecordsBanner } from './unreadable-records-banner';
import { useDeleteWithUndo } from './use-delete-with-undo';
import { useRouteListItems } from './use-route-list-items';
import { WeatherAttribution } from '../attribution/weather-attribution';
import { ForecastAgeBanner } from '../forecast/forecast-age-banner';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Text } from '../ui/text';

function describeCount(shownCount: number, totalCount: number) {
  const total = formatCount(totalCount, 'route');
  return shownCount === totalCount ? total : `${shownCount} of ${total}`;
}

function describeRanking(rankedCount: number | null, shownCount: number) {
  return rankedCount === null
    ? 'Ranking…'
    : `${describeCount(rankedCount, shownCount)} ranked, best first`;
}

export function RouteList({ routes }: { routes: Route[] }) {
  const [selectedCriteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const criteria = clearExpiredStart(selectedCriteria, useNow());
  const [actionsTarget, setActionsTarget] = useState<RouteActionsTarget | null>(null);
  const { items, rankedCount, refresh, fetchedAt } = useRouteListItems(routes, criteria);
  const deleteRoute = useDeleteWithUndo();
  const { startAt } = criteria;

  const header = (
    <View className="gap-3 pb-3">
      <RouteListControls criteria={criteria} onChange={setCriteria} />
      <UnreadableRecordsBanner />
      {items.length > 0 && <ForecastAgeBanner fetchedAt={fetchedAt} refresh={refresh} />}
      <Text variant="label" color="muted" aria-live="polite" className="pt-1">
        {startAt === null
          ? describeCount(items.length, routes.length)
          : describeRanking(rankedCount, items.length)}
      </Text>
    </View>
  );
  const noMatches = (
    <EmptyState icon="search" title="No routes match" message="Try another name or a wider filter.">
      <Button
        variant="secondary"
        label="Show all routes"
        onPress={() => setCriteria({ ...DEFAULT_CRITERIA, startAt })}
      />
    </EmptyState>
  );

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ route }) => route.id}
        renderItem={({ item }) => (
          <EditableRouteRow {...item} onShowActions={setActionsTarget} onDelete={deleteRoute} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={noMatches}
        ListFooterComponent={items.length > 0 ? WeatherAttribution : null}
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 12 }}
        contentInsetAdjustmentBehavior="automatic"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {actionsTarget && (
        <RouteActionsSheet
          {...actionsTarget}
          onDelete={deleteRoute}
          onClose={() => setActionsTarget(null)}
        />
      )}
    </>
  );
}
