export type * from './htmlHost';
export * from './usePdfViewer';
