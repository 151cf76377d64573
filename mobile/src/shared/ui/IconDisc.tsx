import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

export function IconDisc({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={clsx('h-disc w-disc items-center justify-center rounded-full', backgroundClass)}
    >
      <Icon name={icon} size="xxl" color={color} />
    </View>
  );
}
