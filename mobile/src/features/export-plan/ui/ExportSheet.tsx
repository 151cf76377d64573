import { formatExportFileName, XPLANE_WAYPOINT_LIMIT } from '@thirty-west/core/export';
import type { FlightPlan } from '@thirty-west/core/plan';
import { EXPORT_TARGETS, type ExportTarget } from '@thirty-west/core/settings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings, useSettingsUpdate } from '@/entities/settings';
import { Button, Notice, RowGroup, Sheet, Text } from '@/shared/ui';

import { TARGET_GUIDES } from '../model/exportTargets';
import { useSharePlan } from '../model/useSharePlan';
import { TargetOption } from './TargetOption';

interface ExportSheetProps {
  plan: FlightPlan;
  onClose: () => void;
}

export function ExportSheet({ plan, onClose }: ExportSheetProps): ReactElement {
  const { updateSettings } = useSettingsUpdate();
  // Local state, so that exporting works even when the choice cannot be stored.
  const [target, setTarget] = useState(useSettings().exportTarget);
  const sharing = useSharePlan(plan);
  const { instructions, directories, caveat } = TARGET_GUIDES[target];
  const waypointCount = plan.waypoints.length;

  function selectTarget(exportTarget: ExportTarget): void {
    setTarget(exportTarget);
    updateSettings({ exportTarget });
  }

  return (
    <Sheet
      title="Export to simulator"
      onClose={onClose}
      footer={
        <>
          {sharing.isError && (
            <Notice
              tone="danger"
              message="Couldn’t share the file. Check that the device has free space, then try again."
            />
          )}
          <Button
            icon="share-outline"
            label={`Share ${formatExportFileName(plan, target)}`}
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate(target)}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label="Simulator">
        <RowGroup>
          {EXPORT_TARGETS.map((option) => (
            <TargetOption
              key={option}
              name={TARGET_GUIDES[option].name}
              fileName={formatExportFileName(plan, option)}
              isSelected={option === target}
              onPress={() => selectTarget(option)}
            />
          ))}
        </RowGroup>
      </View>
      {waypointCount > XPLANE_WAYPOINT_LIMIT && (
        <Notice
          tone="caution"
          message={`This plan has ${waypointCount} waypoints. X-Plane may truncate plans with more than ${XPLANE_WAYPOINT_LIMIT}.`}
        />
      )}
      <View className="gap-sm rounded-control bg-fill p-md">
        <Text size="detail" color="secondary">
          {instructions}
        </Text>
        {directories.map(({ label, path }) => (
          <View key={label}>
            <Text size="tiny" color="quiet">
              {label}
            </Text>
            <Text size="hint" weight="medium" selectable>
              {path}
            </Text>
          </View>
        ))}
      </View>
      <Text size="hint" color="quiet">
        {caveat}
      </Text>
    </Sheet>
  );
}
