import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '@/shared/ui';

interface PlanPillProps {
  title: string;
  onOpen: () => void;
  onHide: () => void;
}

export function PlanPill({ title, onOpen, onHide }: PlanPillProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-full border border-line bg-page">
      <Touchable
        accessibilityLabel={`${title}, open the summary`}
        className="justify-center pl-card"
        onPress={onOpen}
      >
        <Text size="detail" weight="bold" color="accent">
          {title}
        </Text>
      </Touchable>
      <IconButton
        label="Hide the route"
        icon="close"
        color="quiet"
        variant="plain"
        onPress={onHide}
      />
    </View>
  );
}
