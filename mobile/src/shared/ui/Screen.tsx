import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTHS, SPACING } from '@/shared/theme';

/** The root of a screen: clear of the status bar and side cut-outs, and above the keyboard. */
export function Screen({ testID, children }: PropsWithChildren<{ testID: string }>): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View
        className="flex-1"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        testID={testID}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The gutters of a phone, and a centred column on a tablet. */
export function Column({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View className={clsx('w-full max-w-column self-center px-lg', className)} {...viewProps} />
  );
}

/** Props that lay out any scroll view or list as a `Column` that ends clear of the bottom bars. */
export function useScrollContentProps(gap: number = SPACING.md): ScrollViewProps {
  const insets = useSafeAreaInsets();
  const bottomBarHeight = use(BottomTabBarHeightContext) ?? insets.bottom;
  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a hardware keyboard scroll content that holds no control.
    tabIndex: 0,
    contentContainerStyle: {
      flexGrow: 1,
      gap,
      width: '100%',
      maxWidth: MAX_WIDTHS.column,
      alignSelf: 'center',
      paddingHorizontal: SPACING.lg,
      paddingBottom: bottomBarHeight + SPACING.lg,
    },
  };
}

export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return <ScrollView {...useScrollContentProps()}>{children}</ScrollView>;
}
