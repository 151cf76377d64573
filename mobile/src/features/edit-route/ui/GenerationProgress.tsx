import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ProgressBar, Text } from '@/shared/ui';

interface GenerationProgressProps {
  fraction: number;
  onCancel: () => void;
}

export function GenerationProgress({ fraction, onCancel }: GenerationProgressProps): ReactElement {
  return (
    <View className="flex-row items-center gap-lg">
      <View className="flex-1 gap-xs">
        <Text size="detail" weight="semibold">
          Finding a route…
        </Text>
        <ProgressBar accessibilityLabel="Route search" fraction={fraction} />
      </View>
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </View>
  );
}
