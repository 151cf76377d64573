import { Asset } from 'expo-asset';
import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';

import type { HtmlHost, HtmlViewProps } from '@/shared/pdf';
import { getViewerAssetId } from '@/shared/pdf/viewerAsset';

/** What react-native-webview gives a page. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

function HtmlView({ ref, html, accessibilityLabel, onMessage }: HtmlViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frame.current?.contentWindow?.postMessage(message, '*'),
  }));

  // A passive effect could run after the frame has sent its first message.
  useLayoutEffect(() => {
    function forwardMessage({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={accessibilityLabel}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, minHeight: 0, border: 0, colorScheme: 'light' }}
    />
  );
}

/** Fetches the viewer's page at once: a phone has it in its package, so it must open offline. */
export function createFrameHtmlHost(): HtmlHost {
  const html = fetch(Asset.fromModule(getViewerAssetId()).uri).then((response) => response.text());
  return { readViewerHtml: () => html, HtmlView };
}
