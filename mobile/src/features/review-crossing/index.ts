export * from './ui/OceanicSection';
export * from './ui/SavedTrackNotices';
