import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { SCENE_COLORS, SKY_COLORS } from '@/constants/scene-colors';
import type { RideScene } from '@/domain/ride-scene/build-ride-scene';

import { SceneCyclist } from './scene-cyclist';
import { SceneLandscape } from './scene-landscape';
import { SCENE_HEIGHT, SCENE_WIDTH } from './scene-layout';
import { SceneSky } from './scene-sky';
import { SceneTrack } from './scene-track';
import { SceneWind } from './scene-wind';

/** A poster of one ride: its track in wind colours, over its elevation and under its weather. */
export function RideHero({ scene }: { scene: RideScene }) {
  const skyColors = SKY_COLORS[scene.sky];
  return (
    <View
      accessible
      role="img"
      aria-label="Drawing of the route, blue in a tailwind and red in a headwind"
      style={{ aspectRatio: SCENE_WIDTH / SCENE_HEIGHT, backgroundColor: skyColors.sky }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <G stroke={SCENE_COLORS.ink} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <SceneWind {...scene.wind} />
          <SceneSky sky={scene.sky} isNight={scene.isNight} />
          <SceneLandscape elevationsM={scene.elevationsM} colors={skyColors} />
          <SceneCyclist sky={scene.sky} isNight={scene.isNight} />
          <SceneTrack halves={scene.halves} />
        </G>
      </Svg>
    </View>
  );
}
