import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/entities/settings';
import type { Camera } from '@/shared/map/model';
import { Text } from '@/shared/ui';

import { computeMapScale } from '../model/mapScale';

export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const { label, widthPx } = computeMapScale(camera, useSettings());
  return (
    <View className="flex-row items-center gap-sm rounded-full bg-page px-sm py-xs">
      <View className="h-xs border border-t-0 border-secondary" style={{ width: widthPx }} />
      <Text size="tiny" weight="semibold" color="secondary" testID="map-scale">
        {label}
      </Text>
    </View>
  );
}
