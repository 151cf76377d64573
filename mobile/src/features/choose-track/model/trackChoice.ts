import {
  canChooseTrack,
  getSourcedTrackKey,
  getTrackStatus,
  isInWindow,
  recommendOption,
  suggestDeparture,
  type OceanicOption,
  type ResolvedTrack,
  type TrackRanking,
} from '@thirty-west/core/oceanic';

export function getOptionKey({ track }: { track: ResolvedTrack | null }): string {
  return track ? getSourcedTrackKey(track) : 'off-track';
}

function missesWindow({ track, crossingAt }: OceanicOption): boolean {
  return track !== null && !isInWindow(track, crossingAt);
}

/** The recommended option, the others by time, then the tracks whose window the crossing misses. */
export function listOptions(ranking: TrackRanking, now: Date): OceanicOption[] {
  const recommended = recommendOption(ranking, now);
  const trackOptions = ranking.trackOptions.filter(
    ({ track }) => getTrackStatus(track, now) !== 'EXPIRED',
  );
  const others = [...trackOptions, ranking.offTrackOption]
    .filter((option) => option !== recommended)
    .sort((left, right) => left.flight.fuel.eteMin - right.flight.fuel.eteMin);
  return [
    recommended,
    ...others.filter((option) => !missesWindow(option)),
    ...others.filter(missesWindow),
  ];
}

/** The selected option and what the pilot can do with it. */
export interface TrackChoice {
  option: OceanicOption;
  canFly: boolean;
  /** The departure time that puts the crossing inside a window that it now misses. */
  suggestedDepartAt: Date | null;
}

/** Falls back to the recommended option when `optionKey` names none that can be selected. */
export function createTrackChoice(
  ranking: TrackRanking,
  optionKey: string | null,
  now: Date,
): TrackChoice {
  const option =
    listOptions(ranking, now).find((candidate) => getOptionKey(candidate) === optionKey) ??
    recommendOption(ranking, now);
  if (!option.track || !missesWindow(option))
    return { option, canFly: true, suggestedDepartAt: null };

  const { track, crossingAt } = option;
  return {
    option,
    canFly: canChooseTrack(track, crossingAt, now),
    suggestedDepartAt: suggestDeparture(track, { departAt: ranking.departAt, crossingAt }, now),
  };
}
