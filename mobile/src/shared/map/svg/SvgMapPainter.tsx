import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { MapPainterProps } from '../mapPainter';
import { addOverscan, addPathCache, createMercatorProjection, EMPTY_SCENE } from '../model';
import { BasemapPaths } from './BasemapPaths';
import { RasterLayer } from './RasterLayer';
import { ScenePaths } from './ScenePaths';
import { useCameraGestures } from './useCameraGestures';
import { WorldLayer } from './WorldLayer';

/** Paints the scene over the bundled coastlines. It needs no network. */
export function SvgMapPainter(props: MapPainterProps): ReactElement {
  const { viewport, scene, liveScene, raster } = props;
  const { liveCamera, gesture, ...wheelProps } = useCameraGestures(props);
  const canvas = useMemo(() => addOverscan(viewport), [viewport]);
  const projection = useMemo(() => createMercatorProjection(canvas), [canvas]);
  const liveProjection = useMemo(() => addPathCache(projection), [projection]);

  // Each layer is a large bitmap, so the basemap has its own only when a raster lies over it.
  const basemap = <BasemapPaths projection={projection} />;

  // A new camera mounts a new layer, so that its content and its transform change in one frame.
  const renderLayer = (name: string, paths: ReactElement): ReactElement => (
    <WorldLayer
      key={name + JSON.stringify(canvas.camera)}
      viewport={canvas}
      liveCamera={liveCamera}
    >
      <Svg {...canvas.size}>{paths}</Svg>
    </WorldLayer>
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Map"
        testID="map-canvas"
        collapsable={false}
        className="flex-1 overflow-hidden bg-sea"
        {...wheelProps}
      >
        {raster && renderLayer('basemap', basemap)}
        {raster && <RasterLayer raster={raster} viewport={canvas} liveCamera={liveCamera} />}
        {renderLayer(
          'scene',
          <>
            {!raster && basemap}
            <ScenePaths scene={scene} projection={projection} />
          </>,
        )}
        {liveScene !== EMPTY_SCENE &&
          renderLayer('live', <ScenePaths scene={liveScene} projection={liveProjection} />)}
      </View>
    </GestureDetector>
  );
}
