declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';

interface Window {
  ReactNativeWebView: { postMessage(message: string): void };
}
