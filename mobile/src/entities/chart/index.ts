export * from './model/chart';
export * from './model/chartDownloads';
export { useChartUsage, usePublishedCharts, useStoredCharts } from './model/chartQueries';
export * from './ui/RemoveChartsConfirmation';
