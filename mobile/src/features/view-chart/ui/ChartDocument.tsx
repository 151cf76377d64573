import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { StoredChart } from '@/entities/chart';
import { usePdfViewer } from '@/shared/pdf';
import { useServices } from '@/shared/services';
import { useColors } from '@/shared/theme';
import { EmptyState } from '@/shared/ui';

import { ViewerToolbar } from './ViewerToolbar';

interface ChartDocumentProps {
  chart: StoredChart;
  onDownloadAgain: () => void;
}

export function ChartDocument({ chart, onDownloadAgain }: ChartDocumentProps): ReactElement {
  const { HtmlView } = useServices().htmlHost;
  const colors = useColors();
  const { htmlViewProps, ...viewer } = usePdfViewer(chart.fileUri);

  if (viewer.state.type === 'unreadable') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn’t open this chart"
        message="Its file on this device is missing or damaged."
        action={{ label: 'Download again', onPress: onDownloadAgain }}
      />
    );
  }
  if (viewer.state.type === 'unsupported') {
    return (
      <EmptyState
        icon="phone-portrait-outline"
        tone="caution"
        title="The chart viewer couldn’t start"
        message="Update iOS, or Android System WebView, then open the chart again."
      />
    );
  }
  return (
    <>
      <View className="flex-1 bg-line" testID={`chart-viewer-${viewer.state.type}`}>
        {htmlViewProps && <HtmlView {...htmlViewProps} accessibilityLabel={chart.title} />}
        {viewer.state.type === 'loading' && (
          <View className="absolute h-full w-full items-center justify-center">
            <ActivityIndicator size="large" color={colors.accent} aria-label="Opening chart" />
          </View>
        )}
      </View>
      <ViewerToolbar {...viewer} />
    </>
  );
}
