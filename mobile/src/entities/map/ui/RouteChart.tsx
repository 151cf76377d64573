import type { Position } from '@thirty-west/core/geo';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { BasemapPaths, ScenePaths } from '@/shared/map';

import { buildRouteChart, findTrackKeyAt } from '../model/routeChart';
import type { ChartTrack } from '../model/trackLayer';

interface RouteChartProps {
  height: number;
  route: readonly Position[];
  tracks?: readonly ChartTrack[];
  /** Positions that the chart fits without drawing them. */
  alsoInView?: readonly Position[];
  onPressTrack?: (key: string) => void;
  accessibilityLabel: string;
}

const NO_TRACKS: ChartTrack[] = [];
const MAX_TAP_DRIFT_PX = 10;

/** A fixed chart that fills its parent's width and fits its route and tracks. */
export const RouteChart = memo(function RouteChart({
  height,
  route,
  tracks = NO_TRACKS,
  alsoInView,
  onPressTrack,
  accessibilityLabel,
}: RouteChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const chart = useMemo(
    () => (width > 0 ? buildRouteChart(route, tracks, { width, height }, alsoInView) : null),
    [route, tracks, width, height, alsoInView],
  );

  const picture = (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="w-full overflow-hidden bg-sea"
      style={{ height }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers may report a width of 0.
        if (layout.width > 0) setWidth(layout.width);
      }}
    >
      {chart && (
        <Svg width={width} height={height}>
          <BasemapPaths projection={chart.projection} />
          <ScenePaths scene={chart.scene} projection={chart.projection} />
        </Svg>
      )}
    </View>
  );
  if (!onPressTrack) return picture;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DRIFT_PX)
    .onStart((point) => {
      const trackKey = chart && findTrackKeyAt(point, tracks, chart.projection);
      if (trackKey !== null) onPressTrack(trackKey);
    });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      {picture}
    </GestureDetector>
  );
});
