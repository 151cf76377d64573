import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

export interface PlanHeadingProps {
  dep: string;
  dest: string;
  depCaption: string;
  middleCaption: string;
  destCaption: string;
}

function DashedLine(): ReactElement {
  const { coast } = useColors();
  return (
    <View className="h-xxs flex-1">
      <Svg width="100%" height="100%">
        <Line x1="0" y1="50%" x2="100%" y2="50%" stroke={coast} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}

/** The two airport codes with an aircraft between them, over three captions. */
export function PlanHeading({
  dep,
  dest,
  depCaption,
  middleCaption,
  destCaption,
}: PlanHeadingProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center gap-sm">
        <Text size="code" weight="bold">
          {dep}
        </Text>
        <DashedLine />
        <Icon name="airplane" size="md" color="accent" />
        <DashedLine />
        <Text size="code" weight="bold">
          {dest}
        </Text>
      </View>
      <View className="flex-row gap-sm">
        <Text size="hint" color="quiet" className="flex-1">
          {depCaption}
        </Text>
        <Text size="hint" color="quiet" className="max-w-[40%] text-center">
          {middleCaption}
        </Text>
        <Text size="hint" color="quiet" className="flex-1 text-right">
          {destCaption}
        </Text>
      </View>
    </View>
  );
}
