import type { ReactElement } from 'react';

import { Icon, Text, Touchable } from '@/shared/ui';

interface TargetOptionProps {
  name: string;
  fileName: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TargetOption({
  name,
  fileName,
  isSelected,
  onPress,
}: TargetOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      isLabelledByContent
      aria-checked={isSelected}
      className="flex-row items-center gap-md py-card"
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'accent' : 'quiet'}
      />
      <Text weight="bold" className="flex-1">
        {name}
      </Text>
      <Text size="hint" color="quiet">
        {fileName}
      </Text>
    </Touchable>
  );
}
