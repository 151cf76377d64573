import { DIRECTION_NAMES, getTrackStatus, type ResolvedTrack } from '@thirty-west/core/oceanic';
import { useMemo, type ReactElement } from 'react';

import { createChartTrack, createTrackCardModel, TrackCard, TrackChart } from '@/entities/tracks';
import { Section } from '@/shared/ui';

import { groupByDirection, type DirectionGroup } from '../model/directionGroups';

interface TrackListProps {
  tracks: readonly ResolvedTrack[];
  now: Date;
  onShowDetails: (trackKey: string) => void;
}

function DirectionSection({
  direction,
  tracks,
  tmis,
  now,
  onShowDetails,
}: DirectionGroup & TrackListProps): ReactElement {
  const chartTracks = useMemo(
    () =>
      tracks.map((track) =>
        createChartTrack(track, getTrackStatus(track, now) === 'EXPIRED' ? 'muted' : 'normal'),
      ),
    [tracks, now],
  );
  const cards = tracks.map((track) => createTrackCardModel(track, now));

  return (
    <Section
      title={DIRECTION_NAMES[direction]}
      note={tmis.length > 0 ? `TMI ${tmis.join(', ')}` : undefined}
    >
      <TrackChart
        tracks={chartTracks}
        onPressTrack={onShowDetails}
        accessibilityLabel={`Map of the ${DIRECTION_NAMES[direction].toLowerCase()} tracks`}
      />
      {cards.map((card) => (
        <TrackCard key={card.key} card={card} onShowDetails={onShowDetails} />
      ))}
    </Section>
  );
}

/** One ocean's tracks: a map and cards for each direction. */
export function TrackList({ tracks, now, onShowDetails }: TrackListProps): ReactElement[] {
  const groups = useMemo(() => groupByDirection(tracks, now), [tracks, now]);
  return groups.map((group) => (
    <DirectionSection key={group.direction} {...group} now={now} onShowDetails={onShowDetails} />
  ));
}
