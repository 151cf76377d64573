import type { ReactElement } from 'react';

import { ChartViewer } from '@/features/view-chart';
import type { StackPageProps } from '@/shared/navigation';
import { Screen, StackHeader, Text } from '@/shared/ui';

export function ChartViewerPage({
  navigation,
  route,
}: StackPageProps<'ChartViewer'>): ReactElement {
  const { icao, chart } = route.params;
  return (
    <Screen testID="chart-viewer-screen">
      <StackHeader title={chart.title}>
        <Text size="detail" color="quiet">
          {icao}
        </Text>
      </StackHeader>
      <ChartViewer latestEdition={{ ...chart, airportIcao: icao }} onClose={navigation.goBack} />
    </Screen>
  );
}
