import { Circle, G, Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/scene-colors';
import type { WindClass } from '@/domain/forecast/wind';
import type { RideScene, SceneVertex } from '@/domain/ride-scene/build-ride-scene';

import { DirectionArrows } from './direction-arrows';
import { createFitTransform, formatPath, offsetPolyline } from './polyline';

const TRACK_FRAME = { x: 126, y: 18, width: 204, height: 148 };
const LINE_WIDTH = 7;
const LINE_OFFSET = 4;
/** The paper casing keeps blue and red legible on every sky. */
const CASING_WIDTH = LINE_WIDTH + 6;
const OUTLINE_WIDTH = CASING_WIDTH + 4;
const WIND_CLASSES: WindClass[] = ['neutral', 'tailwind', 'headwind'];

function formatEdges(vertices: SceneVertex[], wind: WindClass): string {
  return vertices
    .map((vertex, index) => {
      const previous = vertices[index - 1];
      return previous && vertex.wind === wind ? formatPath([previous, vertex]) : '';
    })
    .join('');
}

export function SceneTrack({ halves }: Pick<RideScene, 'halves'>) {
  const fitToFrame = createFitTransform(halves.flat(), TRACK_FRAME);
  const centerLines = halves.map((half) => half.map(fitToFrame));
  const lines = centerLines.map((half) => offsetPolyline(half, LINE_OFFSET));
  const path = formatPath(lines.flat());
  const [start] = centerLines.flat();
  return (
    <G fill="none">
      <Path d={path} strokeWidth={OUTLINE_WIDTH} transform="translate(2.5 2.5)" />
      <Path d={path} strokeWidth={OUTLINE_WIDTH} />
      <Path d={path} stroke={SCENE_COLORS.paper} strokeWidth={CASING_WIDTH} />
      {WIND_CLASSES.map((wind) => (
        <Path
          key={wind}
          d={lines.map((half) => formatEdges(half, wind)).join('')}
          stroke={SCENE_COLORS[wind]}
          strokeWidth={LINE_WIDTH}
        />
      ))}
      {lines.map((half, index) => (
        <DirectionArrows key={index} points={half} />
      ))}
      {start && (
        <>
          <Circle cx={start.x} cy={start.y} r={10} fill={SCENE_COLORS.yellow} />
          <Circle cx={start.x} cy={start.y} r={2.5} fill={SCENE_COLORS.ink} />
        </>
      )}
    </G>
  );
}
