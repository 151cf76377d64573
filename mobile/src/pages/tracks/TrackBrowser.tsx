import type { ResolvedTrack, TrackSystem } from '@thirty-west/core/oceanic';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { useOceanTracks } from '@/entities/tracks';
import { TrackFeedAge, TrackList, TrackListSkeleton } from '@/features/browse-tracks';
import { useNow } from '@/shared/services';
import type { TabHeader } from '@/shared/ui';

import { OceanTracksView } from './OceanTracksView';
import { TrackDetails } from './TrackDetails';

interface TrackBrowserProps {
  Header: typeof TabHeader;
  onPlanFlight?: (track: ResolvedTrack) => void;
}

/** The current tracks, apart from any flight. `children` are notices above the list. */
export function TrackBrowser({
  Header,
  onPlanFlight,
  children,
}: PropsWithChildren<TrackBrowserProps>): ReactElement {
  const now = useNow();
  const [system, setSystem] = useState<TrackSystem>('NAT');
  const [detailsKey, setDetailsKey] = useState<string | null>(null);
  const { state, refresh } = useOceanTracks(system, now);

  return (
    <>
      <Header title="Oceanic tracks">
        <TrackFeedAge state={state} now={now} />
      </Header>
      <OceanTracksView
        system={system}
        state={state}
        now={now}
        hasOwnContent={false}
        onSelectSystem={setSystem}
        onRefresh={refresh}
      >
        {state.kind === 'loading' && <TrackListSkeleton />}
        {state.kind === 'ready' && (
          <>
            {children}
            <TrackList tracks={state.tracks} now={now} onShowDetails={setDetailsKey} />
          </>
        )}
      </OceanTracksView>
      <TrackDetails
        state={state}
        trackKey={detailsKey}
        now={now}
        onPlanFlight={onPlanFlight}
        onClose={() => setDetailsKey(null)}
      />
    </>
  );
}
