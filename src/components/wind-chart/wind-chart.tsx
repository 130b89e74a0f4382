import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { findEdgeAtDistance } from '@/domain/route/point-at-distance';
import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';

import { useCursorIndex, useSetCursorIndex } from './chart-cursor';
import { CHART_HEIGHT, type ChartPlot, createChartPlot, PANEL_RANGES } from './chart-layout';
import { DistanceAxis } from './distance-axis';
import { ElevationPanel } from './elevation-panel';
import { WeatherPanel } from './weather-panel';
import { WindPanel } from './wind-panel';

/** The first direction in which a finger travels this far decides between chart and page. */
const DRAG_THRESHOLD: [number, number] = [-6, 6];
const HANDLE_SIZE = { width: 26, height: 12 };
const [, CURSOR_TOP] = PANEL_RANGES.wind;
const [CURSOR_BOTTOM] = PANEL_RANGES.elevation;

function CursorLine({ plot: { samples, scaleX } }: { plot: ChartPlot }) {
  const sample = samples[useCursorIndex()];
  return (
    <View
      className="absolute items-center"
      style={{
        top: CURSOR_TOP,
        left: -HANDLE_SIZE.width / 2,
        height: CURSOR_BOTTOM - CURSOR_TOP + HANDLE_SIZE.height / 2,
        transform: [{ translateX: scaleX(sample?.distanceM ?? 0) }],
      }}
    >
      <View className="w-[1.5px] flex-1 bg-ink" />
      <View className="rounded-full border-[3px] border-ink bg-card" style={HANDLE_SIZE} />
    </View>
  );
}

/** Screen readers use `ChartReadout` instead. */
export function WindChart({ detail }: { detail: RouteDetail }) {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const setCursorIndex = useSetCursorIndex();
  const plot = createChartPlot(detail.chartSamples, detail.verdict.distanceM, width);

  const moveCursor = ({ x }: { x: number }) => {
    const { startIndex, fraction } = findEdgeAtDistance(plot.samples, plot.scaleX.invert(x));
    setCursorIndex(startIndex + Math.round(fraction));
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_THRESHOLD)
      .failOffsetY(DRAG_THRESHOLD)
      .onUpdate(moveCursor)
      .withTestId('wind-chart-drag'),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD[1]).onStart(moveCursor),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          <WindPanel plot={plot} />
          <WeatherPanel plot={plot} />
          <ElevationPanel plot={plot} />
          <DistanceAxis plot={plot} detail={detail} />
        </Svg>
        <CursorLine plot={plot} />
      </View>
    </GestureDetector>
  );
}
