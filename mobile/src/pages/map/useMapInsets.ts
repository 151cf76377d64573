import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PANEL_HEIGHT_FRACTION } from '@/features/information-panel';
import type { Insets, Size } from '@/shared/map/model';
import { SPACING } from '@/shared/theme';

/** Room for a point's symbol and label. */
const MARGIN_PX = SPACING.xxxl;
const ESTIMATED_HEADER_HEIGHT = 2 * SPACING.target + SPACING.sm;
const MAX_BUTTON_COUNT = 4;
const BUTTON_COLUMN_SIZE = {
  width: SPACING.lg + SPACING.target,
  height: SPACING.xxxl + MAX_BUTTON_COUNT * (SPACING.target + SPACING.sm),
};

interface MapInsets {
  /** The margins of the map that the header and the tab bar leave clear. */
  insets: Insets;
  /** The same while the information panel is open. */
  panelInsets: Insets;
  /** Two ways to keep a route clear of the buttons too: above them, or beside them. */
  routeInsetOptions: Insets[];
  setHeaderHeight: (height: number) => void;
}

export function useMapInsets({ height }: Size): MapInsets {
  const { top, left, right } = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);

  return useMemo(() => {
    const insets = {
      top: top + SPACING.sm + headerHeight + MARGIN_PX,
      right: right + MARGIN_PX,
      bottom: tabBarHeight + SPACING.target + MARGIN_PX,
      left: left + MARGIN_PX,
    };
    const panelInsets = { ...insets, bottom: height * PANEL_HEIGHT_FRACTION + MARGIN_PX };
    const routeInsetOptions = [
      { ...insets, bottom: tabBarHeight + BUTTON_COLUMN_SIZE.height + MARGIN_PX },
      { ...insets, right: right + BUTTON_COLUMN_SIZE.width + SPACING.xxl },
    ];
    return { insets, panelInsets, routeInsetOptions, setHeaderHeight };
  }, [top, left, right, tabBarHeight, headerHeight, height]);
}
