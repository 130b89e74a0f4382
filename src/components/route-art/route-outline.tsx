import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { projectToPlane } from '@/domain/route/projection';
import type { Position } from '@/domain/route/route-geometry';

import { createFitTransform, formatPath } from './polyline';
import { useTheme } from '../ui/use-theme';

interface RouteOutlineProps {
  positions: readonly Position[];
  width: number;
  height?: number;
  strokeWidth?: number;
}

/** The shape of a route, north up, with a dot at its start. Screen readers skip it. */
export function RouteOutline({
  positions,
  width,
  height = width,
  strokeWidth = 2,
}: RouteOutlineProps) {
  const { colors } = useTheme();
  const padding = strokeWidth * 2.5;
  const frame = {
    x: padding,
    y: padding,
    width: width - 2 * padding,
    height: height - 2 * padding,
  };
  const planePoints = positions.map((position) =>
    projectToPlane(position, positions[0] ?? position),
  );
  const points = planePoints.map(createFitTransform(planePoints, frame));
  const [start] = points;
  return (
    <View aria-hidden style={{ width, height }}>
      {start && (
        <Svg width={width} height={height} stroke={colors.ink} strokeWidth={strokeWidth}>
          <Path d={formatPath(points)} fill="none" strokeLinecap="round" strokeLinejoin="round" />
          <Circle
            cx={start.x}
            cy={start.y}
            r={strokeWidth * 1.7}
            fill={colors.fair}
            strokeWidth={strokeWidth * 0.75}
          />
        </Svg>
      )}
    </View>
  );
}
