import { formatUtcDayAndTime } from '@thirty-west/core/time';
import { WEATHER_COLOR_SCALES, type ColorScale } from '@thirty-west/core/weather';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { WEATHER_OFFLINE_MESSAGE } from '@/entities/weather';
import { useNow } from '@/shared/services';
import { SPACING } from '@/shared/theme';
import { Card, Icon, Text, type IconName } from '@/shared/ui';

import type { WeatherLayerState } from '../model/useWeatherLayer';

/** Each stop lies over the middle of its figure. */
function ColorBar({ stops }: Pick<ColorScale, 'stops'>): ReactElement {
  return (
    <View className="gap-xxs">
      <View className="overflow-hidden rounded-full bg-fill">
        <Svg width="100%" height={SPACING.sm}>
          <Defs>
            <LinearGradient id="weather-scale">
              {stops.map(({ value, color, opacity }, index) => (
                <Stop
                  key={value}
                  offset={(index + 0.5) / stops.length}
                  stopColor={color}
                  stopOpacity={opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#weather-scale)" />
        </Svg>
      </View>
      <View className="flex-row">
        {stops.map(({ value }) => (
          <Text key={value} size="tiny" color="quiet" className="flex-1 text-center">
            {value}
          </Text>
        ))}
      </View>
    </View>
  );
}

function StatusCard({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <Card
      role="status"
      padding="rows"
      className="min-h-target max-w-full flex-row items-center gap-sm"
    >
      <Icon name={icon} size="md" />
      <Text size="detail" weight="semibold" className="shrink">
        {message}
      </Text>
    </Card>
  );
}

export function WeatherLegend({ state }: { state: WeatherLayerState }): ReactElement | null {
  const now = useNow();
  if (state.kind === 'off') return null;
  if (state.kind === 'loading')
    return <StatusCard icon="cloud-download-outline" message="Loading weather…" />;
  if (state.kind === 'offline')
    return <StatusCard icon="cloud-offline-outline" message={WEATHER_OFFLINE_MESSAGE} />;

  const { title, unit, stops } = WEATHER_COLOR_SCALES[state.layer];
  return (
    <Card padding="rows" className="w-full max-w-dialog gap-xs py-sm" testID="map-weather-legend">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-sm">
        <Text size="hint" weight="bold">
          {title}, {unit}
        </Text>
        <Text size="tiny" color="quiet">
          Forecast · {formatUtcDayAndTime(state.validAt, now)}
        </Text>
      </View>
      <ColorBar stops={stops} />
    </Card>
  );
}
