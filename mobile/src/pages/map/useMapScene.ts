import { getTrackStatus, type ResolvedTrack } from '@thirty-west/core/oceanic';
import type { FlightPlan } from '@thirty-west/core/plan';
import { createAirportPoint } from '@thirty-west/core/route';
import { useMemo } from 'react';

import { useChartScene, type ChartContent, type ChartSceneState } from '@/entities/map';
import { createChartTrack, useOceanTracks } from '@/entities/tracks';
import type { MapLayers } from '@/features/map-controls';
import type { Viewport } from '@/shared/map/model';
import { useNow } from '@/shared/services';

const TRACK_STATUS_INTERVAL_MS = 60_000;

interface MapSceneInput extends Pick<ChartContent, 'selectedPoint'> {
  plan: FlightPlan | null;
  layers: MapLayers;
}

/** Upcoming tracks are muted, and expired ones are left out. */
function listCurrentTracks(tracks: ResolvedTrack[], now: Date): ChartContent['tracks'] {
  return tracks.flatMap((track) => {
    const status = getTrackStatus(track, now);
    if (status === 'EXPIRED') return [];
    return createChartTrack(track, status === 'ACTIVE' ? 'normal' : 'muted');
  });
}

export function useMapScene(
  viewport: Viewport,
  { plan, layers, selectedPoint }: MapSceneInput,
): ChartSceneState {
  const now = useNow(TRACK_STATUS_INTERVAL_MS);
  const { allTracks } = useOceanTracks('NAT', now);
  const airwayLayer = layers.hasEnroute ? layers.airwayLayer : null;
  const content = useMemo(
    (): ChartContent => ({
      route: plan?.waypoints ?? [],
      alternate: plan?.airports.alternate ? createAirportPoint(plan.airports.alternate) : null,
      tracks: layers.hasTracks ? listCurrentTracks(allTracks, now) : [],
      airwayLayer,
      selectedPoint,
    }),
    [plan, layers.hasTracks, allTracks, now, airwayLayer, selectedPoint],
  );
  return useChartScene(viewport, content);
}
