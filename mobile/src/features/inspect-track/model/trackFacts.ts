import { computePathDistanceNm } from '@thirty-west/core/geo';
import {
  formatCrossingPoint,
  formatTrackLevels,
  formatTrackWindow,
  type ResolvedTrack,
} from '@thirty-west/core/oceanic';
import { formatDistance, type Units } from '@thirty-west/core/units';

interface TrackFact {
  label: string;
  value: string;
}

export function listTrackFacts(track: ResolvedTrack, units: Units, now: Date): TrackFact[] {
  const { system, points, unplaced, tmi, pbcs, narRoutes } = track;
  const facts = [
    { label: `Valid at ${formatCrossingPoint(track)}`, value: formatTrackWindow(track, now) },
    { label: 'Levels', value: formatTrackLevels(track) },
  ];
  if (unplaced.length === 0) {
    facts.push({ label: 'Length', value: formatDistance(computePathDistanceNm(points), units) });
  }
  if (system === 'NAT') {
    // Without its remarks a message says nothing about PBCS, which differs from "not required".
    const noPbcsText = tmi === null ? 'Not given' : 'Not required';
    facts.push(
      { label: 'TMI', value: tmi ?? 'Not given' },
      {
        label: 'PBCS',
        value: pbcs ? `Required at FL${pbcs.minLevel}–${pbcs.maxLevel}` : noPbcsText,
      },
      { label: 'North American routes', value: narRoutes.join(' ') || 'None' },
    );
  }
  return facts;
}
