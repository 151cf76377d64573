import { zodResolver } from '@hookform/resolvers/zod';
import {
  bridgeAddressSchema,
  EXAMPLE_BRIDGE_HOST,
  type NetworkAddress,
} from '@thirty-west/core/simulator';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import { Button, FormTextField } from '@/shared/ui';

const formSchema = z.object({ address: bridgeAddressSchema });

interface AddressFormProps {
  rememberedText: string;
  /** False once connecting is no longer the screen's main action. */
  isPrimary: boolean;
  onSubmit: (address: NetworkAddress) => void;
}

export function AddressForm({
  rememberedText,
  isPrimary,
  onSubmit,
}: AddressFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { address: rememberedText },
  });
  const submitAddress = handleSubmit(({ address }) => {
    Keyboard.dismiss();
    onSubmit(address);
  });

  return (
    <View className="flex-row items-start gap-sm">
      <FormTextField
        control={control}
        name="address"
        label="Bridge address"
        isLabelHidden
        placeholder={`e.g. ${EXAMPLE_BRIDGE_HOST}`}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        className="flex-1"
        onSubmitEditing={() => void submitAddress()}
      />
      <Button
        label="Connect"
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={() => void submitAddress()}
      />
    </View>
  );
}
