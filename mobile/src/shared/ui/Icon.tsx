import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { ICON_SIZES, useColors, type ColorName } from '@/shared/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

/** Decorative: the text or control around it carries the meaning for screen readers. */
export function Icon({ name, size = 'lg', color = 'quiet' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={ICON_SIZES[size]} color={colors[color]} aria-hidden />;
}
