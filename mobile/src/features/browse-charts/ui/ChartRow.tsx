import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  cancelChartDownload,
  findMissingEdition,
  useChartDownload,
  useChartDownloader,
  type Chart,
  type ChartDownload,
} from '@/entities/chart';
import { Badge, FieldError, Icon, IconButton, ProgressBar, Text, Touchable } from '@/shared/ui';

export interface ChartActions {
  onOpen: (chart: Chart) => void;
  onRemove: (chart: Chart) => void;
}

interface ChartStatusProps {
  chart: Chart;
  download: ChartDownload | undefined;
}

function ChartStatus({ chart, download }: ChartStatusProps): ReactElement {
  if (download?.kind === 'active') {
    return (
      <View className="py-xs">
        <ProgressBar accessibilityLabel="Downloading" fraction={download.fraction} />
      </View>
    );
  }
  return (
    <>
      <Text size="hint" color="quiet">
        {chart.source}
        {chart.downloaded &&
          ` · Downloaded, ${prettyBytes(chart.sizeBytes, { nonBreakingSpace: true })}`}
      </Text>
      {chart.downloaded && (chart.newerEdition || chart.isWithdrawn) && (
        <View className="items-start pt-xs">
          <Badge
            tone="caution"
            label={chart.isWithdrawn ? 'No longer published' : 'Newer edition'}
          />
        </View>
      )}
      <FieldError message={download?.message} />
    </>
  );
}

export function ChartRow({
  chart,
  onOpen,
  onRemove,
}: ChartActions & { chart: Chart }): ReactElement {
  const download = useChartDownload(chart);
  const { downloadChart } = useChartDownloader();
  const missingEdition = findMissingEdition(chart);
  const isDownloading = download?.kind === 'active';

  return (
    <View className="-mr-sm flex-row items-center" testID={`chart-list-row-${chart.id}`}>
      <Touchable
        isLabelledByContent
        className="min-h-row flex-1 flex-row items-center gap-md py-sm"
        onPress={() => onOpen(chart)}
      >
        <Icon
          name={chart.downloaded ? 'checkmark-circle' : 'document-outline'}
          color={chart.downloaded ? 'good' : 'quiet'}
        />
        <View className="flex-1">
          <Text weight="bold">{chart.title}</Text>
          <ChartStatus chart={chart} download={download} />
        </View>
      </Touchable>
      {isDownloading && (
        <IconButton
          label={`Cancel download of ${chart.title}`}
          icon="close"
          variant="plain"
          color="quiet"
          onPress={() => cancelChartDownload(chart)}
        />
      )}
      {!isDownloading && missingEdition && (
        <IconButton
          label={`${chart.downloaded ? 'Update' : 'Download'} ${chart.title}`}
          icon={chart.downloaded ? 'refresh' : 'download-outline'}
          variant="plain"
          color="accent"
          onPress={() => downloadChart(missingEdition)}
        />
      )}
      {!isDownloading && chart.downloaded && (
        <IconButton
          label={`Remove ${chart.title}`}
          icon="trash-outline"
          variant="plain"
          color="quiet"
          onPress={() => onRemove(chart)}
        />
      )}
    </View>
  );
}
