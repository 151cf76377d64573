import { findOceanCrossing, type ResolvedTrack } from '@thirty-west/core/oceanic';
import type { ReactElement } from 'react';

import { updateDraft, useValidatedDraft } from '@/entities/plan';
import type { StackPageProps } from '@/shared/navigation';
import { Notice, Screen, StackHeader } from '@/shared/ui';

import { TrackBrowser } from './TrackBrowser';
import { TrackChooser } from './TrackChooser';

/** The tracks for the draft: ranked once it is a complete flight across one of the oceans. */
export function PlanTracksPage({ navigation }: StackPageProps<'PlanTracks'>): ReactElement {
  const draftState = useValidatedDraft();
  const { inputs, route, draft } = draftState.kind === 'ready' ? draftState : {};
  const crossing = inputs && findOceanCrossing(inputs.dep, inputs.dest);
  const returnToEditor = (): void => navigation.popTo('PlanEditor');

  function chooseUnrankedTrack(chosenTrack: ResolvedTrack): void {
    updateDraft({ chosenTrack, route: null });
    returnToEditor();
  }

  return (
    <Screen testID="plan-tracks-screen">
      {inputs && crossing ? (
        <TrackChooser
          inputs={inputs}
          crossing={crossing}
          currentTrack={route?.track ?? draft?.chosenTrack ?? null}
          onChosen={returnToEditor}
        />
      ) : (
        <TrackBrowser
          Header={StackHeader}
          onPlanFlight={inputs || route ? undefined : chooseUnrankedTrack}
        >
          <Notice
            message={
              inputs
                ? `${inputs.dep.icao} to ${inputs.dest.icao} crosses neither the North Atlantic nor the North Pacific, so no track suits it.`
                : 'Enter both airports and an aircraft to see which track is fastest.'
            }
          />
        </TrackBrowser>
      )}
    </Screen>
  );
}
