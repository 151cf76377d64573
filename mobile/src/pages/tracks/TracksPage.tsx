import type { ResolvedTrack } from '@thirty-west/core/oceanic';
import type { ReactElement } from 'react';

import { startNewDraft } from '@/entities/plan';
import type { TabPageProps } from '@/shared/navigation';
import { Screen, TabHeader } from '@/shared/ui';

import { TrackBrowser } from './TrackBrowser';

export function TracksPage({ navigation }: TabPageProps<'Tracks'>): ReactElement {
  function startPlan(chosenTrack: ResolvedTrack): void {
    startNewDraft({ routeType: 'OCEANIC', chosenTrack });
    navigation.navigate('PlanEditor');
  }

  return (
    <Screen testID="tracks-screen">
      <TrackBrowser Header={TabHeader} onPlanFlight={startPlan} />
    </Screen>
  );
}
