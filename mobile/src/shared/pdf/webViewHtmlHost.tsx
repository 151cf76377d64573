import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlHost, HtmlViewProps } from './htmlHost';
import { getViewerAssetId } from './viewerAsset';

function HtmlView({ ref, html, accessibilityLabel, onMessage }: HtmlViewProps): ReactElement {
  const webView = useRef<WebView>(null);
  // The system may end a web view's process to free memory, and Android cannot reuse that view.
  const [restartCount, setRestartCount] = useState(0);
  const restartWebView = (): void => setRestartCount((count) => count + 1);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webView.current?.postMessage(message),
  }));

  return (
    <WebView
      key={restartCount}
      ref={webView}
      source={{ html }}
      originWhitelist={['*']}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor: 'transparent' }}
      // The page pans and zooms itself.
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      overScrollMode="never"
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
    />
  );
}

export const webViewHtmlHost: HtmlHost = {
  async readViewerHtml() {
    // In a release build this copies the asset out of the app's package, without a network.
    const { localUri, uri } = await Asset.fromModule(getViewerAssetId()).downloadAsync();
    return new File(localUri ?? uri).text();
  },
  HtmlView,
};
