import { normalizeLongitude, type Position } from '@thirty-west/core/geo';

import type { Palette } from '@/shared/theme';

import type { Label, LineGroup, Marker, Scene } from '../model';
import type { LayerName } from './layerStyles';

/** Mapbox draws no box behind text, so a wide halo masks the line instead. */
const HALO_WIDTHS_PX = { none: 0.5, halo: 1.5, box: 2.25 };

function createFeature(
  layer: LayerName,
  geometry: GeoJSON.Geometry,
  properties: object,
): GeoJSON.Feature {
  return { type: 'Feature', geometry, properties: { layer, ...properties } };
}

function createPoint({ lat, lon }: Position): GeoJSON.Point {
  return { type: 'Point', coordinates: [lon, lat] };
}

/** Mapbox crosses the antimeridian only where longitudes continue past ±180°. */
function unwrapCoordinates(path: readonly Position[]): GeoJSON.Position[] {
  let unwrappedLon = 0;
  return path.map(({ lat, lon }) => {
    unwrappedLon += normalizeLongitude(lon - unwrappedLon);
    return [unwrappedLon, lat];
  });
}

function convertLineGroup({ style, paths }: LineGroup, colors: Palette): GeoJSON.Feature[] {
  const coordinates = paths.filter((path) => path.length > 1).map(unwrapCoordinates);
  if (coordinates.length === 0) return [];
  return [
    createFeature(
      style.isDashed ? 'dashedLine' : 'solidLine',
      { type: 'MultiLineString', coordinates },
      { color: colors[style.color], widthPx: style.widthPx, opacity: style.opacity },
    ),
  ];
}

function convertMarker({ position, symbol, rotationDeg = 0 }: Marker): GeoJSON.Feature {
  return createFeature('marker', createPoint(position), { imageName: symbol.name, rotationDeg });
}

function convertLabel(label: Label, order: number, colors: Palette): GeoJSON.Feature {
  const { text, position, offset, rotationDeg } = label;
  const { color, fontSizePx, isBold, background } = label.style;
  return createFeature(isBold ? 'boldLabel' : 'label', createPoint(position), {
    text,
    order,
    fontSizePx,
    rotationDeg,
    color: colors[color],
    offsetEm: [offset.x / fontSizePx, offset.y / fontSizePx],
    haloColor: colors.land,
    haloWidthPx: HALO_WIDTHS_PX[background],
  });
}

export function convertSceneToGeoJson(scene: Scene, colors: Palette): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      ...scene.lines.flatMap((lineGroup) => convertLineGroup(lineGroup, colors)),
      ...scene.markers.map(convertMarker),
      ...scene.labels.map((label, order) => convertLabel(label, order, colors)),
    ],
  };
}
