import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  describeAirport,
  describePoint,
  formatNavaidFrequency,
  WaypointSymbol,
  type MapPoint,
} from '@/entities/map';
import { IconButton, Notice, Skeleton, StatTile, Text, useScrollContentProps } from '@/shared/ui';

import type { InformationPanelState } from '../model/useInformationPanel';
import { usePointDetails } from '../model/usePointDetails';
import { AirportDetails } from './AirportDetails';
import { LocationCard } from './LocationCard';

export interface InformationPanelProps {
  panel: InformationPanelState;
  /** Called with the point that Previous or Next has led to. */
  onStep?: (point: MapPoint) => void;
  onOpenCharts: (icao: string) => void;
}

export function PanelContent({
  point,
  panel,
  onStep,
  onOpenCharts,
}: InformationPanelProps & { point: MapPoint }): ReactElement {
  const { data, isPending, isError, refetch } = usePointDetails(point);
  const { contentContainerStyle } = useScrollContentProps();
  const frequency = data?.navpoint && formatNavaidFrequency(data.navpoint);

  function createStepProps(
    step: -1 | 1,
    stepPoint: MapPoint | null,
  ): { isDisabled: boolean; onPress: () => void } {
    return {
      isDisabled: stepPoint === null,
      onPress: () => {
        panel.stepBy(step);
        if (stepPoint) onStep?.(stepPoint);
      },
    };
  }

  return (
    <View className="flex-1" testID="information-panel">
      <View className="flex-row items-center gap-xs pb-md pl-lg pr-xs">
        <View className="flex-1" aria-live="polite">
          <View className="flex-row items-center gap-sm">
            <WaypointSymbol kind={point.kind} />
            <Text
              role="heading"
              size="code"
              weight="bold"
              className="shrink"
              testID="information-panel-title"
            >
              {point.ident}
            </Text>
          </View>
          <Text size="hint" color="quiet" numberOfLines={2}>
            {data?.airport ? describeAirport(data.airport) : describePoint(data?.navpoint ?? point)}
          </Text>
        </View>
        <IconButton
          label="Previous"
          icon="chevron-back"
          {...createStepProps(-1, panel.previousPoint)}
        />
        <IconButton label="Next" icon="chevron-forward" {...createStepProps(1, panel.nextPoint)} />
        <IconButton
          label="Close"
          icon="close"
          color="quiet"
          variant="plain"
          onPress={panel.close}
        />
      </View>
      <BottomSheetScrollView
        key={point.ident}
        tabIndex={0}
        contentContainerStyle={contentContainerStyle}
      >
        {isPending && <Skeleton heights={[62, 160]} />}
        {isError && (
          <Notice
            tone="danger"
            message="The navigation data couldn’t be read."
            action={{ label: 'Try again', onPress: () => void refetch() }}
          />
        )}
        {data?.airport && <AirportDetails airport={data.airport} onOpenCharts={onOpenCharts} />}
        {frequency && (
          <View className="flex-row">
            <StatTile label="Frequency" value={`${frequency.value} ${frequency.unit}`} />
          </View>
        )}
        {!isPending && <LocationCard position={point} />}
      </BottomSheetScrollView>
    </View>
  );
}
