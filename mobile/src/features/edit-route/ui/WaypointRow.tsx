import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { WaypointSymbol } from '@/entities/map';
import { SPACING } from '@/shared/theme';
import { Text } from '@/shared/ui';

import type { WaypointRowModel } from '../model/waypointRows';

const CONTROLS_STYLE = { width: 2 * SPACING.target };

/** `children` are the row's two controls; an airport has none. */
export function WaypointRow({
  row,
  children,
}: PropsWithChildren<{ row: WaypointRowModel }>): ReactElement {
  return (
    <View
      className="min-h-button flex-row items-center border-t border-line bg-page"
      testID="plan-editor-waypoint"
    >
      <WaypointSymbol kind={row.kind} />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-sm py-xs pl-sm">
        <Text weight="bold" className="min-w-[52%]" testID="plan-editor-waypoint-ident">
          {row.ident}
        </Text>
        <Text size="hint" color="quiet" testID="plan-editor-waypoint-via">
          {row.via}
        </Text>
      </View>
      <Text size="hint" color="secondary" isTabular className="min-w-[18%] text-right">
        {row.distance}
      </Text>
      <View className="-mr-sm flex-row" style={CONTROLS_STYLE}>
        {children}
      </View>
    </View>
  );
}
