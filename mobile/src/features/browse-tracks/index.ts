export * from './ui/TrackAvailability';
export * from './ui/TrackFeedAge';
export * from './ui/TrackList';
export * from './ui/TrackListSkeleton';
