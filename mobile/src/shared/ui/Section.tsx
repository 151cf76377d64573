import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A quiet note on the title's line. */
  note?: string;
  /** One text button at the end of the title's line. */
  action?: ReactNode;
  testID?: string;
}

export function Section({
  title,
  note,
  action,
  testID,
  children,
}: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <View testID={testID}>
      <View className="min-h-target flex-row items-center justify-between gap-sm">
        <Text role="heading" size="title" weight="bold" className="max-w-full">
          {title}
        </Text>
        {note ? (
          <Text size="hint" color="quiet" className={action ? 'flex-1' : 'flex-1 text-right'}>
            {note}
          </Text>
        ) : null}
        {action}
      </View>
      <View className="gap-md">{children}</View>
    </View>
  );
}
