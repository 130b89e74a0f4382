import { useEffect, useRef } from 'react';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Route } from '@/domain/library/route';
import { useIsOnline } from '@/hooks/network/use-is-online';

import type { RouteActionsTarget } from './route-actions-sheet';
import type { RouteListItem } from './use-route-list-items';
import { RouteRow } from '../route-row/route-row';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

interface EditableRouteRowProps extends RouteListItem {
  onShowActions: (target: RouteActionsTarget) => void;
  onDelete: (route: Route) => void;
}

/** Screen readers skip it, because the row has an accessibility action for the same. */
function SwipeDeleteButton({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      className="ml-3 min-w-24 items-center justify-center gap-1 rounded-card bg-danger px-3 active:opacity-60"
    >
      <Icon name="delete" size={24} color="ground" />
      <Text variant="smallStrong" color="ground">
        Delete
      </Text>
    </Pressable>
  );
}

export function EditableRouteRow({
  route,
  summary,
  onShowActions,
  onDelete,
}: EditableRouteRowProps) {
  const isOnline = useIsOnline();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // FlashList reuses a row for another route, which must not inherit an open swipe.
  useEffect(() => swipeableRef.current?.reset(), [route.id, isOnline]);

  const showMenu = () => onShowActions({ route, initialStep: 'menu' });
  const runAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    if (nativeEvent.actionName === 'rename') onShowActions({ route, initialStep: 'rename' });
    if (nativeEvent.actionName === 'delete') onDelete(route);
  };
  return (
    <View className="pb-3">
      <Swipeable
        ref={swipeableRef}
        enabled={isOnline}
        overshootRight={false}
        containerStyle={{ overflow: 'visible' }}
        renderRightActions={() => <SwipeDeleteButton onPress={() => onDelete(route)} />}
      >
        <RouteRow
          route={route}
          summary={summary}
          accessibilityActions={isOnline ? ACCESSIBILITY_ACTIONS : []}
          onAccessibilityAction={runAccessibilityAction}
          onLongPress={showMenu}
          trailing={
            <IconButton icon="more" label={`Options for ${route.name}`} onPress={showMenu} />
          }
        />
      </Swipeable>
    </View>
  );
}
