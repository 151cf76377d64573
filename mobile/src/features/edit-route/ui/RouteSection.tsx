import { computePathDistanceNm } from '@thirty-west/core/geo';
import {
  insertWaypoint,
  MAX_WAYPOINT_COUNT,
  type DraftRoute,
  type PlanInputs,
} from '@thirty-west/core/plan';
import { createAirportPoint } from '@thirty-west/core/route';
import { formatDistance, formatInteger } from '@thirty-west/core/units';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { Button, Notice, Section } from '@/shared/ui';

import { AddWaypointSheet } from './AddWaypointSheet';
import { WaypointList, type WaypointListProps } from './WaypointList';

interface RouteSectionProps extends Omit<WaypointListProps, 'route'> {
  route: DraftRoute | null;
  inputs: PlanInputs | null;
}

function createAirportsOnlyRoute({ dep, dest, routeType }: PlanInputs): DraftRoute {
  return { points: [dep, dest].map(createAirportPoint), routeType, track: null };
}

/** `children` are notices about the route. */
export function RouteSection({
  route,
  inputs,
  children,
  ...listProps
}: PropsWithChildren<RouteSectionProps>): ReactElement {
  const { units, onChange } = listProps;
  const [isAdding, setIsAdding] = useState(false);
  const editableRoute = route ?? (inputs && createAirportsOnlyRoute(inputs));
  const isFull = route !== null && route.points.length >= MAX_WAYPOINT_COUNT;

  return (
    <Section
      title="Route"
      note={
        route
          ? `${route.points.length} waypoints · ${formatDistance(computePathDistanceNm(route.points), units)}`
          : undefined
      }
      action={
        <Button
          variant="text"
          label="Add waypoint"
          isDisabled={!editableRoute || isFull}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {children}
      {isFull && (
        <Notice message={`A route can hold ${formatInteger(MAX_WAYPOINT_COUNT)} waypoints.`} />
      )}
      {route ? (
        <WaypointList route={route} {...listProps} />
      ) : (
        <Notice
          icon="analytics-outline"
          title="No route yet"
          message={
            inputs
              ? 'Generate one, or add waypoints by hand.'
              : 'Enter two airports and choose an aircraft.'
          }
        />
      )}
      {isAdding && editableRoute && (
        <AddWaypointSheet
          points={editableRoute.points}
          units={units}
          onAdd={(point) => {
            onChange(insertWaypoint(editableRoute, point));
            setIsAdding(false);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
