import prettyBytes from 'pretty-bytes';
import { useState, type ReactElement } from 'react';

import { formatChartCount, RemoveChartsConfirmation, useChartUsage } from '@/entities/chart';
import { Button, ListRow, Notice, RowGroup, Section } from '@/shared/ui';

interface DownloadedChartsSectionProps {
  onOpenAirport: (icao: string) => void;
}

export function DownloadedChartsSection({
  onOpenAirport,
}: DownloadedChartsSectionProps): ReactElement {
  const { data: airports = [], isSuccess, isError, refetch } = useChartUsage();
  const [isRemoving, setIsRemoving] = useState(false);
  const hasCharts = airports.length > 0;
  const totalBytes = airports.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

  return (
    <Section
      title="Downloaded charts"
      action={
        hasCharts && (
          <Button variant="text" label="Remove all" onPress={() => setIsRemoving(true)} />
        )
      }
      testID="settings-charts"
    >
      {isError && (
        <Notice
          tone="danger"
          message="Couldn’t read the list of downloaded charts."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {isSuccess && (
        <RowGroup>
          {airports.map(({ airportIcao, chartCount, sizeBytes }) => (
            <ListRow
              key={airportIcao}
              icon="documents-outline"
              title={airportIcao}
              hint={`${formatChartCount(chartCount)} · ${prettyBytes(sizeBytes)}`}
              hasChevron
              onPress={() => onOpenAirport(airportIcao)}
            />
          ))}
          {hasCharts ? (
            <ListRow
              icon="phone-portrait-outline"
              title={`${prettyBytes(totalBytes)} on this device`}
            />
          ) : (
            <ListRow
              icon="documents-outline"
              title="No charts downloaded"
              hint="Open an airport’s charts from a plan or the map."
            />
          )}
        </RowGroup>
      )}
      {isRemoving && (
        <RemoveChartsConfirmation
          subject="all downloaded charts"
          filter={{}}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Section>
  );
}
