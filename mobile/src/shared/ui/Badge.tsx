import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', icon, testID }: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={clsx('flex-row items-center gap-xs rounded-full px-sm py-xs', backgroundClass)}
    >
      {icon && <Icon name={icon} size="xs" color={color} />}
      <Text size="hint" weight="semibold" color={color} testID={testID}>
        {label}
      </Text>
    </View>
  );
}
