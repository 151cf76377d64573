import { useCallback, useState, type ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { RasterOverlay } from '../mapPainter';
import {
  clamp,
  computeWorldSizePx,
  computeZoom,
  listTiles,
  type Camera,
  type Viewport,
} from '../model';
import { WorldLayer } from './WorldLayer';

interface RasterLayerProps {
  raster: RasterOverlay;
  viewport: Viewport;
  liveCamera: SharedValue<Camera>;
}

const RETRY_DELAY_MS = 10_000;

function RetryingImage({
  onTileError,
  ...imageProps
}: ImageProps & Pick<RasterOverlay, 'onTileError'>): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const handleError = useCallback(() => {
    onTileError();
    setTimeout(() => setAttempt((count) => count + 1), RETRY_DELAY_MS);
  }, [onTileError]);
  return <Image key={attempt} onError={handleError} {...imageProps} />;
}

/** Tiles are laid out from the camera at mounting, so that a pan leaves the loaded ones in place. */
function TileGrid({ raster, viewport, liveCamera }: RasterLayerProps): ReactElement {
  const { urlTemplate, tileSizePx, maxTileZoom, opacity, onTileError } = raster;
  const [origin] = useState(viewport.camera);
  const tileZoom = clamp(Math.round(origin.zoom - computeZoom(tileSizePx)), 0, maxTileZoom);
  // Whole pixels, because a fractional edge shows as a hairline between two tiles.
  const computeEdgePx = (tileIndex: number, axis: 'x' | 'y'): number =>
    Math.round((tileIndex / 2 ** tileZoom - origin[axis]) * computeWorldSizePx(origin.zoom));

  return (
    <WorldLayer
      viewport={{ camera: origin, size: { width: 0, height: 0 } }}
      liveCamera={liveCamera}
    >
      {listTiles(viewport, tileZoom).map(({ column, x, y }) => (
        <RetryingImage
          key={`${column}/${y}`}
          testID="map-raster-tile"
          source={{
            uri: urlTemplate
              .replace('{z}', `${tileZoom}`)
              .replace('{x}', `${x}`)
              .replace('{y}', `${y}`),
          }}
          fadeDuration={0}
          onTileError={onTileError}
          style={{
            position: 'absolute',
            left: computeEdgePx(column, 'x'),
            top: computeEdgePx(y, 'y'),
            width: computeEdgePx(column + 1, 'x') - computeEdgePx(column, 'x'),
            height: computeEdgePx(y + 1, 'y') - computeEdgePx(y, 'y'),
            opacity,
          }}
        />
      ))}
    </WorldLayer>
  );
}

export function RasterLayer(props: RasterLayerProps): ReactElement {
  return <TileGrid key={props.viewport.camera.zoom} {...props} />;
}
