export * from './PlanTracksPage';
export * from './TracksPage';
