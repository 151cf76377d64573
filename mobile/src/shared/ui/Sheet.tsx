import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** In a lower window, a fixed footer and the keyboard leave no room for a field. */
const MIN_FIXED_FOOTER_WINDOW_HEIGHT = 480;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view above the scrolling content, for a search field. It makes the sheet full height. */
  header?: ReactNode;
  /** Buttons, which stay in view below the scrolling content if the window is high enough. */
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
  const isFooterFixed = useWindowDimensions().height >= MIN_FIXED_FOOTER_WINDOW_HEIGHT;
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
          {footer && !isFooterFixed && <View className="gap-sm">{footer}</View>}
        </ScrollView>
        {footer && isFooterFixed && <View className="gap-sm px-lg pt-lg">{footer}</View>}
      </View>
    </Overlay>
  );
}
