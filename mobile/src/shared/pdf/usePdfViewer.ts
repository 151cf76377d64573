import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useServices } from '@/shared/services';

import type { HtmlViewHandle, HtmlViewProps } from './htmlHost';
import type { PageView, ViewerCommand, ViewerEvent } from './viewerMessages';

export type PdfViewerState = { type: 'loading' } | Exclude<ViewerEvent, { type: 'ready' }>;

export interface PdfViewer {
  state: PdfViewerState;
  view: PageView;
  /** For an `HtmlView`. Null until the viewer's page has been read. */
  htmlViewProps: Omit<HtmlViewProps, 'accessibilityLabel'> | null;
  changeView: (changes: Partial<PageView>) => void;
  zoomBy: (factor: number) => void;
}

/** Shows one file of `documentFiles`. To show another, mount the calling component again. */
export function usePdfViewer(fileUri: string): PdfViewer {
  const { htmlHost, documentFiles } = useServices();
  const htmlView = useRef<HtmlViewHandle>(null);
  const [state, setState] = useState<PdfViewerState>({ type: 'loading' });
  const [view, setView] = useState<PageView>({ pageNumber: 1, rotationDeg: 0 });
  const { data: html, isError } = useQuery({
    queryKey: ['pdfViewerHtml'],
    queryFn: () => htmlHost.readViewerHtml(),
  });

  function sendCommand(command: ViewerCommand): void {
    htmlView.current?.postMessage(JSON.stringify(command));
  }

  async function openFile(): Promise<void> {
    try {
      sendCommand({ type: 'open', base64: await documentFiles.readBase64(fileUri), view });
    } catch {
      setState({ type: 'unreadable' });
    }
  }

  function handleMessage(message: string): void {
    const event: ViewerEvent = JSON.parse(message);
    if (event.type === 'ready') void openFile();
    else setState(event);
  }

  return {
    state: isError ? { type: 'unsupported' } : state,
    view,
    htmlViewProps: html ? { ref: htmlView, html, onMessage: handleMessage } : null,
    changeView(changes) {
      const nextView = { ...view, ...changes };
      setView(nextView);
      sendCommand({ type: 'show', view: nextView });
    },
    zoomBy: (factor) => sendCommand({ type: 'zoom', factor }),
  };
}
