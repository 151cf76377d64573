export * from './model/aircraftSections';
export * from './ui/AircraftList';
export * from './ui/CategoryFilter';
