import {
  describeMissedWindow,
  describeUnsuitableTrack,
  DIRECTION_NAMES,
  findFastestTrack,
  findOceanSpan,
  formatCrossingPoint,
  formatTrackLevels,
  formatTrackWindow,
  getTrackStatus,
  recommendOption,
  type OceanicOption,
  type TrackOption,
  type TrackRanking,
  type TrackSystem,
} from '@thirty-west/core/oceanic';
import { formatDuration, formatUtcTime } from '@thirty-west/core/time';
import { formatCruiseAltitude, formatMass, formatSpeed, type Units } from '@thirty-west/core/units';

import { createTrackCardModel, STATUS_BADGES, type TrackCardModel } from '@/entities/tracks';

import { getOptionKey, listOptions } from './trackChoice';

interface CardContext {
  ranking: TrackRanking;
  units: Units;
  now: Date;
}

function formatDifference(value: number, formatMagnitude: (magnitude: number) => string): string {
  return `${value < 0 ? '−' : '+'}${formatMagnitude(Math.abs(value))}`;
}

/** Whole minutes, so that differences agree with the times shown elsewhere. */
function getRoundedEteMin({ flight }: OceanicOption): number {
  return Math.round(flight.fuel.eteMin);
}

/** The recommended option's time and trip fuel, and every other option's difference from them. */
function formatTimeAndFuel(option: OceanicOption, { ranking, units, now }: CardContext): string {
  const reference = recommendOption(ranking, now);
  const { eteMin, tripKg } = option.flight.fuel;
  const formatFuel = (massKg: number): string => formatMass(massKg, units);
  if (option === reference) return `${formatDuration(eteMin)} · ${formatFuel(tripKg)}`;

  const extraMin = getRoundedEteMin(option) - getRoundedEteMin(reference);
  const extraKg = tripKg - reference.flight.fuel.tripKg;
  return `${formatDifference(extraMin, formatDuration)} · ${formatDifference(extraKg, formatFuel)}`;
}

function formatMeanWind({ flight: { meanTailwindKt } }: OceanicOption, units: Units): string {
  if (meanTailwindKt === null) return 'Still air';
  return `${meanTailwindKt < 0 ? 'Headwind' : 'Tailwind'} ${formatSpeed(Math.abs(meanTailwindKt), units)}`;
}

function createTrackOptionCard(option: TrackOption, context: CardContext): TrackCardModel {
  const { track, crossingAt } = option;
  const { ranking, units, now } = context;
  const card = createTrackCardModel(track, now);
  const isFastest = option === findFastestTrack(ranking, now);
  const isBeatenOffTrack = getRoundedEteMin(ranking.offTrackOption) < getRoundedEteMin(option);
  return {
    ...card,
    title: formatTimeAndFuel(option, context),
    subtitle: [
      formatMeanWind(option, units),
      formatTrackLevels(track),
      formatTrackWindow(track, now),
    ].join(' · '),
    badge: isFastest
      ? { label: isBeatenOffTrack ? 'Fastest track' : 'Fastest', tone: 'good' }
      : null,
    footnote: [
      DIRECTION_NAMES[track.direction],
      STATUS_BADGES[getTrackStatus(track, now)].label,
      `${formatCrossingPoint(track)} at ${formatUtcTime(crossingAt)}`,
    ].join(' · '),
    warning: describeMissedWindow(track, crossingAt),
  };
}

function createOffTrackCard(option: OceanicOption, context: CardContext): TrackCardModel {
  const { waypoints, cruiseFt, crossingAt } = option;
  const span = findOceanSpan(waypoints, null);
  const fixes = waypoints
    .slice(span?.entryIndex, span ? span.exitIndex + 1 : undefined)
    .map(({ ident }) => ident);
  const crossing =
    span &&
    crossingAt &&
    ` · ${formatCrossingPoint({ system: span.system, fixes })} at ${formatUtcTime(crossingAt)}`;
  return {
    key: getOptionKey(option),
    id: null,
    name: 'Off the tracks',
    title: formatTimeAndFuel(option, context),
    subtitle: `${formatMeanWind(option, context.units)} · ${formatCruiseAltitude(cruiseFt, context.units)} · Any time`,
    badge: { label: 'Off the tracks', tone: 'neutral' },
    fixes: fixes.join(' '),
    footnote: `Best random route${crossing ?? ''}`,
    warning: null,
    isPasted: false,
    isExpired: false,
  };
}

export function createOptionCards(context: CardContext): TrackCardModel[] {
  return listOptions(context.ranking, context.now).map((option) =>
    option.track ? createTrackOptionCard(option, context) : createOffTrackCard(option, context),
  );
}

/** The tracks of `system` that the flight cannot use, those in its own direction first. */
export function createUnsuitableCards(
  ranking: TrackRanking,
  system: TrackSystem,
  now: Date,
): TrackCardModel[] {
  const newlyExpired = ranking.trackOptions
    .filter(({ track }) => getTrackStatus(track, now) === 'EXPIRED')
    .map(({ track }) => ({ track, reason: 'EXPIRED' as const }));
  const entries = [...newlyExpired, ...ranking.unsuitableTracks].filter(
    ({ track }) => track.system === system,
  );
  const direction = ranking.crossing?.direction;
  return [
    ...entries.filter(({ track }) => track.direction === direction),
    ...entries.filter(({ track }) => track.direction !== direction),
  ].map(({ track, reason }) => {
    const card = createTrackCardModel(track, now);
    // These two reasons are on every card of such a track already.
    const isStated = reason === 'EXPIRED' || reason === 'UNPLACED_FIX';
    return isStated ? card : { ...card, note: describeUnsuitableTrack(track, reason) };
  });
}
