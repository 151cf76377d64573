import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/theme';
import { PassthroughView } from '@/shared/ui';

interface MapOverlayProps {
  /** Above the toolbar, or beside it in landscape. */
  banner?: ReactNode;
  toolbar: ReactNode;
  chips: ReactNode;
  /** A column in the bottom left corner. */
  notes: ReactNode;
  /** In the bottom right corner, above the hosted map's credits. */
  buttons: ReactNode;
  isLandscape: boolean;
  onHeaderHeightChange: (height: number) => void;
}

/** Lays out the controls that float over the map. */
export function MapOverlay({
  banner,
  toolbar,
  chips,
  notes,
  buttons,
  isLandscape,
  onHeaderHeightChange,
}: MapOverlayProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const hasTwoColumns = isLandscape && Boolean(banner);
  return (
    <PassthroughView
      className="absolute justify-between"
      style={{ top: top + SPACING.sm, bottom: tabBarHeight + SPACING.sm, left, right }}
    >
      <PassthroughView
        className={clsx('w-full self-center', hasTwoColumns ? 'flex-row' : 'max-w-column gap-sm')}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) onHeaderHeightChange(layout.height);
        }}
      >
        {banner && (
          <PassthroughView className={hasTwoColumns ? 'w-2/5 pl-lg' : 'px-lg'}>
            {banner}
          </PassthroughView>
        )}
        <PassthroughView className={clsx('gap-sm', hasTwoColumns && 'flex-1')}>
          <PassthroughView className="flex-row gap-sm px-lg">{toolbar}</PassthroughView>
          {chips}
        </PassthroughView>
      </PassthroughView>
      <PassthroughView className="flex-1 flex-row items-end gap-sm px-lg pt-sm">
        <PassthroughView className="flex-1 items-start gap-sm">{notes}</PassthroughView>
        <PassthroughView className={clsx('gap-sm pb-xxxl', isLandscape && 'flex-row')}>
          {buttons}
        </PassthroughView>
      </PassthroughView>
    </PassthroughView>
  );
}
