import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

const SIZE_CLASSES = {
  headline: 'text-headline',
  code: 'text-code',
  title: 'text-title',
  value: 'text-value',
  body: 'text-body',
  detail: 'text-detail',
  hint: 'text-hint',
  tiny: 'text-tiny',
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  text: 'text-text',
  secondary: 'text-secondary',
  quiet: 'text-quiet',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  good: 'text-good',
  caution: 'text-caution',
  danger: 'text-danger',
  airway: 'text-airway',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
  /** Figures of equal width, for columns and changing values. */
  isTabular?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isTabular = false,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      className={clsx(SIZE_CLASSES[size], WEIGHT_CLASSES[weight], COLOR_CLASSES[color], className)}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      maxFontSizeMultiplier={2}
      {...textProps}
    />
  );
}
