import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import type { Tone } from './tones';

export interface IllustratedMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function IllustratedMessage({
  icon,
  tone = 'accent',
  title,
  message,
}: IllustratedMessageProps): ReactElement {
  return (
    <View className="max-w-dialog items-center gap-xs">
      <IconDisc icon={icon} tone={tone} />
      <Text role="heading" size="title" weight="bold" className="pt-md text-center">
        {title}
      </Text>
      <Text color="quiet" className="text-center">
        {message}
      </Text>
    </View>
  );
}

interface EmptyStateProps extends IllustratedMessageProps {
  action?: Action;
  testID?: string;
}

export function EmptyState({ action, testID, ...messageProps }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-xl px-lg py-xxxl" testID={testID}>
      <IllustratedMessage {...messageProps} />
      {action && <Button {...action} className="w-1/2 max-w-dialog" />}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ onRetry, ...textProps }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      action={{ label: 'Try again', onPress: onRetry }}
      {...textProps}
    />
  );
}
