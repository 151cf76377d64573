import type { Flight } from '@thirty-west/core/flight';
import type { FlightPlan } from '@thirty-west/core/plan';
import type { Settings } from '@thirty-west/core/settings';

export interface SummarySectionProps {
  plan: FlightPlan;
  flight: Flight;
  settings: Settings;
}
