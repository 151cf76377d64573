import type { FlightPlan } from '@thirty-west/core/plan';
import type { ReactElement } from 'react';

import { AirportWeatherCard } from '@/entities/weather';
import { Section } from '@/shared/ui';

export function WeatherSection({ plan: { dep, dest } }: { plan: FlightPlan }): ReactElement {
  return (
    <Section title="Weather" testID="plan-summary-weather">
      <AirportWeatherCard icao={dep} title={`${dep} departure`} />
      <AirportWeatherCard icao={dest} title={`${dest} destination`} />
    </Section>
  );
}
