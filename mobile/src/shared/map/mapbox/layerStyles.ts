import type { LineLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';

import { DASH_PATTERN } from '../model';

/** The styles read every value from the properties that `convertSceneToGeoJson` writes. */
const LINE_STYLE: LineLayerStyle = {
  lineColor: ['get', 'color'],
  lineWidth: ['get', 'widthPx'],
  lineOpacity: ['get', 'opacity'],
  lineJoin: 'round',
};

export const LINE_LAYER_STYLES = {
  dashedLine: { ...LINE_STYLE, lineDasharray: DASH_PATTERN },
  solidLine: LINE_STYLE,
} satisfies Record<string, LineLayerStyle>;

/** The scene's labels are already apart. Mapbox's collision test keeps them so during a pinch. */
const LABEL_STYLE: SymbolLayerStyle = {
  textField: ['get', 'text'],
  textSize: ['get', 'fontSizePx'],
  textColor: ['get', 'color'],
  textOffset: ['array', 'number', 2, ['get', 'offsetEm']],
  textRotate: ['get', 'rotationDeg'],
  textHaloColor: ['get', 'haloColor'],
  textHaloWidth: ['get', 'haloWidthPx'],
  textPadding: 0,
  symbolSortKey: ['get', 'order'],
};

export const SYMBOL_LAYER_STYLES = {
  marker: {
    iconImage: ['get', 'imageName'],
    iconRotate: ['get', 'rotationDeg'],
    iconAllowOverlap: true,
    symbolZOrder: 'source',
  },
  label: { ...LABEL_STYLE, textFont: ['DIN Pro Medium', 'Arial Unicode MS Regular'] },
  boldLabel: { ...LABEL_STYLE, textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'] },
} satisfies Record<string, SymbolLayerStyle>;

export type LayerName = keyof typeof LINE_LAYER_STYLES | keyof typeof SYMBOL_LAYER_STYLES;
