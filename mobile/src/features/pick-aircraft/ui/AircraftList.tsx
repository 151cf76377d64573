import type { Units } from '@thirty-west/core/units';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { formatAircraftFigures } from '@/entities/plan';
import { Badge, Divider, ListRow, Text, useScrollContentProps } from '@/shared/ui';

import type { AircraftSection } from '../model/aircraftSections';

interface AircraftListProps {
  sections: AircraftSection[];
  selectedId: string | null;
  units: Units;
  onSelect: (aircraftId: string) => void;
}

export function AircraftList({
  sections,
  selectedId,
  units,
  onSelect,
}: AircraftListProps): ReactElement {
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      initialNumToRender={16}
      stickySectionHeadersEnabled
      ItemSeparatorComponent={Divider}
      renderSectionHeader={({ section }) => (
        <Text role="heading" size="title" weight="bold" className="bg-page pb-xs pt-md">
          {section.title}
        </Text>
      )}
      renderItem={({ item: aircraft }) => (
        <ListRow
          title={aircraft.name}
          hint={formatAircraftFigures(aircraft, units)}
          trailing={
            aircraft.id === selectedId ? (
              <Badge label={aircraft.id} tone="accent" icon="checkmark" />
            ) : (
              <Badge label={aircraft.id} />
            )
          }
          onPress={() => onSelect(aircraft.id)}
          testID={`aircraft-picker-row-${aircraft.id}`}
        />
      )}
      {...useScrollContentProps(0)}
    />
  );
}
