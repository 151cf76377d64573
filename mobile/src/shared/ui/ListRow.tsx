import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  hint?: string;
  icon?: IconName;
  /** Drawn where `icon` would be. */
  leading?: ReactNode;
  /** Must hold no control when the row itself has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  testID?: string;
}

const ROW_CLASSES = 'min-h-row flex-row items-center gap-md py-sm';

export function ListRow({
  title,
  hint,
  icon,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        {hint ? (
          <Text size="hint" color="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size="md" />}
    </>
  );

  if (!onPress) {
    return (
      <View className={ROW_CLASSES} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable isLabelledByContent className={ROW_CLASSES} onPress={onPress} testID={testID}>
      {content}
    </Touchable>
  );
}
