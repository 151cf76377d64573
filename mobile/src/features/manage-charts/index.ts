export * from './ui/DownloadedChartsSection';
