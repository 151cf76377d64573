export * from './AirportChartsPage';
