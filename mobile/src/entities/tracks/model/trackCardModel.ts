import {
  describeUnsuitableTrack,
  DIRECTION_NAMES,
  formatTrackLevels,
  formatTrackName,
  formatTrackWindow,
  getSourcedTrackKey,
  getTrackStatus,
  type ResolvedTrack,
  type TrackStatus,
} from '@thirty-west/core/oceanic';
import { formatAge, formatDuration } from '@thirty-west/core/time';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Tone } from '@/shared/ui';

interface TrackBadge {
  label: string;
  tone: Tone;
}

export interface TrackCardModel {
  key: string;
  /** The letter or number; null for the route off the tracks. */
  id: string | null;
  name: string;
  title: string;
  subtitle: string;
  badge: TrackBadge | null;
  fixes: string;
  footnote: string;
  /** Something that the pilot can put right. */
  warning: string | null;
  /** Why the track does not suit a flight. */
  note?: string;
  isPasted: boolean;
  isExpired: boolean;
}

export const STATUS_BADGES: Record<TrackStatus, TrackBadge> = {
  UPCOMING: { label: 'Upcoming', tone: 'caution' },
  ACTIVE: { label: 'Active', tone: 'good' },
  EXPIRED: { label: 'Expired', tone: 'neutral' },
};

function describeTiming(track: ResolvedTrack, now: Date): string {
  const formatTimeUntil = (time: string): string =>
    formatDuration(differenceInMinutes(time, now, { roundingMethod: 'ceil' }));
  return {
    UPCOMING: `opens in ${formatTimeUntil(track.validFrom)}`,
    ACTIVE: `ends in ${formatTimeUntil(track.validTo)}`,
    EXPIRED: `ended ${formatAge(track.validTo, now)}`,
  }[getTrackStatus(track, now)];
}

/** The card of a track on its own, apart from any flight. */
export function createTrackCardModel(track: ResolvedTrack, now: Date): TrackCardModel {
  const status = getTrackStatus(track, now);
  const isExpired = status === 'EXPIRED';
  const needsPositions = track.unplaced.length > 0 && !isExpired;
  return {
    key: getSourcedTrackKey(track),
    id: track.id,
    name: formatTrackName(track),
    title: `${track.fixes[0]} to ${track.fixes.at(-1)}`,
    subtitle: `${DIRECTION_NAMES[track.direction]} · ${formatTrackLevels(track)}`,
    badge: STATUS_BADGES[status],
    fixes: track.fixes.join(' '),
    footnote: `${formatTrackWindow(track, now)} · ${describeTiming(track, now)}`,
    warning: needsPositions ? describeUnsuitableTrack(track, 'UNPLACED_FIX') : null,
    isPasted: track.source === 'PASTED',
    isExpired,
  };
}
