import { Image, Images, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/shared/theme';

import type { Scene } from '../model';
import { SymbolIcon } from '../svg/SymbolPath';
import { LINE_LAYER_STYLES, SYMBOL_LAYER_STYLES } from './layerStyles';
import { convertSceneToGeoJson } from './sceneGeoJson';

interface SceneLayersProps {
  /** Also the prefix of the layers' ids. */
  sourceId: string;
  scene: Scene;
}

export const SceneLayers = memo(function SceneLayers({
  sourceId,
  scene,
}: SceneLayersProps): ReactElement {
  const colors = useColors();
  const symbols = new Set(scene.markers.map(({ symbol }) => symbol));
  const layers = [
    ...Object.entries(LINE_LAYER_STYLES).map(([name, style]) => (
      <LineLayer
        key={name}
        id={`${sourceId}-${name}`}
        filter={['==', ['get', 'layer'], name]}
        style={style}
      />
    )),
    ...Object.entries(SYMBOL_LAYER_STYLES).map(([name, style]) => (
      <SymbolLayer
        key={name}
        id={`${sourceId}-${name}`}
        filter={['==', ['get', 'layer'], name]}
        style={style}
      />
    )),
  ];

  return (
    <>
      {/* One Images for each symbol: Android attaches only the children that it has on mounting. */}
      {Array.from(symbols, (symbol) => (
        <Images key={symbol.name}>
          <Image name={symbol.name}>
            <View collapsable={false} className="self-start">
              <SymbolIcon symbol={symbol} />
            </View>
          </Image>
        </Images>
      ))}
      <ShapeSource id={sourceId} shape={convertSceneToGeoJson(scene, colors)}>
        {layers}
      </ShapeSource>
    </>
  );
});
