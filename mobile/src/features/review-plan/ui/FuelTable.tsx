import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider, Icon, ProgressBar, Text, Touchable, ValueRow } from '@/shared/ui';

import type { FuelRow, FuelTableModel } from '../model/fuelTable';

function TripRow({ row, table }: { row: FuelRow; table: FuelTableModel }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {/* The negative margin keeps the rows evenly spaced around a full-size touch target. */}
      <Touchable
        isLabelledByContent
        aria-expanded={isExpanded}
        className="z-10 -my-sm flex-row items-center gap-xs py-card"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text color="secondary">{row.label}</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="accent" />
        <Text
          color="secondary"
          isTabular
          className="flex-1 text-right"
          testID="plan-summary-fuel-trip"
        >
          {row.value}
        </Text>
      </Touchable>
      {isExpanded && (
        <View className="mb-xs gap-sm rounded-control bg-fill p-md">
          {table.phaseRows.map(({ key, label, value }) => (
            <View key={key} accessible className="flex-row gap-sm">
              <Text size="hint" color="secondary" className="flex-1">
                {label}
              </Text>
              <Text size="hint" color="secondary" isTabular>
                {value}
              </Text>
            </View>
          ))}
          <Text size="hint" color="quiet">
            {table.payloadNote}
          </Text>
        </View>
      )}
    </>
  );
}

export function FuelTable({ table }: { table: FuelTableModel }): ReactElement {
  return (
    <Card padding="rows" className="pb-card pt-sm">
      {table.rows.map((row) =>
        row.key === 'trip' ? (
          <TripRow key={row.key} row={row} table={table} />
        ) : (
          <ValueRow
            key={row.key}
            label={row.label}
            value={row.value}
            testID={`plan-summary-fuel-${row.key}`}
          />
        ),
      )}
      <View className="gap-xs pt-xs">
        <Divider />
        <ValueRow label="Total" value={table.total} isEmphasized testID="plan-summary-fuel-total" />
        <ProgressBar
          accessibilityLabel="Share of tank capacity"
          fraction={table.capacityFraction}
          tone={table.excessMessage ? 'danger' : 'accent'}
        />
        <Text size="hint" color="quiet" className="pt-xxs">
          {table.capacityNote}
        </Text>
      </View>
    </Card>
  );
}
