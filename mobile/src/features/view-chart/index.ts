export * from './ui/ChartViewer';
