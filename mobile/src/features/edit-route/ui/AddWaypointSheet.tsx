import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { formatPosition } from '@thirty-west/core/geo';
import { suggestWaypoints } from '@thirty-west/core/plan';
import type { RoutePoint } from '@thirty-west/core/route';
import { formatDistance, type Units } from '@thirty-west/core/units';
import { useState, type ReactElement } from 'react';

import { WaypointSymbol } from '@/entities/map';
import { useServices } from '@/shared/services';
import { EmptyState, ErrorState, ListRow, RowGroup, SearchField, Sheet, Text } from '@/shared/ui';

const INPUT_HELP =
  'Type a VOR, NDB, fix or airport code, or a position such as 54N020W or 51.47, -0.45.';

interface AddWaypointSheetProps {
  points: readonly RoutePoint[];
  units: Units;
  onAdd: (point: RoutePoint) => void;
  onClose: () => void;
}

export function AddWaypointSheet({
  points,
  units,
  onAdd,
  onClose,
}: AddWaypointSheetProps): ReactElement {
  const { navDatabase } = useServices();
  const [text, setText] = useState('');
  const {
    data: suggestions = [],
    isError,
    isFetching,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: ['waypointSuggestions', text, points],
    queryFn: () => suggestWaypoints(navDatabase, text, points),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function addFirstSuggestion(): void {
    if (!isPlaceholderData && suggestions[0]) onAdd(suggestions[0].point);
  }

  function renderSuggestions(): ReactElement {
    if (isError)
      return (
        <ErrorState
          title="Couldn’t search"
          message="The navigation data couldn’t be read."
          onRetry={() => void refetch()}
        />
      );
    if (suggestions.length === 0) {
      const hasSearched = text.trim() !== '' && !isFetching;
      return (
        <EmptyState
          icon="search"
          title={hasSearched ? `Nothing matches “${text.trim()}”` : 'Find a waypoint'}
          message={INPUT_HELP}
        />
      );
    }
    return (
      <RowGroup>
        {suggestions.map(({ point, name, insertion }, index) => (
          <ListRow
            key={index}
            leading={<WaypointSymbol kind={point.kind} />}
            title={name ? `${point.ident} · ${name}` : point.ident}
            hint={`${formatPosition(point)} · after ${points[insertion.index - 1]?.ident}`}
            trailing={
              <Text size="hint" color="secondary" isTabular>
                +{formatDistance(insertion.addedNm, units)}
              </Text>
            }
            onPress={() => onAdd(point)}
            testID="plan-editor-waypoint-suggestion"
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet
      title="Add waypoint"
      onClose={onClose}
      header={
        <SearchField
          label="Ident or position"
          autoFocus
          autoCapitalize="characters"
          enterKeyHint="go"
          value={text}
          onChangeText={setText}
          onSubmitEditing={addFirstSuggestion}
        />
      }
    >
      {renderSuggestions()}
    </Sheet>
  );
}
