import type { ComponentType, Ref } from 'react';

export interface HtmlViewHandle {
  postMessage(message: string): void;
}

export interface HtmlViewProps {
  ref: Ref<HtmlViewHandle>;
  html: string;
  accessibilityLabel: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
}

/** Runs the PDF viewer's page, which is bundled with the app. */
export interface HtmlHost {
  readViewerHtml(): Promise<string>;
  /** Fills its parent, and has no background of its own. */
  HtmlView: ComponentType<HtmlViewProps>;
}
