import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, type Action } from './Button';
import { FormTextField } from './FormTextField';
import { Sheet } from './Sheet';
import type { TextFieldProps } from './TextField';

interface ValueSheetProps {
  title: string;
  field: Pick<TextFieldProps, 'label' | 'suffix' | 'placeholder' | 'inputMode'>;
  initialText: string;
  /** Parses the text. The message of its first issue is shown below the field. */
  schema: z.ZodType<number, string>;
  onSubmit: (value: number) => void;
  onClose: () => void;
  /** Returns the value to its default. */
  resetAction?: Action;
}

/** A sheet for typing one value. It closes itself after either button. */
export function ValueSheet({
  title,
  field,
  initialText,
  schema,
  onSubmit,
  onClose,
  resetAction,
  children,
}: PropsWithChildren<ValueSheetProps>): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const submitValue = handleSubmit(({ text: value }) => {
    onSubmit(value);
    onClose();
  });

  function resetValue(): void {
    resetAction?.onPress();
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View className="flex-row gap-sm">
          {resetAction && (
            <Button
              variant="secondary"
              label={resetAction.label}
              className="flex-1"
              onPress={resetValue}
            />
          )}
          <Button label="Done" className="flex-1" onPress={() => void submitValue()} />
        </View>
      }
    >
      {children}
      <FormTextField
        control={control}
        name="text"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submitValue()}
        {...field}
      />
    </Sheet>
  );
}
