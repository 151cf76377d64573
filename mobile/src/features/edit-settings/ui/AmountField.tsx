import { useState, type ReactElement } from 'react';

import { FieldRow, Stepper, ValueSheet, type IconName } from '@/shared/ui';

import { createAmountSchema } from '../model/amountSchema';

interface AmountFieldProps {
  name: string;
  hint: string;
  icon: IconName;
  unit: '%' | 'min';
  value: number;
  step: number;
  max: number;
  onChange: (value: number) => void;
}

/** An amount that is stepped with two buttons, or typed after a tap on it. */
export function AmountField({
  name,
  hint,
  icon,
  unit,
  value,
  step,
  max,
  onChange,
}: AmountFieldProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const steps = Array.from({ length: max / step + 1 }, (_, index) => index * step);

  return (
    <>
      <FieldRow
        icon={icon}
        title={unit === '%' ? `${value}%` : `${value} ${unit}`}
        hint={hint}
        onPress={() => setIsTyping(true)}
        controls={
          <Stepper label={name.toLowerCase()} value={value} steps={steps} onChange={onChange} />
        }
      />
      {isTyping && (
        <ValueSheet
          title={name}
          field={{ label: hint, suffix: unit, inputMode: 'decimal' }}
          initialText={String(value)}
          schema={createAmountSchema(max)}
          onSubmit={onChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
