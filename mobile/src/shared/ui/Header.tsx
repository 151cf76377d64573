import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Column } from './Screen';
import { Text } from './Text';

/** `children` is the one action or note at the end of the line. */
type HeaderProps = PropsWithChildren<{ title: string }>;

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <Column className="pb-md pt-lg">
      <View className="min-h-target flex-row items-center gap-sm">
        <Text
          role="heading"
          size="headline"
          weight="bold"
          className="flex-1"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {children}
      </View>
    </Column>
  );
}

export function StackHeader({ title, children }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Column className="flex-row items-center py-xs">
      <View className="-ml-card">
        <IconButton label="Back" icon="chevron-back" variant="plain" onPress={navigation.goBack} />
      </View>
      <Text role="heading" size="title" weight="bold" className="flex-1 pr-sm" numberOfLines={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
