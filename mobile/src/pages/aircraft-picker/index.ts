export * from './AircraftPickerPage';
