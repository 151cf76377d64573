import { memo, type ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import { FONT_FAMILIES, useColors } from '@/shared/theme';

import {
  DASH_PATTERN,
  formatPoint,
  projectScene,
  type ProjectedLabel,
  type Projection,
  type Scene,
} from '../model';
import { SymbolPath } from './SymbolPath';

/** Half of Inter's cap height: from the centre of a line of capitals down to its baseline. */
const BASELINE_OFFSET_EM = 0.364;
const HALO_WIDTH_PX = 3;

interface LabelTextProps {
  label: ProjectedLabel;
  color: string;
  haloColor: string;
}

function LabelText({ label, color, haloColor }: LabelTextProps): ReactElement {
  const { text, style, center, rotationDeg } = label;
  const textProps = {
    x: center.x,
    y: center.y + BASELINE_OFFSET_EM * style.fontSizePx,
    transform:
      rotationDeg === 0 ? undefined : `rotate(${rotationDeg} ${formatPoint(center.x, center.y)})`,
    textAnchor: 'middle',
    fontSize: style.fontSizePx,
    fontFamily: style.isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.medium,
  } as const;
  // react-native-svg has no paint-order, so a halo is a second copy of the text.
  return (
    <>
      {style.background === 'halo' && (
        <Text
          {...textProps}
          fill="none"
          stroke={haloColor}
          strokeOpacity={0.85}
          strokeWidth={HALO_WIDTH_PX}
          strokeLinejoin="round"
        >
          {text}
        </Text>
      )}
      <Text {...textProps} testID="map-label" fill={color}>
        {text}
      </Text>
    </>
  );
}

interface ScenePathsProps {
  scene: Scene;
  projection: Projection;
}

export const ScenePaths = memo(function ScenePaths({
  scene,
  projection,
}: ScenePathsProps): ReactElement {
  const colors = useColors();
  const { lines, symbols, labelBoxPath, labels } = projectScene(scene, projection);
  return (
    <>
      {lines.map(({ style, path }, index) => (
        <Path
          key={index}
          testID={`map-line-${style.name}`}
          d={path}
          fill="none"
          stroke={colors[style.color]}
          strokeWidth={style.widthPx}
          strokeOpacity={style.opacity}
          strokeDasharray={
            style.isDashed ? DASH_PATTERN.map((length) => length * style.widthPx) : undefined
          }
          strokeLinejoin="round"
        />
      ))}
      {symbols.map((symbolProps, index) => (
        <SymbolPath key={index} {...symbolProps} />
      ))}
      {labelBoxPath !== '' && (
        <Path d={labelBoxPath} fill={colors.land} stroke={colors.coast} strokeWidth={0.8} />
      )}
      {labels.map((label, index) => (
        <LabelText
          key={index}
          label={label}
          color={colors[label.style.color]}
          haloColor={colors.land}
        />
      ))}
    </>
  );
});
