import type { Profile } from '@thirty-west/core/profile';
import type { Units } from '@thirty-west/core/units';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, TYPE_SCALE, useColors } from '@/shared/theme';

import { CHART_HEIGHT, layOutProfile, PLOT_LEFT, PLOT_RIGHT_MARGIN } from '../model/profileLayout';

const DISTANCE_LABEL_Y = CHART_HEIGHT - 3;

interface ProfileChartProps {
  profile: Profile;
  dep: string;
  dest: string;
  units: Units;
}

function ProfileDrawing({
  profile,
  dep,
  dest,
  units,
  width,
}: ProfileChartProps & { width: number }): ReactElement {
  const colors = useColors();
  const { linePath, areaPath, markers, altitudeTicks, distanceTicks } = layOutProfile(
    profile,
    width,
    units,
  );
  const plotRight = width - PLOT_RIGHT_MARGIN;
  const labelProps = {
    fill: colors.quiet,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.tiny.fontSize,
  };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path d={areaPath} fill={colors.accentWash} />
      {altitudeTicks.map(({ y, label }) => (
        <G key={label}>
          <Line
            x1={PLOT_LEFT}
            x2={plotRight}
            y1={y}
            y2={y}
            stroke={colors.quiet}
            strokeOpacity={0.16}
          />
          <SvgText x={PLOT_LEFT - 8} y={y + 4} textAnchor="end" {...labelProps}>
            {label}
          </SvgText>
        </G>
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {markers.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={4.5}
          fill={colors.page}
          stroke={colors.accent}
          strokeWidth={2}
        />
      ))}
      <SvgText x={PLOT_LEFT - PLOT_RIGHT_MARGIN} y={DISTANCE_LABEL_Y} {...labelProps}>
        {dep}
      </SvgText>
      {distanceTicks.map(({ x, label }) => (
        <SvgText key={x} x={x} y={DISTANCE_LABEL_Y} textAnchor="middle" {...labelProps}>
          {label}
        </SvgText>
      ))}
      <SvgText x={width} y={DISTANCE_LABEL_Y} textAnchor="end" {...labelProps}>
        {dest}
      </SvgText>
    </Svg>
  );
}

export function ProfileChart(props: ProfileChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label="Altitude against distance"
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <ProfileDrawing {...props} width={width} />}
    </View>
  );
}
