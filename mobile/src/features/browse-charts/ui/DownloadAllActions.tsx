import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  cancelChartDownload,
  findMissingEdition,
  formatChartCount,
  useChartDownloader,
  useDownloadCount,
  type Chart,
} from '@/entities/chart';
import { Button, Notice, ProgressBar, StickyActions, Text } from '@/shared/ui';

interface DownloadAllActionsProps {
  /** The charts on screen. */
  charts: Chart[];
  isFiltered: boolean;
}

export function DownloadAllActions({
  charts,
  isFiltered,
}: DownloadAllActionsProps): ReactElement | null {
  const { queueCharts } = useChartDownloader();
  const missingEditions = charts.flatMap((chart) => findMissingEdition(chart) ?? []);
  const activeCount = useDownloadCount(missingEditions, 'active');
  const failedCount = useDownloadCount(missingEditions, 'failed');
  if (missingEditions.length === 0) return null;

  if (activeCount > 0) {
    const downloadedCount = charts.length - missingEditions.length;
    const totalCount = downloadedCount + activeCount;
    return (
      <StickyActions>
        <View className="flex-1 justify-center gap-xs pr-sm">
          <Text size="detail" weight="semibold" isTabular>
            {`Downloaded ${downloadedCount} of ${totalCount}`}
          </Text>
          <ProgressBar
            accessibilityLabel="Downloading charts"
            fraction={downloadedCount / totalCount}
          />
        </View>
        <Button
          variant="secondary"
          label="Cancel"
          accessibilityLabel="Cancel downloads"
          onPress={() => missingEditions.forEach(cancelChartDownload)}
        />
      </StickyActions>
    );
  }

  const scope = isFiltered ? 'results' : 'all';
  const failureMessage = `Couldn’t download ${formatChartCount(failedCount)}.`;
  return (
    <StickyActions status={failedCount > 0 && <Notice tone="danger" message={failureMessage} />}>
      <Button
        icon="download-outline"
        label={charts.length === 1 ? 'Download' : `Download ${scope} (${missingEditions.length})`}
        className="flex-1"
        onPress={() => queueCharts(missingEditions)}
      />
    </StickyActions>
  );
}
