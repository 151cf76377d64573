import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  cancelChartDownload,
  useChartDownload,
  useChartDownloader,
  useStoredCharts,
  type ChartEdition,
} from '@/entities/chart';
import { Button, ErrorState, IllustratedMessage, ProgressBar } from '@/shared/ui';

import { ChartDocument } from './ChartDocument';

interface ChartViewerProps {
  /** What a download fetches. The viewer shows whichever edition the device has. */
  latestEdition: ChartEdition;
  onClose: () => void;
}

export function ChartViewer({ latestEdition, onClose }: ChartViewerProps): ReactElement | null {
  const { data: storedCharts, isPending } = useStoredCharts(latestEdition.airportIcao);
  const storedChart = storedCharts?.find(({ id }) => id === latestEdition.id);
  const download = useChartDownload(latestEdition);
  const { downloadChart } = useChartDownloader();
  const [damagedFileUri, setDamagedFileUri] = useState<string | null>(null);

  function replaceDamagedFile(fileUri: string): void {
    setDamagedFileUri(fileUri);
    downloadChart(latestEdition);
  }

  function cancelDownload(): void {
    onClose();
    cancelChartDownload(latestEdition);
  }

  if (isPending) return null;
  if (storedChart && storedChart.fileUri !== damagedFileUri) {
    return (
      <ChartDocument
        key={storedChart.fileUri}
        chart={storedChart}
        onDownloadAgain={() => replaceDamagedFile(storedChart.fileUri)}
      />
    );
  }
  if (download?.kind === 'failed') {
    return (
      <ErrorState
        title="Chart not downloaded"
        message={download.message}
        onRetry={() => downloadChart(latestEdition)}
      />
    );
  }
  return (
    <View className="grow items-center justify-center gap-xl px-lg">
      <IllustratedMessage
        icon="download-outline"
        title="Downloading chart"
        message="It will stay on this device for offline use."
      />
      <View className="w-full max-w-dialog">
        <ProgressBar accessibilityLabel="Downloading" fraction={download?.fraction ?? 0} />
      </View>
      <Button variant="plain" label="Cancel" onPress={cancelDownload} />
    </View>
  );
}
