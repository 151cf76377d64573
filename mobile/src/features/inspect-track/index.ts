export * from './ui/TrackDetailsSheet';
