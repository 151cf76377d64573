import type { WeatherLayer } from '@thirty-west/core/weather';
import { useState } from 'react';

import type { AirwayLayer } from '@/entities/map';

export interface MapLayers {
  hasEnroute: boolean;
  /** Kept while the enroute layer is off. */
  airwayLayer: AirwayLayer;
  hasTracks: boolean;
  weatherLayer: WeatherLayer | null;
}

/** High airways begin at FL180 in North America and at FL195 to FL245 in most other regions. */
const HIGH_AIRWAYS_FLOOR_FT = 19_500;

/** Until the pilot chooses, the airway layer is the one that suits `cruiseFt`. */
export function useMapLayers(
  cruiseFt: number | undefined,
): [MapLayers, (changes: Partial<MapLayers>) => void] {
  const [choices, setChoices] = useState<Partial<MapLayers>>({});
  const isLowFlight = cruiseFt !== undefined && cruiseFt < HIGH_AIRWAYS_FLOOR_FT;
  const layers: MapLayers = {
    hasEnroute: true,
    airwayLayer: isLowFlight ? 'LOW' : 'HIGH',
    hasTracks: true,
    weatherLayer: null,
    ...choices,
  };
  return [layers, (changes) => setChoices({ ...choices, ...changes })];
}
