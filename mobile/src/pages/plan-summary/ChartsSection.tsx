import type { FlightPlan } from '@thirty-west/core/plan';
import type { ReactElement } from 'react';

import { formatChartCount, useChartUsage } from '@/entities/chart';
import { ListRow, RowGroup, Section } from '@/shared/ui';

interface ChartsSectionProps {
  plan: FlightPlan;
  onOpenCharts: (icao: string) => void;
}

export function ChartsSection({ plan, onOpenCharts }: ChartsSectionProps): ReactElement {
  const { data: usage } = useChartUsage();
  const airports = [
    { role: 'Departure', icao: plan.dep },
    { role: 'Destination', icao: plan.dest },
    ...(plan.alternate ? [{ role: 'Alternate', icao: plan.alternate }] : []),
  ];

  return (
    <Section title="Charts" testID="plan-summary-charts">
      <RowGroup>
        {airports.map(({ role, icao }) => {
          const chartCount = usage?.find(({ airportIcao }) => airportIcao === icao)?.chartCount;
          return (
            <ListRow
              key={role}
              icon="documents-outline"
              title={`${icao} charts`}
              hint={chartCount ? `${role} · ${formatChartCount(chartCount)} downloaded` : role}
              hasChevron
              onPress={() => onOpenCharts(icao)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
