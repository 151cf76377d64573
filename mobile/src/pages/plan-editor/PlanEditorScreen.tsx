import { useNavigation } from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import {
  checkRoute,
  clearPastDeparture,
  generateRoute,
  type RouteProposal,
} from '@thirty-west/core/plan';
import { useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import {
  applyRouteEdit,
  applyRouteProposal,
  clearPastDraftDeparture,
  updateDraft,
  usePlanDraftStore,
  type ValidatedDraft,
} from '@/entities/plan';
import { useSettings } from '@/entities/settings';
import {
  TrackConflictNotices,
  TrackField,
  useCreatePlanningContext,
} from '@/features/choose-track';
import { PlanFields } from '@/features/edit-plan';
import { RouteSection, useRouteGeneration } from '@/features/edit-route';
import { useNow } from '@/shared/services';
import { Button, Notice, StickyActions, useScrollContentProps } from '@/shared/ui';

import { EditorStatus } from './EditorStatus';
import { useDraftForecast } from './useDraftForecast';

interface PlanEditorScreenProps {
  state: ValidatedDraft;
  saveStatus: MutationStatus;
  onSave: (routedInputs: Pick<RouteProposal, 'inputs' | 'route'>) => void;
}

export function PlanEditorScreen({
  state,
  saveStatus,
  onSave,
}: PlanEditorScreenProps): ReactElement {
  const { draft, lookup, errors, inputs, route } = state;
  const savedPlan = usePlanDraftStore((draftState) => draftState.savedPlan);
  const navigation = useNavigation();
  const now = useNow();
  const createPlanningContext = useCreatePlanningContext();
  const forecast = useDraftForecast(route && inputs, now);
  const settings = useSettings();
  const generation = useRouteGeneration(draft);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const shouldRevealRouteRef = useRef(false);
  const problems = inputs && route ? checkRoute(route, inputs, settings) : [];
  const isBusy = generation.state.kind === 'running' || saveStatus === 'pending';
  const pickAircraft = (): void => navigation.navigate('AircraftPicker');
  const openTracks = (): void => navigation.navigate('PlanTracks');

  async function proposeRoute(): Promise<RouteProposal | null> {
    if (!inputs) return null;
    Keyboard.dismiss();
    const retimedInputs = clearPastDeparture(inputs, savedPlan, now);
    const proposal = await generation.runSearch((control) =>
      generateRoute(retimedInputs, draft.chosenTrack, createPlanningContext(), control),
    );
    if (!proposal) return null;
    shouldRevealRouteRef.current = route === null;
    applyRouteProposal(proposal);
    return proposal;
  }

  async function savePlan(): Promise<void> {
    if (inputs && route) return onSave({ inputs, route });
    const proposal = await proposeRoute();
    // A route that differs from what was asked for is shown before it is saved.
    if (proposal?.note === null) onSave(proposal);
  }

  function replanTrack(): void {
    clearPastDraftDeparture(now);
    openTracks();
  }

  function revealNewRoute(routeOffset: number): void {
    if (shouldRevealRouteRef.current) scrollRef.current?.scrollTo({ y: routeOffset });
    shouldRevealRouteRef.current = false;
  }

  const remedies = {
    GENERATE: { label: 'Generate a new route', onPress: () => void proposeRoute() },
    CHANGE_AIRCRAFT: { label: 'Change aircraft', onPress: pickAircraft },
  };

  return (
    <>
      <Animated.ScrollView ref={scrollRef} {...useScrollContentProps()}>
        <PlanFields
          draft={draft}
          lookup={lookup}
          errors={errors}
          units={settings}
          onChange={updateDraft}
          onPickAircraft={pickAircraft}
        />
        <View
          className="gap-sm"
          onLayout={({ nativeEvent }) => revealNewRoute(nativeEvent.layout.y)}
        >
          {draft.routeType === 'OCEANIC' && (
            <TrackField
              route={route}
              chosenTrack={draft.chosenTrack}
              now={now}
              onPress={openTracks}
            />
          )}
          <RouteSection
            route={route}
            inputs={inputs}
            units={settings}
            scrollRef={scrollRef}
            onChange={applyRouteEdit}
          >
            {problems.map(({ message, remedy }) => (
              <Notice
                key={message}
                tone="caution"
                message={message}
                action={remedies[remedy]}
                testID="plan-editor-route-problem"
              />
            ))}
            {inputs?.routeType === 'OCEANIC' && route?.track && (
              <TrackConflictNotices
                inputs={inputs}
                points={route.points}
                track={route.track}
                forecast={forecast}
                now={now}
                onReplan={replanTrack}
              />
            )}
          </RouteSection>
        </View>
      </Animated.ScrollView>
      <StickyActions
        status={
          <EditorStatus
            generationState={generation.state}
            saveStatus={saveStatus}
            onCancelGeneration={generation.cancelSearch}
          />
        }
      >
        <Button
          variant="secondary"
          label="Generate route"
          className="flex-1"
          isDisabled={!inputs || isBusy}
          onPress={() => void proposeRoute()}
        />
        <Button
          label="Save"
          className="flex-1"
          isDisabled={!inputs || isBusy || problems.some(({ blocksSaving }) => blocksSaving)}
          isBusy={saveStatus === 'pending'}
          onPress={() => void savePlan()}
        />
      </StickyActions>
    </>
  );
}
