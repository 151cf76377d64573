export type { ParsedTracks, TrackProblem } from './messages/message.ts';
export * from './messages/parseTracks.ts';
export * from './track.ts';
export * from './tracksContract.ts';
