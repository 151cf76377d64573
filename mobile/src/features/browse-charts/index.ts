export { useChartList } from './model/chartListState';
export * from './ui/ChartList';
