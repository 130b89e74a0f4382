import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';
import { useServices } from '@/hooks/use-services';

import { RideHero } from '../route-art/ride-hero';
import { Text } from '../ui/text';

interface PosterMapProps {
  detail: RouteDetail;
  /** Called once the poster can be captured. */
  onReady: () => void;
}

/**
 * A live map does not capture reliably, so its snapshot replaces it. Without tiles there is no
 * snapshot, and the drawing of the route does.
 */
export function PosterMap({ detail, onReady }: PosterMapProps) {
  const { RouteMap } = useServices();
  const [snapshot, setSnapshot] = useState<{ uri: string | null } | null>(null);
  const handleSnapshot = (uri: string | null) => {
    setSnapshot({ uri });
    if (uri === null) onReady();
  };

  if (snapshot?.uri === null) return <RideHero scene={detail.scene} />;
  return (
    <>
      <View className="h-[220px] border-t-keyline border-outline bg-inset">
        {snapshot ? (
          <Image
            alt="Map of the route in its wind colours"
            source={{ uri: snapshot.uri }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
            onLoad={onReady}
            onError={() => handleSnapshot(null)}
          />
        ) : (
          <RouteMap windMap={detail.windMap} onSnapshot={handleSnapshot} />
        )}
      </View>
      <Text variant="caption" color="muted" className="bg-card px-4 py-0.5 text-right">
        © Mapbox © OpenStreetMap
      </Text>
    </>
  );
}
