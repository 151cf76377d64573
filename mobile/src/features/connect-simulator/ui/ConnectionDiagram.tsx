import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SPACING, useColors } from '@/shared/theme';
import { Icon, Text, TONES, type IconName, type Tone } from '@/shared/ui';

import type { ConnectionStatus } from '../model/connectionStatus';

export const STATE_TONES = {
  disconnected: 'neutral',
  connecting: 'accent',
  connected: 'good',
  lost: 'caution',
} as const;

function Device({
  icon,
  label,
  tone,
}: {
  icon: IconName;
  label: string;
  tone: Tone;
}): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className="min-w-row items-center gap-xs">
      <View
        className={clsx(
          'h-target w-target items-center justify-center rounded-full',
          backgroundClass,
        )}
      >
        <Icon name={icon} color={color} />
      </View>
      <Text size="tiny" weight="medium" color="quiet" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

function Link({ tone }: { tone: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View className="flex-1">
      <Svg width="100%" height={SPACING.target}>
        <Line
          x1="2%"
          x2="98%"
          y1="50%"
          y2="50%"
          stroke={tone === 'neutral' ? colors.coast : colors[TONES[tone].color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={tone === 'good' ? undefined : [1, 6]}
        />
      </Svg>
    </View>
  );
}

/** Shows which of the two links, phone to bridge or bridge to simulator, is missing. */
export function ConnectionDiagram({ status }: { status: ConnectionStatus }): ReactElement {
  const stateTone = STATE_TONES[status.state];
  const bridgeTone = status.isBridgeReachable ? 'good' : stateTone;
  const simulatorTone = bridgeTone === 'good' ? stateTone : 'neutral';
  const phoneTone = status.state === 'disconnected' ? 'accent' : 'good';
  return (
    <View className="flex-row gap-xs" aria-hidden>
      <Device icon="phone-portrait-outline" label="This app" tone={phoneTone} />
      <Link tone={bridgeTone} />
      <Device icon="desktop-outline" label="Bridge" tone={bridgeTone} />
      <Link tone={simulatorTone} />
      <Device icon="airplane" label="Simulator" tone={simulatorTone} />
    </View>
  );
}
