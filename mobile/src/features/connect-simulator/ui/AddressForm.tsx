import { zodResolver } from '@hookform/resolvers/zod';
import {
  bridgeAddressSchema,
  EXAMPLE_BRIDGE_ADDRESS,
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
  onSubmit: (address: NetworkAddress) => void;
}

export function AddressForm({ rememberedText, onSubmit }: AddressFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { address: rememberedText },
    resetOptions: { keepDirtyValues: true },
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
        placeholder={EXAMPLE_BRIDGE_ADDRESS}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        className="flex-1"
        onSubmitEditing={() => void submitAddress()}
      />
      <Button label="Connect" onPress={() => void submitAddress()} />
    </View>
  );
}
