import { StatusBar } from 'expo-status-bar';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { WindMap } from '@/domain/wind-map/wind-map';
import { useServices } from '@/hooks/use-services';

import { MapLegend } from './map-legend';
import { IconButton } from '../ui/icon-button';
import { ThemeScope } from '../ui/theme-scope';

/** The map with pan and zoom, which on the page would compete with scrolling. */
export function FullScreenMap({ windMap, onClose }: { windMap: WindMap; onClose: () => void }) {
  const { RouteMap } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <ThemeScope className="flex-1 bg-card">
        <StatusBar />
        <RouteMap isInteractive windMap={windMap} />
        <View className="absolute right-4" style={{ top: insets.top + 12 }}>
          <IconButton isOutlined icon="close" label="Close map" onPress={onClose} />
        </View>
        <View className="border-t-keyline border-outline" style={{ paddingBottom: insets.bottom }}>
          <MapLegend windMap={windMap} />
        </View>
      </ThemeScope>
    </Modal>
  );
}
