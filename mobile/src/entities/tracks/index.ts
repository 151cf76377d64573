export * from './model/trackCardModel';
export type { OceanTracksState } from './model/trackCatalog';
export * from './model/trackDocuments';
export * from './model/trackQueries';
export * from './ui/TrackCard';
export * from './ui/TrackChart';
