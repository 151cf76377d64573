import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextColor } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  color?: TextColor;
  /** Identifies the value. */
  testID?: string;
}

/** A headline figure. Put several in a wrapping row. */
export function StatTile({ label, value, color, testID }: StatTileProps): ReactElement {
  return (
    <View accessible className="min-w-[28%] grow gap-xxs rounded-control bg-fill p-md">
      <Text size="hint" color="quiet">
        {label}
      </Text>
      <Text size="value" weight="bold" color={color} testID={testID}>
        {value}
      </Text>
    </View>
  );
}
