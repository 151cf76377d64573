import {
  getSourcedTrackKey,
  type OceanCrossing,
  type OceanicOption,
  type ResolvedTrack,
} from '@thirty-west/core/oceanic';
import { proposeOceanicRoute, type PlanInputs } from '@thirty-west/core/plan';
import { useState, type ReactElement } from 'react';

import { applyRouteProposal, updateDraft } from '@/entities/plan';
import { useOceanTracks } from '@/entities/tracks';
import { TrackFeedAge, TrackListSkeleton } from '@/features/browse-tracks';
import {
  createTrackChoice,
  RankedTracks,
  TrackChoiceActions,
  UnsuitableTracks,
  useTrackRanking,
} from '@/features/choose-track';
import { useNow } from '@/shared/services';
import { ErrorState, StackHeader } from '@/shared/ui';

import { OceanTracksView } from './OceanTracksView';
import { TrackDetails } from './TrackDetails';

/** Short, so that a track stops being selectable as it expires. */
const CLOCK_INTERVAL_MS = 5000;

interface TrackChooserProps {
  inputs: PlanInputs;
  crossing: OceanCrossing;
  currentTrack: ResolvedTrack | null;
  onChosen: () => void;
}

export function TrackChooser({
  inputs,
  crossing,
  currentTrack,
  onChosen,
}: TrackChooserProps): ReactElement {
  const now = useNow(CLOCK_INTERVAL_MS);
  const [system, setSystem] = useState(crossing.system);
  const [selectedKey, setSelectedKey] = useState(currentTrack && getSourcedTrackKey(currentTrack));
  const [detailsKey, setDetailsKey] = useState<string | null>(null);
  const { state, allTracks, refresh } = useOceanTracks(system, now);
  const {
    data: ranking,
    isPending,
    isError,
    isPlaceholderData,
    refetch,
  } = useTrackRanking(inputs, state.kind === 'loading' ? null : allTracks);
  const isFlightOcean = system === crossing.system;
  const choice = ranking && isFlightOcean ? createTrackChoice(ranking, selectedKey, now) : null;

  function flyOption(option: OceanicOption): void {
    applyRouteProposal(proposeOceanicRoute(option, inputs));
    onChosen();
  }

  return (
    <>
      <StackHeader title="Oceanic tracks">
        <TrackFeedAge state={state} tmi={choice?.option.track?.tmi} now={now} />
      </StackHeader>
      <OceanTracksView
        system={system}
        state={state}
        now={now}
        hasOwnContent={isFlightOcean}
        onSelectSystem={setSystem}
        onRefresh={refresh}
      >
        {isPending && <TrackListSkeleton />}
        {isError && (
          <ErrorState
            title="Couldn’t compare the tracks"
            message="Your plan is unchanged."
            onRetry={() => void refetch()}
          />
        )}
        {ranking && choice && (
          <RankedTracks
            ranking={ranking}
            selectedOption={choice.option}
            now={now}
            onSelect={setSelectedKey}
            onShowDetails={setDetailsKey}
          />
        )}
        {ranking && (
          <UnsuitableTracks
            ranking={ranking}
            system={system}
            now={now}
            onShowDetails={setDetailsKey}
          />
        )}
      </OceanTracksView>
      {choice && (
        <TrackChoiceActions
          choice={choice}
          plannedCruiseFt={inputs.cruiseFt}
          now={now}
          isOutdated={isPlaceholderData}
          onSetDeparture={(departAt) => updateDraft({ manualDepartAt: departAt.toISOString() })}
          onFly={() => flyOption(choice.option)}
        />
      )}
      <TrackDetails
        state={state}
        trackKey={detailsKey}
        now={now}
        onClose={() => setDetailsKey(null)}
      />
    </>
  );
}
