export * from './ChartViewerPage';
