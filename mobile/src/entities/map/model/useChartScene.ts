import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Viewport } from '@/shared/map/model';
import { useServices } from '@/shared/services';

import { buildChartScene, type ChartContent, type ChartScene } from './chartScene';
import { createNavFeatureRequest, loadNavFeatures, NO_NAV_FEATURES } from './navFeatures';

/** A result can hold thousands of segments, so it is not kept long after the map moves on. */
const CACHE_TIME_MS = 20_000;

export interface ChartSceneState {
  scene: ChartScene;
  /** The navigation data could not be read. The scene still has the route and the tracks. */
  hasFailed: boolean;
}

/** The scene for `viewport`. While its navigation data loads, that of the last view is used. */
export function useChartScene(viewport: Viewport, content: ChartContent): ChartSceneState {
  const { navDatabase } = useServices();
  const request = createNavFeatureRequest(viewport, content.airwayLayer);
  const { data: features = NO_NAV_FEATURES, isError } = useQuery({
    queryKey: ['navFeatures', request],
    queryFn: () => loadNavFeatures(navDatabase, request),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: CACHE_TIME_MS,
  });

  const scene = useMemo(
    () => buildChartScene(viewport, content, features),
    [viewport, content, features],
  );
  return { scene, hasFailed: isError };
}
