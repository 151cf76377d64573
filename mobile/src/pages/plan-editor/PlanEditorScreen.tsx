import { useNavigation } from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import { checkRoute, type DraftRoute, type PlanInputs } from '@thirty-west/core/plan';
import { useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { updateDraft, type ValidatedDraft } from '@/entities/plan';
import { useSettings } from '@/entities/settings';
import { PlanFields } from '@/features/edit-plan';
import { GenerationProgress, RouteSection, useRouteGeneration } from '@/features/edit-route';
import { useServices } from '@/shared/services';
import { Button, Notice, StickyActions, useScrollContentProps } from '@/shared/ui';

interface RoutedInputs {
  inputs: PlanInputs;
  route: DraftRoute;
}

interface PlanEditorScreenProps {
  state: ValidatedDraft;
  saveStatus: MutationStatus;
  onSave: (routedInputs: RoutedInputs) => void;
}

function setRoute(route: DraftRoute): void {
  updateDraft({ route });
}

export function PlanEditorScreen({
  state,
  saveStatus,
  onSave,
}: PlanEditorScreenProps): ReactElement {
  const { draft, lookup, errors, inputs, route } = state;
  const navigation = useNavigation();
  const { routeFinder } = useServices();
  const settings = useSettings();
  const generation = useRouteGeneration(draft);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const shouldRevealRouteRef = useRef(false);
  const problems = inputs && route ? checkRoute(route, inputs, settings) : [];
  const isBusy = generation.state.kind === 'running' || saveStatus === 'pending';
  const pickAircraft = (): void => navigation.navigate('AircraftPicker');

  async function generateRoute(): Promise<RoutedInputs | null> {
    if (!inputs) return null;
    Keyboard.dismiss();
    const routeType = inputs.routeType === 'DIRECT' ? 'DIRECT' : 'AIRWAY';
    const points = await generation.runSearch((control) =>
      routeFinder.findRoute({ ...inputs, routeType }, control),
    );
    if (!points) return null;
    const newRoute = { points, routeType: inputs.routeType, track: null };
    shouldRevealRouteRef.current = route === null;
    setRoute(newRoute);
    return { inputs, route: newRoute };
  }

  async function savePlan(): Promise<void> {
    const routedInputs = inputs && route ? { inputs, route } : await generateRoute();
    if (routedInputs) onSave(routedInputs);
  }

  function revealNewRoute(routeOffset: number): void {
    if (shouldRevealRouteRef.current) scrollRef.current?.scrollTo({ y: routeOffset });
    shouldRevealRouteRef.current = false;
  }

  function renderStatus(): ReactElement | null {
    if (generation.state.kind === 'running')
      return (
        <GenerationProgress
          fraction={generation.state.fraction}
          onCancel={generation.cancelSearch}
        />
      );
    if (generation.state.kind === 'failed')
      return <Notice tone="danger" message="Couldn’t generate a route. Try again." />;
    if (saveStatus !== 'error') return null;
    return (
      <Notice
        tone="danger"
        title="Couldn’t save the plan"
        message="Your changes are still here. Check that the device has free space, then save again."
      />
    );
  }

  const remedies = {
    GENERATE: { label: 'Generate a new route', onPress: () => void generateRoute() },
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
        <View onLayout={({ nativeEvent }) => revealNewRoute(nativeEvent.layout.y)}>
          <RouteSection
            route={route}
            inputs={inputs}
            units={settings}
            scrollRef={scrollRef}
            onChange={setRoute}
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
          </RouteSection>
        </View>
      </Animated.ScrollView>
      <StickyActions status={renderStatus()}>
        <Button
          variant="secondary"
          label="Generate route"
          className="flex-1"
          isDisabled={!inputs || isBusy}
          onPress={() => void generateRoute()}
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
