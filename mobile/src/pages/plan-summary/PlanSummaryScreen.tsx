import { useNavigation } from '@react-navigation/native';
import { computeFlight } from '@thirty-west/core/flight';
import type { FlightPlan } from '@thirty-west/core/plan';
import { useMemo, useState, type ReactElement } from 'react';

import { clearPastDraftDeparture, startEditingPlan, useMapPlan } from '@/entities/plan';
import { useSettings } from '@/entities/settings';
import { ExportSheet } from '@/features/export-plan';
import { InformationPanel, useInformationPanel } from '@/features/information-panel';
import { OceanicSection, SavedTrackNotices } from '@/features/review-crossing';
import {
  FuelSection,
  NavLogSection,
  PlanOverview,
  ProfileSection,
  RouteTextSection,
} from '@/features/review-plan';
import { useServices } from '@/shared/services';
import { Button, ScrollContent, StickyActions } from '@/shared/ui';

import { ChartsSection } from './ChartsSection';
import { WeatherSection } from './WeatherSection';

export function PlanSummaryScreen({ plan }: { plan: FlightPlan }): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const settings = useSettings();
  const flight = useMemo(() => computeFlight(plan, settings), [plan, settings]);
  const [isExporting, setIsExporting] = useState(false);
  const { openPlan } = useMapPlan();
  const panel = useInformationPanel();
  const sectionProps = { plan, flight, settings };

  function openMap(): void {
    openPlan(plan.id);
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  function replanTrack(): void {
    startEditingPlan(plan);
    clearPastDraftDeparture(clock.now());
    navigation.navigate('PlanEditor');
    navigation.navigate('PlanTracks');
  }

  function openCharts(icao: string): void {
    navigation.navigate('AirportCharts', { icao });
  }

  return (
    <>
      <ScrollContent>
        <PlanOverview {...sectionProps} />
        <SavedTrackNotices plan={plan} onReplan={replanTrack} />
        <ProfileSection {...sectionProps} />
        <FuelSection {...sectionProps} />
        <OceanicSection plan={plan} flight={flight} />
        <WeatherSection plan={plan} />
        <ChartsSection plan={plan} onOpenCharts={openCharts} />
        <RouteTextSection plan={plan} />
        <NavLogSection {...sectionProps} onPressPoint={panel.showPoint} />
      </ScrollContent>
      <StickyActions>
        <Button variant="secondary" label="Open map" className="flex-1" onPress={openMap} />
        <Button label="Export" className="flex-1" onPress={() => setIsExporting(true)} />
      </StickyActions>
      <InformationPanel panel={panel} onOpenCharts={openCharts} />
      {isExporting && <ExportSheet plan={plan} onClose={() => setIsExporting(false)} />}
    </>
  );
}
