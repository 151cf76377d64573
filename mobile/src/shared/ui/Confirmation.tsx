import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { IllustratedMessage, type IllustratedMessageProps } from './EmptyState';
import { Notice } from './Notice';
import { Overlay } from './Overlay';

interface ConfirmationProps extends Omit<IllustratedMessageProps, 'tone'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isBusy?: boolean;
  error?: string | null;
}

/** Asks before a destructive step. It is open for as long as it is rendered. */
export function Confirmation({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isBusy,
  error,
  ...messageProps
}: ConfirmationProps): ReactElement {
  return (
    <Overlay accessibilityLabel={messageProps.title} alignment="center" onDismiss={onCancel}>
      <View className="w-11/12 max-w-dialog shrink rounded-sheet border border-line bg-page">
        <ScrollView bounces={false} contentContainerClassName="gap-lg px-xl pb-sm pt-xxl">
          <IllustratedMessage tone="danger" {...messageProps} />
          {error ? <Notice tone="danger" message={error} /> : null}
          <View>
            <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
            <Button variant="plain" label={cancelLabel} onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
