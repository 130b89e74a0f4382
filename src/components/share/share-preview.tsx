import { useState } from 'react';
import { View } from 'react-native';

import type { Route } from '@/domain/library/route';
import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';
import { useShareView } from '@/hooks/sharing/use-share-view';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';

import { Poster } from './poster';
import { PosterMap } from './poster-map';
import { PosterWindStrip } from './poster-wind-strip';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { ThemeScope } from '../ui/theme-scope';

export function SharePreview({ route, detail }: { route: Route; detail: RouteDetail }) {
  const { viewRef, shareView, isPending, isError } = useShareView();
  const [isMapReady, setIsMapReady] = useState(false);
  // The platforms allow a route to be shown to its owner only.
  const platformName = route.source === 'file' ? null : PLATFORM_NAMES[route.source];
  const showsRoute = platformName === null;
  return (
    <View className="gap-3">
      <Card>
        <View ref={viewRef} collapsable={false}>
          <ThemeScope scheme="light" className="bg-card">
            <Poster title={showsRoute ? route.name : 'Ride forecast'} detail={detail}>
              {showsRoute ? (
                <PosterMap detail={detail} onReady={() => setIsMapReady(true)} />
              ) : (
                <PosterWindStrip detail={detail} />
              )}
            </Poster>
          </ThemeScope>
        </View>
      </Card>
      {isError && <Banner tone="danger" message="Couldn’t share the image. Try again." />}
      <Button
        icon="share"
        label="Share image"
        isBusy={isPending || (showsRoute && !isMapReady)}
        onPress={shareView}
      />
      {!showsRoute && (
        <Text variant="small" color="muted" className="text-center">
          Routes from {platformName} are shown only to you, so the image leaves out the map and the
          name.
        </Text>
      )}
    </View>
  );
}
