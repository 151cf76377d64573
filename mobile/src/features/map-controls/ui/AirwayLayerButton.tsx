import type { ReactElement } from 'react';

import type { AirwayLayer } from '@/entities/map';
import { Text, Touchable } from '@/shared/ui';

interface AirwayLayerButtonProps {
  value: AirwayLayer;
  onChange: (value: AirwayLayer) => void;
}

export function AirwayLayerButton({ value, onChange }: AirwayLayerButtonProps): ReactElement {
  const isHigh = value === 'HIGH';
  return (
    <Touchable
      accessibilityLabel={isHigh ? 'High airways, switch to low' : 'Low airways, switch to high'}
      className="items-center justify-center rounded-full border border-line bg-page px-xs"
      onPress={() => onChange(isHigh ? 'LOW' : 'HIGH')}
    >
      <Text size="hint" weight="bold" color="airway">
        {isHigh ? 'High' : 'Low'}
      </Text>
    </Touchable>
  );
}
