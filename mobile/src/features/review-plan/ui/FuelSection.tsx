import { formatUtcDayAndTime } from '@thirty-west/core/time';
import { formatSpeed, type Units } from '@thirty-west/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '@/shared/services';
import { Button, Notice, Section, Text } from '@/shared/ui';

import { createFuelTable } from '../model/fuelTable';
import type { SummarySectionProps } from '../model/sectionProps';
import { useUpdateWinds } from '../model/useUpdateWinds';
import { FuelTable } from './FuelTable';

function describeWind(meanTailwindKt: number | null, units: Units): string {
  if (meanTailwindKt === null) return 'Still air';
  return `Forecast wind, ${formatSpeed(Math.abs(meanTailwindKt), units)} ${meanTailwindKt < 0 ? 'headwind' : 'tailwind'}`;
}

export function FuelSection({ plan, flight, settings }: SummarySectionProps): ReactElement {
  const now = useNow();
  const { updateWinds, isPending, failureMessage } = useUpdateWinds(plan, flight.fuel.eteMin);
  const issuedAt = plan.winds?.issuedAt;

  return (
    <Section title="Fuel" note={describeWind(flight.meanTailwindKt, settings)}>
      <FuelTable table={createFuelTable(flight, plan.alternate, settings)} />
      <View className="-my-sm flex-row items-center gap-sm">
        <Text size="hint" color="quiet" className="flex-1">
          {issuedAt
            ? `Forecast run: ${formatUtcDayAndTime(issuedAt, now)}`
            : 'Planned without a forecast'}
        </Text>
        <Button
          variant="text"
          icon="refresh"
          label="Update winds"
          isBusy={isPending}
          onPress={updateWinds}
        />
      </View>
      {failureMessage && <Notice tone="caution" message={failureMessage} />}
    </Section>
  );
}
