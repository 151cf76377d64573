import type { Airport } from '@thirty-west/core/navdata';
import { formatAltitude } from '@thirty-west/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/entities/settings';
import { AirportWeatherCard, useAirportWeather } from '@/entities/weather';
import { Button, Card, ListRow, RowGroup, Section, StatTile, Text, ValueRow } from '@/shared/ui';

import { listFrequencyRows } from '../model/frequencyRows';
import { listRunwayRows, type RunwayRow } from '../model/runwayRows';

function RunwayWind({ wind, isFavoured }: RunwayRow): ReactElement | null {
  if (!wind) return null;
  const plainColor = wind.isTailwind ? 'quiet' : 'secondary';
  return (
    <View className="shrink items-end">
      <Text
        size="detail"
        weight={isFavoured ? 'bold' : 'medium'}
        color={isFavoured ? 'good' : plainColor}
      >
        {wind.along}
      </Text>
      <Text size="hint" color="quiet" className="text-right">
        {wind.across}
      </Text>
    </View>
  );
}

interface AirportDetailsProps {
  airport: Airport;
  onOpenCharts: (icao: string) => void;
}

export function AirportDetails({ airport, onOpenCharts }: AirportDetailsProps): ReactElement {
  const { icao, elevationFt, runways, frequencies } = airport;
  const units = useSettings();
  const weatherState = useAirportWeather(icao);
  const wind = weatherState.kind === 'ready' ? (weatherState.weather.metar?.wind ?? null) : null;
  const longestRunwayFt = Math.max(0, ...runways.map(({ lengthFt }) => lengthFt));

  return (
    <>
      <View className="flex-row flex-wrap gap-sm">
        <StatTile label="Elevation" value={formatAltitude(elevationFt, units)} />
        {longestRunwayFt > 0 && (
          <StatTile label="Longest runway" value={formatAltitude(longestRunwayFt, units)} />
        )}
        <Button
          variant="secondary"
          icon="document-text-outline"
          label="Charts"
          accessibilityLabel="Airport charts"
          className="grow"
          onPress={() => onOpenCharts(icao)}
        />
      </View>
      <AirportWeatherCard icao={icao} title="Weather" />
      <Section
        title="Runways"
        note={runways.length === 0 ? 'None listed' : undefined}
        testID="information-panel-runways"
      >
        {runways.length > 0 && (
          <RowGroup>
            {listRunwayRows(runways, wind, units).map((row, index) => (
              <ListRow
                key={index}
                title={row.title}
                hint={row.hint}
                trailing={<RunwayWind {...row} />}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      <Section title="Frequencies" note={frequencies.length === 0 ? 'None listed' : 'MHz'}>
        {frequencies.length > 0 && (
          <Card padding="rows" className="py-sm">
            {listFrequencyRows(frequencies).map((row) => (
              <ValueRow key={row.label} {...row} />
            ))}
          </Card>
        )}
      </Section>
    </>
  );
}
