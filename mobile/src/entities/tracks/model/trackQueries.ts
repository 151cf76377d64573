import { useFocusEffect } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { ResolvedTrack, TrackSystem } from '@thirty-west/core/oceanic';
import { useCallback, useMemo } from 'react';

import { useServices, type AppServices } from '@/shared/services';
import { useStoredDocument } from '@/shared/storage';

import {
  listAvailableTracks,
  readTrackCatalog,
  selectOceanTracks,
  type OceanTracksState,
} from './trackCatalog';
import { pastedTracksDocument, trackCorrectionsDocument } from './trackDocuments';
import { refreshTrackFeed, type TrackFeed } from './trackFeed';

const FEED_STALE_TIME_MS = 60_000;

function createFeedQuery(services: AppServices): UseQueryOptions<TrackFeed> {
  return {
    queryKey: ['trackFeed'],
    queryFn: () => refreshTrackFeed(services),
    staleTime: FEED_STALE_TIME_MS,
  };
}

interface OceanTracks {
  state: OceanTracksState;
  /** The available tracks of both oceans. */
  allTracks: ResolvedTrack[];
  refresh: () => Promise<unknown>;
}

/** The cached tracks at once, refreshed whenever the calling screen opens. */
export function useOceanTracks(system: TrackSystem, now: Date): OceanTracks {
  const services = useServices();
  const feed = useQuery(createFeedQuery(services));
  const pastedTracks = useStoredDocument(pastedTracksDocument);
  const corrections = useStoredDocument(trackCorrectionsDocument);
  const catalog = useQuery({
    queryKey: ['trackCatalog', feed.data, pastedTracks.data, corrections.data],
    queryFn: () => readTrackCatalog(services, feed.data),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const { refetch } = feed;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const latestFeed = feed.isError ? undefined : feed.data;
  const isLoading = feed.isFetching || catalog.isFetching;
  const state = useMemo(
    () => selectOceanTracks({ catalog: catalog.data, latestFeed, isLoading }, system, now),
    [catalog.data, latestFeed, isLoading, system, now],
  );
  const allTracks = useMemo(
    () => (catalog.data ? listAvailableTracks(catalog.data, now) : []),
    [catalog.data, now],
  );
  return {
    state,
    allTracks,
    refresh: () => Promise.all([refetch(), catalog.refetch()]),
  };
}

/** Returns a function that resolves to the current tracks, from the cache if the server fails. */
export function useLoadTracks(): () => Promise<ResolvedTrack[]> {
  const services = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const latestFeed = await queryClient
      .fetchQuery(createFeedQuery(services))
      .catch(() => undefined);
    return listAvailableTracks(await readTrackCatalog(services, latestFeed), services.clock.now());
  };
}
