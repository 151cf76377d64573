import { findAircraft } from '@thirty-west/core/aircraft';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAircraftFigures } from '@/entities/plan';
import { FieldRow } from '@/shared/ui';

import type { DraftFieldProps } from '../model/draftFieldProps';
import { AirportPair } from './AirportPair';
import { AlternateField } from './AlternateField';
import { CruiseAltitudeField } from './CruiseAltitudeField';
import { DepartureTimeField } from './DepartureTimeField';
import { RouteOptions } from './RouteOptions';

interface PlanFieldsProps extends DraftFieldProps {
  onPickAircraft: () => void;
}

export function PlanFields({ onPickAircraft, ...fieldProps }: PlanFieldsProps): ReactElement {
  const aircraft = findAircraft(fieldProps.draft.aircraftId ?? '');
  return (
    <>
      <AirportPair {...fieldProps} />
      <FieldRow
        icon="airplane-outline"
        title={aircraft?.name ?? 'Choose an aircraft'}
        hint={
          aircraft
            ? formatAircraftFigures(aircraft, fieldProps.units)
            : 'Sets speed, altitude and fuel'
        }
        hasChevron
        onPress={onPickAircraft}
        testID="plan-editor-aircraft"
      />
      <CruiseAltitudeField {...fieldProps} />
      <View className="flex-row gap-sm">
        <AlternateField {...fieldProps} />
        <DepartureTimeField {...fieldProps} />
      </View>
      <RouteOptions {...fieldProps} />
    </>
  );
}
