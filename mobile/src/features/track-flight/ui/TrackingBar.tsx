import type { FlightPlan } from '@thirty-west/core/plan';
import { formatAltitude, formatSpeed } from '@thirty-west/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/entities/settings';
import { useNow } from '@/shared/services';
import { Badge, Card, Text, Touchable } from '@/shared/ui';

import { formatEta, formatProgress, formatSampleAge } from '../model/trackingText';
import { useRouteProgress } from '../model/useRouteProgress';
import type { TrackedAircraft } from '../model/useTrackedAircraft';

interface TrackingBarProps {
  aircraft: TrackedAircraft;
  plan: FlightPlan | null;
  onOpenTab: (tab: 'Plans' | 'Simulator') => void;
}

/** A component of its own, so that its timer runs only while the aircraft is lost. */
function SampleAge({ receivedAt }: { receivedAt: Date }): string {
  return `Last position ${formatSampleAge(receivedAt, useNow(1000))}`;
}

export function TrackingBar({ aircraft, plan, onOpenTab }: TrackingBarProps): ReactElement {
  const { sample, receivedAt, isLost } = aircraft;
  const units = useSettings();
  const progress = useRouteProgress(plan?.waypoints, sample);
  const needsPlan = !plan && !isLost;
  const figures = [
    { id: 'speed', label: 'Ground speed', value: formatSpeed(sample.gsKt, units) },
    { id: 'altitude', label: 'Altitude', value: formatAltitude(sample.altFt, units) },
    { id: 'eta', label: plan ? `ETA ${plan.dest}` : 'ETA', value: formatEta(progress, receivedAt) },
  ];

  return (
    <Touchable
      isLabelledByContent
      accessibilityHint={needsPlan ? 'Opens your plans' : 'Opens the simulator connection'}
      onPress={() => onOpenTab(needsPlan ? 'Plans' : 'Simulator')}
      testID="tracking-bar"
    >
      <Card padding="rows" className="gap-xxs py-sm">
        <View className="flex-row flex-wrap gap-x-md pt-xxs">
          {figures.map(({ id, label, value }) => (
            <View key={id} className="min-w-[25%] grow">
              <Text size="hint" color="quiet">
                {label}
              </Text>
              <Text
                size="title"
                weight="bold"
                color={isLost ? 'quiet' : 'text'}
                isTabular
                testID={`tracking-bar-${id}`}
              >
                {value}
              </Text>
            </View>
          ))}
        </View>
        <View className="flex-row items-center gap-sm">
          <Text
            size="hint"
            weight="medium"
            color={isLost ? 'caution' : 'secondary'}
            className="flex-1"
            testID="tracking-bar-detail"
          >
            {isLost ? <SampleAge receivedAt={receivedAt} /> : formatProgress(progress, units)}
          </Text>
          <Badge
            label={isLost ? 'Lost' : 'Live'}
            tone={isLost ? 'caution' : 'good'}
            testID="tracking-bar-state"
          />
        </View>
      </Card>
    </Touchable>
  );
}
