export { useFollowMode, type FollowMode } from './model/useFollowMode';
export { useTrackedAircraft } from './model/useTrackedAircraft';
export { FollowButton } from './ui/FollowButton';
export { TrackingBar } from './ui/TrackingBar';
