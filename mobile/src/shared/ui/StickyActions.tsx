import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/theme';

import { Column } from './Screen';

interface StickyActionsProps {
  /** An error or progress, right above the buttons. */
  status?: ReactNode;
}

/** A row of buttons below a screen's scroll view. Give each `className="flex-1"`. */
export function StickyActions({
  status,
  children,
}: PropsWithChildren<StickyActionsProps>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-line pt-md"
      style={{ paddingBottom: Math.max(bottom, SPACING.md) }}
    >
      <Column className="gap-md">
        {status}
        <View className="flex-row gap-sm">{children}</View>
      </Column>
    </View>
  );
}
