import { AIRCRAFT_CATEGORIES, type AircraftCategory } from '@thirty-west/core/aircraft';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/shared/ui';

import { CATEGORY_LABELS } from '../model/aircraftSections';

interface CategoryFilterProps {
  /** Null shows every category. */
  value: AircraftCategory | null;
  onChange: (category: AircraftCategory | null) => void;
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-sm">
      {AIRCRAFT_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_LABELS[category]}
          isSelected={category === value}
          onPress={() => onChange(category === value ? null : category)}
        />
      ))}
    </View>
  );
}
