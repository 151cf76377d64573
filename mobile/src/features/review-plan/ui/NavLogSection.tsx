import { computeNavLog, type NavLogEntry } from '@thirty-west/core/flight';
import type { RoutePoint } from '@thirty-west/core/route';
import { formatHoursAndMinutes } from '@thirty-west/core/time';
import {
  formatCourse,
  formatCruiseAltitude,
  formatDistance,
  formatMass,
  type Units,
} from '@thirty-west/core/units';
import { clsx } from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatVia } from '@/entities/plan';
import { RowGroup, Section, Text, Touchable, useDeferredRows } from '@/shared/ui';

import type { SummarySectionProps } from '../model/sectionProps';

/** Each column shows two figures, one above the other. */
type Cell = [upper: string, lower: string];

const HEADINGS: Cell[] = [
  ['Waypoint', 'Via'],
  ['Course °M', 'Distance'],
  ['Time', 'Elapsed'],
  ['Fuel left', 'Altitude'],
];

const ROW_HINT = HEADINGS.flat().join(', ');
const COLUMN_WEIGHTS = [6, 5, 4, 6];

function formatCells(
  { point, leg, elapsedMin, fuelRemainingKg }: NavLogEntry,
  altitudeFt: number,
  units: Units,
): Cell[] {
  return [
    [point.ident, leg ? formatVia(point) : 'Take-off'],
    leg ? [formatCourse(leg.magneticCourseDeg), formatDistance(leg.distanceNm, units)] : ['', ''],
    leg ? [formatHoursAndMinutes(leg.durationMin), formatHoursAndMinutes(elapsedMin)] : ['', ''],
    [formatMass(fuelRemainingKg, units), formatCruiseAltitude(altitudeFt, units)],
  ];
}

function CellRow({
  cells,
  isHeading = false,
}: {
  cells: Cell[];
  isHeading?: boolean;
}): ReactElement {
  return (
    <View className="flex-row gap-xs py-sm">
      {cells.map(([upper, lower], columnIndex) => {
        const isFirst = columnIndex === 0;
        const alignment = clsx(!isFirst && 'text-right');
        return (
          <View key={columnIndex} style={{ flex: COLUMN_WEIGHTS[columnIndex] }}>
            <Text
              size={isHeading ? 'tiny' : 'detail'}
              weight={isFirst || isHeading ? 'semibold' : 'regular'}
              isTabular={!isFirst}
              className={alignment}
            >
              {upper}
            </Text>
            <Text size="tiny" color="quiet" isTabular={!isFirst} className={alignment}>
              {lower}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface NavLogSectionProps extends SummarySectionProps {
  onPressPoint: (point: RoutePoint) => void;
}

export function NavLogSection({
  plan,
  flight,
  settings,
  onPressPoint,
}: NavLogSectionProps): ReactElement {
  const entries = useDeferredRows(useMemo(() => computeNavLog(flight), [flight]));
  return (
    <Section title="Nav log">
      <RowGroup>
        <CellRow cells={HEADINGS} isHeading />
        {entries.map((entry, index) => {
          const cells = formatCells(entry, plan.waypoints[index]?.altFt ?? plan.cruiseFt, settings);
          return (
            <Touchable
              key={index}
              isLabelledByContent
              accessibilityHint={ROW_HINT}
              onPress={() => onPressPoint(entry.point)}
              testID="plan-summary-nav-log-row"
            >
              <CellRow cells={cells} />
            </Touchable>
          );
        })}
      </RowGroup>
    </Section>
  );
}
