/** The protocol between the app and the page in `mobile/pdf-viewer`. Each message is JSON. */

export interface PageView {
  /** From 1. */
  pageNumber: number;
  /** Clockwise, in multiples of 90. */
  rotationDeg: number;
}

export type ViewerCommand =
  | { type: 'open'; base64: string; view: PageView }
  | { type: 'show'; view: PageView }
  | { type: 'zoom'; factor: number };

export type ViewerEvent =
  /** The page takes commands from now on. It sends this again if the system reloads it. */
  | { type: 'ready' }
  | { type: 'drawn'; pageCount: number }
  | { type: 'unreadable' }
  /** The page's script did not start, as in a system web view that is too old for pdf.js. */
  | { type: 'unsupported' };
