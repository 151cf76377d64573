import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Grey blocks that stand where the content will be. `heights` has one element for each block. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-lg">
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-fill" style={{ height }} />
      ))}
    </View>
  );
}
