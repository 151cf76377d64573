import {
  Camera as MapboxCamera,
  MapView,
  RasterLayer,
  RasterSource,
  type CameraStop,
} from '@rnmapbox/maps';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';

import { SPACING } from '@/shared/theme';

import { CAMERA_MOVE_DURATION_MS, type HostedMapPainter } from '../mapPainter';
import { computeMinZoom, MAX_ZOOM, unprojectFromWorld, type Camera } from '../model';
import { useTargetChange } from '../useTargetChange';
import { SceneLayers } from './SceneLayers';
import { useCameraReports } from './useCameraReports';

export const STYLE_LOAD_TIMEOUT_MS = 8_000;
const LOWEST_SCENE_LAYER_ID = 'scene-dashedLine';
const ATTRIBUTION_WIDTH_PX = 36;

type MapboxViewProps = ComponentProps<HostedMapPainter> & { styleUrl: string };

function createCameraStop(camera: Camera): CameraStop {
  const { lat, lon } = unprojectFromWorld(camera);
  return { centerCoordinate: [lon, lat], zoomLevel: camera.zoom };
}

export function MapboxView(props: MapboxViewProps): ReactElement {
  const { styleUrl, viewport, target, bottomInset, scene, liveScene, raster } = props;
  const { onPress, onLoadError } = props;
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const [initialStop] = useState(() => createCameraStop(viewport.camera));
  const cameraRef = useRef<MapboxCamera>(null);
  const { handleCameraChanged, isUserZooming } = useCameraReports(props);

  const reportTimeout = useEffectEvent(onLoadError);
  useEffect(() => {
    if (isStyleLoaded) return;
    const timer = setTimeout(() => reportTimeout(), STYLE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStyleLoaded]);

  useTargetChange(target, () => {
    if (isUserZooming()) return;
    cameraRef.current?.setCamera({
      ...createCameraStop(target),
      animationMode: 'easeTo',
      animationDuration: CAMERA_MOVE_DURATION_MS,
    });
  });

  return (
    <MapView
      testID="map-canvas"
      accessibilityLabel="Map"
      style={{ flex: 1 }}
      styleURL={styleUrl}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ right: SPACING.lg + ATTRIBUTION_WIDTH_PX, bottom: bottomInset }}
      attributionPosition={{ right: SPACING.lg, bottom: bottomInset }}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      // Once the style has loaded, an error is about one tile, and the map carries on without it.
      onMapLoadingError={() => (isStyleLoaded ? raster?.onTileError() : onLoadError())}
      onCameraChanged={handleCameraChanged}
      onPress={({
        geometry: {
          coordinates: [lon = 0, lat = 0],
        },
      }) => onPress({ lat, lon })}
    >
      <MapboxCamera
        ref={cameraRef}
        defaultSettings={initialStop}
        minZoomLevel={computeMinZoom(viewport.size)}
        maxZoomLevel={MAX_ZOOM}
      />
      {isStyleLoaded && <SceneLayers sourceId="scene" scene={scene} />}
      {isStyleLoaded && <SceneLayers sourceId="live" scene={liveScene} />}
      {isStyleLoaded && raster && (
        <RasterSource
          key={raster.urlTemplate}
          id="raster"
          tileUrlTemplates={[raster.urlTemplate]}
          tileSize={raster.tileSizePx}
          maxZoomLevel={raster.maxTileZoom}
        >
          <RasterLayer
            id="raster"
            belowLayerID={LOWEST_SCENE_LAYER_ID}
            style={{ rasterOpacity: raster.opacity }}
          />
        </RasterSource>
      )}
    </MapView>
  );
}
