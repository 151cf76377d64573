// With this module loaded, pdf.js parses on the page's thread and needs no worker file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PageView, ViewerCommand, ViewerEvent } from '../src/shared/pdf/viewerMessages';
import { createZoomablePage } from './zoomablePage';

const zoomablePage = createZoomablePage(document.querySelector('main') as HTMLElement);
let pdf: PDFDocumentProxy | undefined;

function postEvent(event: ViewerEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

async function openPdf(base64: string): Promise<void> {
  pdf = await getDocument({
    data: atob(base64),
    isEvalSupported: false,
    useWasm: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

async function showPage({ pageNumber, rotationDeg }: PageView): Promise<void> {
  if (!pdf) return;
  await zoomablePage.show(await pdf.getPage(pageNumber), rotationDeg);
  postEvent({ type: 'drawn', pageCount: pdf.numPages });
}

async function executeCommand(command: ViewerCommand): Promise<void> {
  switch (command.type) {
    case 'open':
      await openPdf(command.base64);
      return showPage(command.view);
    case 'show':
      return showPage(command.view);
    case 'zoom':
      return zoomablePage.zoomBy(command.factor);
  }
}

let pendingCommands = Promise.resolve();

// Android dispatches the app's messages on `document` and iOS on `window`; capturing gets both.
window.addEventListener(
  'message',
  ({ data }: MessageEvent<string>) => {
    pendingCommands = pendingCommands
      .then(() => executeCommand(JSON.parse(data)))
      .catch(() => postEvent({ type: 'unreadable' }));
  },
  { capture: true },
);
window.onerror = null;
postEvent({ type: 'ready' });
