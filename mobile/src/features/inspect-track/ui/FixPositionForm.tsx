import { zodResolver } from '@hookform/resolvers/zod';
import type { TypedFix } from '@thirty-west/core/oceanic';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField } from '@/shared/ui';

interface FixPositionFormProps {
  ident: string;
  initialText: string;
  schema: z.ZodType<TypedFix, string>;
  onSubmit: (fix: TypedFix) => void;
}

export function FixPositionForm({
  ident,
  initialText,
  schema,
  onSubmit,
}: FixPositionFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ position: schema })),
    defaultValues: { position: initialText },
  });
  const submitPosition = handleSubmit(({ position }) => onSubmit(position));

  return (
    <>
      <FormTextField
        control={control}
        name="position"
        label={`Position of ${ident}`}
        placeholder="5430N02000W or 54.5, -20"
        autoCapitalize="characters"
        onSubmitEditing={() => void submitPosition()}
      />
      <Button variant="secondary" label={`Place ${ident}`} onPress={() => void submitPosition()} />
    </>
  );
}
