import type { WeatherLayer } from '@thirty-west/core/weather';

import type { AirwayLayer } from '@/entities/map';

export interface MapLayers {
  hasEnroute: boolean;
  /** Kept while the enroute layer is off. */
  airwayLayer: AirwayLayer;
  hasTracks: boolean;
  weatherLayer: WeatherLayer | null;
}

export const DEFAULT_MAP_LAYERS: MapLayers = {
  hasEnroute: true,
  airwayLayer: 'HIGH',
  hasTracks: true,
  weatherLayer: null,
};
