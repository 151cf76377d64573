import type { PropsWithChildren, ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { computeOffsetPx, type Camera, type Viewport } from '../model';

const PIXEL_RATIO = PixelRatio.get();

/** A layer that is offset by a fraction of a pixel is blurred, or rasterized again each frame. */
function roundToDevicePixel(offsetPx: number): number {
  'worklet';
  return Math.round(offsetPx * PIXEL_RATIO) / PIXEL_RATIO;
}

interface WorldLayerProps {
  /** The view that the children are drawn for. */
  viewport: Viewport;
  liveCamera: SharedValue<Camera>;
}

/** Keeps its children fixed to the world while the camera moves, by a transform alone. */
export function WorldLayer({
  viewport: { camera, size },
  liveCamera,
  children,
}: PropsWithChildren<WorldLayerProps>): ReactElement {
  const transformStyle = useAnimatedStyle(() => {
    const live = liveCamera.get();
    const { x, y } = computeOffsetPx(live, camera);
    return {
      transform: [
        { translateX: roundToDevicePixel(x) },
        { translateY: roundToDevicePixel(y) },
        { scale: 2 ** (live.zoom - camera.zoom) },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        {
          ...size,
          position: 'absolute',
          left: '50%',
          top: '50%',
          marginLeft: -size.width / 2,
          marginTop: -size.height / 2,
          pointerEvents: 'none',
          // Gives the view a compositing layer of its own, so that moving it repaints nothing.
          backfaceVisibility: 'hidden',
        },
        transformStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
