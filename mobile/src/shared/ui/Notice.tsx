import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  good: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  testID?: string;
}

/** A message in the flow of a screen. */
export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  testID,
}: NoticeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  useAnnouncement(tone === 'danger' ? (title ?? message) : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx(
        'flex-row gap-sm rounded-control px-md pt-md',
        !action && 'pb-md',
        backgroundClass,
      )}
      testID={testID}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size="md" color={color} />
      <View className="flex-1 items-start">
        {title ? (
          <Text weight="bold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text size="detail" color={color}>
          {message}
        </Text>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            className="justify-center"
            onPress={action.onPress}
            testID={action.testID}
          >
            <Text size="detail" weight="bold" color={color} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
