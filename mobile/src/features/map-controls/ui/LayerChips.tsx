import { WEATHER_LAYERS, type WeatherLayer } from '@thirty-west/core/weather';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/shared/ui';

import type { MapLayers } from '../model/useMapLayers';

const WEATHER_LAYER_NAMES: Record<WeatherLayer, string> = {
  precipitation: 'Precipitation',
  wind: 'Wind',
  clouds: 'Clouds',
};

interface LayerChipsProps {
  layers: MapLayers;
  onChange: (changes: Partial<MapLayers>) => void;
}

/** Each chip toggles its layer. At most one weather layer is on. */
export function LayerChips({ layers, onChange }: LayerChipsProps): ReactElement {
  const { hasEnroute, hasTracks, weatherLayer } = layers;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow gap-xs px-lg"
    >
      <Chip
        isCompact
        label="Enroute"
        isSelected={hasEnroute}
        onPress={() => onChange({ hasEnroute: !hasEnroute })}
      />
      {WEATHER_LAYERS.map((layer) => (
        <Chip
          key={layer}
          isCompact
          label={WEATHER_LAYER_NAMES[layer]}
          isSelected={layer === weatherLayer}
          onPress={() => onChange({ weatherLayer: layer === weatherLayer ? null : layer })}
        />
      ))}
      <Chip
        isCompact
        label="Tracks"
        isSelected={hasTracks}
        onPress={() => onChange({ hasTracks: !hasTracks })}
      />
    </ScrollView>
  );
}
