import { moveWaypoint, removeWaypoint, type DraftRoute } from '@thirty-west/core/plan';
import type { Units } from '@thirty-west/core/units';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon, IconButton, useDeferredRows } from '@/shared/ui';

import { createWaypointRows, type WaypointRowModel } from '../model/waypointRows';
import { WaypointRow } from './WaypointRow';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export interface WaypointListProps {
  route: DraftRoute;
  units: Units;
  /** The scroll view around the list, which scrolls when a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onChange: (route: DraftRoute) => void;
}

export const WaypointList = memo(function WaypointList({
  route,
  units,
  scrollRef,
  onChange,
}: WaypointListProps): ReactElement {
  const rows = createWaypointRows(route.points, units);
  const enrouteRows = useDeferredRows(rows.slice(1, -1));
  const renderAirport = (row: WaypointRowModel | undefined): ReactElement | undefined =>
    row && <WaypointRow row={row} />;

  function moveRow(fromIndex: number, toIndex: number): void {
    const isBetweenAirports = toIndex > 0 && toIndex < rows.length - 1;
    if (isBetweenAirports && toIndex !== fromIndex)
      onChange(moveWaypoint(route, fromIndex, toIndex));
  }

  function renderWaypoint(row: WaypointRowModel): ReactElement {
    return (
      <WaypointRow row={row}>
        <IconButton
          label={`Remove ${row.ident}`}
          icon="remove-circle-outline"
          color="quiet"
          variant="plain"
          onPress={() => onChange(removeWaypoint(route, row.index))}
        />
        <Sortable.Handle>
          <View
            accessible
            role="button"
            aria-label={`Reorder ${row.ident}`}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              moveRow(row.index, row.index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
            }
            className="h-target w-target items-center justify-center"
          >
            <Icon name="reorder-two-outline" size="xl" />
          </View>
        </Sortable.Handle>
      </WaypointRow>
    );
  }

  return (
    <View>
      {renderAirport(rows[0])}
      <Sortable.Grid
        data={enrouteRows}
        renderItem={({ item }) => renderWaypoint(item)}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        scrollableRef={scrollRef}
        onDragEnd={({ fromIndex, toIndex }) => moveRow(fromIndex + 1, toIndex + 1)}
      />
      {renderAirport(rows.at(-1))}
    </View>
  );
});
