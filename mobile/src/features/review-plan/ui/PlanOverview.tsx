import { formatDuration, formatUtcDayAndTime } from '@thirty-west/core/time';
import { formatDistance } from '@thirty-west/core/units';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAirportCity, formatRouteLabel, PlanHeading } from '@/entities/plan';
import { useNow } from '@/shared/services';
import { Notice, StatTile } from '@/shared/ui';

import { createFuelTable } from '../model/fuelTable';
import type { SummarySectionProps } from '../model/sectionProps';

export function PlanOverview({ plan, flight, settings }: SummarySectionProps): ReactElement {
  const now = useNow();
  const { total, excessMessage } = createFuelTable(flight, plan.alternate, settings);
  const arriveAt = addMinutes(plan.departAt, Math.round(flight.fuel.eteMin));

  return (
    <>
      <PlanHeading
        dep={plan.dep}
        dest={plan.dest}
        depCaption={`${formatUtcDayAndTime(plan.departAt, now)}\n${formatAirportCity(plan.airports.dep)}`}
        middleCaption={`${plan.aircraftId} · ${formatRouteLabel(plan)}`}
        destCaption={`${formatUtcDayAndTime(arriveAt, now)}\n${formatAirportCity(plan.airports.dest)}`}
      />
      <View className="flex-row flex-wrap gap-sm">
        <StatTile
          label="Distance"
          value={formatDistance(flight.profile.distanceNm, settings)}
          testID="plan-summary-distance"
        />
        <StatTile
          label="Time enroute"
          value={formatDuration(flight.fuel.eteMin)}
          testID="plan-summary-time"
        />
        <StatTile
          label="Total fuel"
          value={total}
          color={excessMessage ? 'danger' : 'text'}
          testID="plan-summary-total-fuel"
        />
      </View>
      {excessMessage && (
        <Notice tone="danger" title="Exceeds fuel capacity" message={excessMessage} />
      )}
    </>
  );
}
