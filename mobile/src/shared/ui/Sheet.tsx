import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view above the scrolling content, for a search field. It makes the sheet full height. */
  header?: ReactNode;
  /** Stays in view below the scrolling content, for buttons. */
  footer?: ReactNode;
  testID?: string;
}

/** A modal sheet that is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  header,
  footer,
  testID,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay accessibilityLabel={title} alignment="bottom" onDismiss={onClose}>
      <View
        className={clsx(
          'w-full max-w-column shrink rounded-t-sheet border border-b-0 border-line bg-page',
          Boolean(header) && 'grow',
        )}
        style={{ paddingBottom: Math.max(bottom, SPACING.lg) }}
        testID={testID}
      >
        <View className="flex-row items-center py-sm pl-lg pr-xs">
          <Text role="heading" size="title" weight="bold" className="flex-1">
            {title}
          </Text>
          <IconButton label="Close" icon="close" color="quiet" variant="plain" onPress={onClose} />
        </View>
        {header && <View className="px-lg pb-md">{header}</View>}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-md px-lg"
        >
          {children}
        </ScrollView>
        {footer && <View className="gap-sm px-lg pt-lg">{footer}</View>}
      </View>
    </Overlay>
  );
}
