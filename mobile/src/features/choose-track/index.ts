export { createTrackChoice } from './model/trackChoice';
export * from './model/useCreatePlanningContext';
export * from './model/useTrackRanking';
export * from './ui/RankedTracks';
export * from './ui/TrackChoiceActions';
export * from './ui/TrackConflictNotices';
export * from './ui/TrackField';
export * from './ui/UnsuitableTracks';
