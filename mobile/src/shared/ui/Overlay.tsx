import { clsx } from 'clsx';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, ThemeScope } from '@/shared/theme';

interface OverlayProps {
  accessibilityLabel: string;
  alignment: 'bottom' | 'center';
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/** The modal layer and scrim behind sheets and dialogs. */
export function Overlay({
  accessibilityLabel,
  alignment,
  onDismiss,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();

  // KeyboardAvoidingView avoids only a keyboard that opens after it has mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={accessibilityLabel}
      onRequestClose={onDismiss}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
          <View
            className={clsx(
              'flex-1 items-center',
              alignment === 'bottom' ? 'justify-end' : 'justify-center',
            )}
            style={{
              paddingTop: top + SPACING.xxl,
              paddingRight: right,
              paddingBottom: alignment === 'center' ? bottom : 0,
              paddingLeft: left,
            }}
            collapsable={false}
            onAccessibilityEscape={onDismiss}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0 web:outline-none"
              onPress={onDismiss}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
