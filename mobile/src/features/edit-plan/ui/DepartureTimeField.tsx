import { resolveDepartureTime } from '@thirty-west/core/plan';
import { formatUtcDay, formatUtcTime } from '@thirty-west/core/time';
import { addMinutes } from 'date-fns/addMinutes';
import { useState, type ReactElement } from 'react';

import { useNow } from '@/shared/services';
import { ChipGroup, FieldRow, ValueSheet } from '@/shared/ui';

import { getUtcDayStartMs, listDepartureDaysMs, timeOfDaySchema } from '../model/departureTime';
import type { DraftFieldProps } from '../model/draftFieldProps';

function DepartureTimeSheet({
  draft,
  onChange,
  onClose,
}: DraftFieldProps & { onClose: () => void }): ReactElement {
  const now = useNow();
  const departAt = resolveDepartureTime(draft, now);
  const [dayMs, setDayMs] = useState(getUtcDayStartMs(departAt));
  const dayOptions = listDepartureDaysMs(now, departAt).map((value) => ({
    value,
    label: formatUtcDay(new Date(value), now),
  }));

  return (
    <ValueSheet
      title="Departure time"
      field={{
        label: `Time in UTC (now ${formatUtcTime(now)})`,
        placeholder: '2310',
        inputMode: 'numeric',
      }}
      initialText={formatUtcTime(departAt)}
      schema={timeOfDaySchema}
      resetAction={{ label: 'Depart now', onPress: () => onChange({ manualDepartAt: null }) }}
      onSubmit={(minuteOfDay) =>
        onChange({ manualDepartAt: addMinutes(dayMs, minuteOfDay).toISOString() })
      }
      onClose={onClose}
    >
      <ChipGroup
        accessibilityLabel="Day in UTC"
        options={dayOptions}
        value={dayMs}
        onChange={setDayMs}
      />
    </ValueSheet>
  );
}

export function DepartureTimeField(props: DraftFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const now = useNow();
  const { manualDepartAt } = props.draft;
  return (
    <>
      <FieldRow
        icon="time-outline"
        title={manualDepartAt ? formatUtcTime(manualDepartAt) : 'Now'}
        hint={manualDepartAt ? formatUtcDay(manualDepartAt, now) : 'Departure'}
        className="flex-1"
        onPress={() => setIsOpen(true)}
        testID="plan-editor-departure-time"
      />
      {isOpen && <DepartureTimeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
