import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-xs pt-xs">
      <Icon name="alert-circle" size="sm" color="danger" />
      <Text size="hint" weight="bold" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
