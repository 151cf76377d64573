import { useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/shared/map/model';

import { MapScreen } from './MapScreen';

export function MapPage(): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A tab that is not shown may report a size of 0.
    const isVisible = width > 0 && height > 0;
    if (isVisible && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return (
    <View className="flex-1 overflow-hidden bg-sea" onLayout={handleLayout} testID="map-screen">
      {size && <MapScreen size={size} />}
    </View>
  );
}
