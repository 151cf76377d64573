import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
  /** Identifies the value. */
  testID?: string;
}

/** One line of a table of figures. */
export function ValueRow({
  label,
  value,
  isEmphasized = false,
  testID,
}: ValueRowProps): ReactElement {
  const weight = isEmphasized ? 'bold' : 'regular';
  const color = isEmphasized ? 'text' : 'secondary';
  return (
    <View accessible className="min-h-xxxl flex-row items-center justify-between gap-md py-xs">
      <Text weight={weight} color={color} className="shrink">
        {label}
      </Text>
      <Text weight={weight} color={color} isTabular className="shrink text-right" testID={testID}>
        {value}
      </Text>
    </View>
  );
}
