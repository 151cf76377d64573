import type { FlightPlan } from '@thirty-west/core/plan';
import { createAirportPoint } from '@thirty-west/core/route';
import { useMemo } from 'react';

import { useChartScene, type ChartContent, type ChartScene } from '@/entities/map';
import type { MapLayers } from '@/features/map-controls';
import type { Viewport } from '@/shared/map/model';

interface MapSceneInput extends Pick<ChartContent, 'selectedPoint'> {
  plan: FlightPlan | null;
  layers: MapLayers;
}

export function useMapScene(
  viewport: Viewport,
  { plan, layers, selectedPoint }: MapSceneInput,
): ChartScene {
  const airwayLayer = layers.hasEnroute ? layers.airwayLayer : null;
  const content = useMemo(
    (): ChartContent => ({
      route: plan?.waypoints ?? [],
      alternate: plan?.airports.alternate ? createAirportPoint(plan.airports.alternate) : null,
      tracks: [],
      airwayLayer,
      selectedPoint,
    }),
    [plan, airwayLayer, selectedPoint],
  );
  return useChartScene(viewport, content);
}
