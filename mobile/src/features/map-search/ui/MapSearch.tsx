import type { Position } from '@thirty-west/core/geo';
import { useState, type ReactElement } from 'react';

import type { MapPoint } from '@/entities/map';
import { Icon, Text, Touchable } from '@/shared/ui';

import { MapSearchSheet } from './MapSearchSheet';

interface MapSearchProps {
  origin: Position;
  onSelect: (point: MapPoint) => void;
}

/** A pill that opens the search sheet. */
export function MapSearch({ origin, onSelect }: MapSearchProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel="Search"
        className="flex-1 flex-row items-center gap-sm rounded-full border border-line bg-page px-card"
        onPress={() => setIsOpen(true)}
      >
        <Icon name="search" size="md" />
        <Text color="quiet" numberOfLines={1} className="flex-1">
          Search
        </Text>
      </Touchable>
      {isOpen && (
        <MapSearchSheet
          origin={origin}
          onClose={() => setIsOpen(false)}
          onSelect={(point) => {
            setIsOpen(false);
            onSelect(point);
          }}
        />
      )}
    </>
  );
}
