import { useState, type ReactElement } from 'react';

import {
  findMissingEdition,
  RemoveChartsConfirmation,
  useChartDownloader,
  type Chart,
  type ChartRemoval,
} from '@/entities/chart';
import { ChartList, useChartList } from '@/features/browse-charts';
import type { StackPageProps } from '@/shared/navigation';
import { Button, Column, EmptyState, ErrorState, Screen, Skeleton, StackHeader } from '@/shared/ui';

const GROUP_SKELETON_HEIGHTS = [54, 266, 107];

export function AirportChartsPage({
  navigation,
  route,
}: StackPageProps<'AirportCharts'>): ReactElement {
  const { icao } = route.params;
  const { state, reloadList } = useChartList(icao);
  const { downloadChart } = useChartDownloader();
  const [removal, setRemoval] = useState<ChartRemoval | null>(null);
  const hasDownloads = state.kind === 'ready' && state.charts.some(({ downloaded }) => downloaded);

  function openChart(chart: Chart): void {
    if (!chart.downloaded) downloadChart(chart);
    navigation.navigate('ChartViewer', { icao, chart: findMissingEdition(chart) ?? chart });
  }

  function askToRemove(subject: string, id?: string): void {
    setRemoval({ subject, filter: { airportIcao: icao, id } });
  }

  return (
    <Screen testID="chart-list-screen">
      <StackHeader title={`${icao} charts`}>
        {hasDownloads && (
          <Button
            variant="text"
            label="Remove all"
            onPress={() => askToRemove(`all ${icao} charts`)}
          />
        )}
      </StackHeader>
      {state.kind === 'loading' && (
        <Column>
          <Skeleton heights={GROUP_SKELETON_HEIGHTS} />
        </Column>
      )}
      {state.kind === 'storageError' && (
        <ErrorState
          title="Couldn’t load your charts"
          message="They are still on this device."
          onRetry={reloadList}
        />
      )}
      {state.kind === 'unavailable' && (
        <EmptyState
          icon="cloud-offline-outline"
          title="Charts unavailable"
          message={`The list needs a connection, and no charts for ${icao} are on this device.`}
          action={{ label: 'Try again', onPress: reloadList }}
        />
      )}
      {state.kind === 'empty' && (
        <EmptyState
          icon="documents-outline"
          title={`No charts for ${icao}`}
          message="It has no procedure charts, and its runway positions aren’t known, so there is no diagram."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
      {state.kind === 'ready' && (
        <ChartList
          icao={icao}
          charts={state.charts}
          coverage={state.coverage}
          onReload={reloadList}
          onOpen={openChart}
          onRemove={({ title, id }) => askToRemove(title, id)}
        />
      )}
      {removal && <RemoveChartsConfirmation {...removal} onClose={() => setRemoval(null)} />}
    </Screen>
  );
}
