import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, ThemeScope } from '@/shared/theme';

interface OverlayProps {
  accessibilityLabel: string;
  alignment: 'bottom' | 'center';
  /** Called for a tap on the scrim and for Android's back button. */
  onDismiss: () => void;
}

/** The modal layer and scrim behind sheets and dialogs. */
export function Overlay({
  accessibilityLabel,
  alignment,
  onDismiss,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement {
  const { top } = useSafeAreaInsets();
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
            style={{ paddingTop: top + SPACING.xxl }}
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
