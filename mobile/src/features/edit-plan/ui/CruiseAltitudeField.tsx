import { findAircraft } from '@thirty-west/core/aircraft';
import { listTrackAltitudesFt } from '@thirty-west/core/oceanic';
import { getDraftRoute } from '@thirty-west/core/plan';
import { isEastbound, listCruiseAltitudesFt } from '@thirty-west/core/route';
import { formatCruiseAltitude } from '@thirty-west/core/units';
import { useState, type ReactElement } from 'react';

import { FieldRow, Stepper, ValueSheet } from '@/shared/ui';

import { createAltitudeSchema } from '../model/altitudeSchema';
import type { DraftFieldProps } from '../model/draftFieldProps';

export function CruiseAltitudeField({
  draft,
  lookup,
  errors,
  units,
  onChange,
}: DraftFieldProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const { rules, manualCruiseFt } = draft;
  const { dep, dest } = lookup;
  const aircraft = findAircraft(draft.aircraftId ?? '');
  const cruiseFt = manualCruiseFt ?? lookup.defaultCruiseFt;
  const cruiseText = cruiseFt === null ? '' : formatCruiseAltitude(cruiseFt, units);
  const levelsFt =
    dep && dest && aircraft ? listCruiseAltitudesFt({ dep, dest, aircraft, rules }) : [];
  const track = draft.routeType === 'OCEANIC' ? getDraftRoute(draft)?.track : null;
  // A track's own levels replace the semicircular rule.
  const trackLevelsFt = track && aircraft ? listTrackAltitudesFt(track, aircraft) : [];
  const setCruiseFt = (altitudeFt: number | null): void => onChange({ manualCruiseFt: altitudeFt });

  function describeLevel(): string {
    if (!dep || !dest || !aircraft || cruiseFt === null) return 'Cruise altitude';
    if (trackLevelsFt.includes(cruiseFt)) return 'Cruise altitude · track level';
    if (trackLevelsFt.length > 0) return 'Cruise altitude · not a track level';
    const direction = isEastbound(dep, dest) ? 'eastbound' : 'westbound';
    return `Cruise altitude · ${levelsFt.includes(cruiseFt) ? `${direction} level` : `non-standard ${direction}`}`;
  }

  return (
    <>
      <FieldRow
        icon="trending-up"
        title={cruiseText || 'Automatic'}
        hint={describeLevel()}
        error={errors.cruise}
        onPress={() => setIsTyping(true)}
        controls={
          <Stepper
            label="cruise altitude"
            value={cruiseFt}
            steps={trackLevelsFt.length > 0 ? trackLevelsFt : levelsFt}
            onChange={setCruiseFt}
          />
        }
        testID="plan-editor-altitude"
      />
      {isTyping && (
        <ValueSheet
          title="Cruise altitude"
          field={{
            label: `Altitude in ${units.altUnit === 'ft' ? 'feet' : 'metres'}, or a flight level`,
            placeholder: 'Such as FL350',
          }}
          initialText={cruiseText}
          schema={createAltitudeSchema({ dep, dest, aircraft, rules }, units)}
          resetAction={{ label: 'Automatic', onPress: () => setCruiseFt(null) }}
          onSubmit={setCruiseFt}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
