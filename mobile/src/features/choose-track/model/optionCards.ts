import {
  describeMissedWindow,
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

/** "Tailwind 62 kt · 30°W at 02:41Z" */
function formatWindAndCrossing(option: OceanicOption, crossingPoint: string, units: Units): string {
  const wind = formatMeanWind(option, units);
  return option.crossingAt
    ? `${wind} · ${crossingPoint} at ${formatUtcTime(option.crossingAt)}`
    : wind;
}

function createTrackOptionCard(option: TrackOption, context: CardContext): TrackCardModel {
  const { track, crossingAt } = option;
  const { ranking, units, now } = context;
  const status = STATUS_BADGES[getTrackStatus(track, now)].label;
  const isFastest = option === findFastestTrack(ranking, now);
  const isOffTrackFaster = getRoundedEteMin(ranking.offTrackOption) < getRoundedEteMin(option);
  return {
    ...createTrackCardModel(track, now),
    title: formatTimeAndFuel(option, context),
    subtitle: formatWindAndCrossing(option, formatCrossingPoint(track), units),
    badge: isFastest
      ? { label: isOffTrackFaster ? 'Fastest track' : 'Fastest', tone: 'good' }
      : null,
    footnote: [status, formatTrackWindow(track, now), formatTrackLevels(track)].join(' · '),
    warning: describeMissedWindow(track, crossingAt),
  };
}

/** "48N050W" gives "48/50", so that the route can be compared with the NAT tracks around it. */
function abbreviateAtlanticIdent(ident: string): string {
  return ident.replace(/^(\d\d)N0(\d\d)W$/, '$1/$2');
}

function createOffTrackCard(option: OceanicOption, context: CardContext): TrackCardModel {
  const { waypoints, cruiseFt } = option;
  const span = findOceanSpan(waypoints, null);
  const points = span ? waypoints.slice(span.entryIndex, span.exitIndex + 1) : waypoints;
  const fixes = points.map(({ ident }) => abbreviateAtlanticIdent(ident));
  const crossingPoint = span ? formatCrossingPoint({ system: span.system, fixes }) : '';
  return {
    key: getOptionKey(option),
    id: null,
    name: 'Off the tracks',
    title: formatTimeAndFuel(option, context),
    subtitle: formatWindAndCrossing(option, crossingPoint, context.units),
    badge: { label: 'Off the tracks', tone: 'neutral' },
    fixes: fixes.join(' '),
    footnote: `Best random route · Any time · ${formatCruiseAltitude(cruiseFt, context.units)}`,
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
