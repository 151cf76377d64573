import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { computeDistanceNm, type Position } from '@thirty-west/core/geo';
import { formatDistance } from '@thirty-west/core/units';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { WaypointSymbol, type MapPoint } from '@/entities/map';
import { useSettings } from '@/entities/settings';
import { useServices } from '@/shared/services';
import { EmptyState, ErrorState, ListRow, SearchField, Sheet, Skeleton, Text } from '@/shared/ui';

import { searchPoints } from '../model/searchPoints';

const SKELETON_HEIGHTS = [36, 36, 36];

interface MapSearchSheetProps {
  /** Navpoints that share an ident are listed by their distance from here. */
  origin: Position;
  onSelect: (point: MapPoint) => void;
  onClose: () => void;
}

export function MapSearchSheet({ origin, onSelect, onClose }: MapSearchSheetProps): ReactElement {
  const { navDatabase } = useServices();
  const units = useSettings();
  const [text, setText] = useState('');
  const isBlank = text.trim() === '';
  const {
    data: results,
    isError,
    isFetching,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: ['mapSearch', text, origin],
    queryFn: () => searchPoints(navDatabase, text, origin),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function selectFirstResult(): void {
    if (!isPlaceholderData && results?.[0]) onSelect(results[0].point);
  }

  return (
    <Sheet
      title="Find on the map"
      onClose={onClose}
      testID="map-search-sheet"
      header={
        <SearchField
          label="Airport, navaid or fix"
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={selectFirstResult}
        />
      }
    >
      {isBlank && (
        <Text color="quiet">Type a code, city or name, such as EGLL, Tokyo or MALOT.</Text>
      )}
      {!isBlank && isFetching && !results?.length && <Skeleton heights={SKELETON_HEIGHTS} />}
      {!isBlank && isError && (
        <ErrorState
          title="Couldn’t search"
          message="The navigation data couldn’t be read."
          onRetry={() => void refetch()}
        />
      )}
      {!isBlank && !isPlaceholderData && results?.length === 0 && (
        <EmptyState
          icon="search"
          title="Nothing found"
          message="Check the spelling, or try the ICAO code or ident."
        />
      )}
      <View>
        {results?.map(({ point, description }, index) => (
          <ListRow
            key={index}
            title={point.ident}
            hint={description}
            leading={<WaypointSymbol kind={point.kind} />}
            trailing={
              <Text size="hint" color="quiet" isTabular>
                {formatDistance(computeDistanceNm(origin, point), units)}
              </Text>
            }
            onPress={() => onSelect(point)}
          />
        ))}
      </View>
    </Sheet>
  );
}
