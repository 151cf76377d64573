import { formatDepartureTime } from '@thirty-west/core/oceanic';
import { formatFlightLevel } from '@thirty-west/core/units';
import type { ReactElement } from 'react';

import { Button, StickyActions, Text } from '@/shared/ui';

import type { TrackChoice } from '../model/trackChoice';

interface TrackChoiceActionsProps {
  choice: TrackChoice;
  plannedCruiseFt: number;
  now: Date;
  /** True while `choice` belongs to a ranking that is being replaced. */
  isOutdated: boolean;
  onSetDeparture: (departAt: Date) => void;
  onFly: () => void;
}

export function TrackChoiceActions({
  choice: { option, canFly, suggestedDepartAt },
  plannedCruiseFt,
  now,
  isOutdated,
  onSetDeparture,
  onFly,
}: TrackChoiceActionsProps): ReactElement {
  const levelNote = option.cruiseFt !== plannedCruiseFt && (
    <Text size="hint" color="secondary" className="text-center">
      {`${formatFlightLevel(plannedCruiseFt)} isn’t open on this track, so cruise moves to ${formatFlightLevel(option.cruiseFt)}.`}
    </Text>
  );

  return (
    <StickyActions status={levelNote}>
      {suggestedDepartAt && (
        <Button
          variant={canFly ? 'secondary' : 'primary'}
          label={`Depart ${formatDepartureTime(suggestedDepartAt, now)}`}
          className="flex-1"
          isDisabled={isOutdated}
          onPress={() => onSetDeparture(suggestedDepartAt)}
        />
      )}
      {(canFly || !suggestedDepartAt) && (
        <Button
          label={option.track ? `Fly track ${option.track.id}` : 'Fly off the tracks'}
          className="flex-1"
          isDisabled={!canFly || isOutdated}
          onPress={onFly}
        />
      )}
    </StickyActions>
  );
}
