import {
  formatDepartureTime,
  type OceanicOption,
  type TrackRanking,
} from '@thirty-west/core/oceanic';
import { formatDistance } from '@thirty-west/core/units';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/entities/settings';
import { createChartTrack, TrackCard, TrackChart } from '@/entities/tracks';
import { Section } from '@/shared/ui';

import { createOptionCards } from '../model/optionCards';
import { getOptionKey } from '../model/trackChoice';

interface RankedTracksProps {
  ranking: TrackRanking;
  selectedOption: OceanicOption;
  now: Date;
  onSelect: (optionKey: string) => void;
  onShowDetails: (trackKey: string) => void;
}

/** The ways across for one flight, under a map of the selected one. */
export function RankedTracks({
  ranking,
  selectedOption,
  now,
  onSelect,
  onShowDetails,
}: RankedTracksProps): ReactElement {
  const units = useSettings();
  const { waypoints, flight } = selectedOption;
  const chartTracks = useMemo(
    () =>
      ranking.trackOptions.map((option) =>
        createChartTrack(option.track, option === selectedOption ? 'selected' : 'normal'),
      ),
    [ranking, selectedOption],
  );

  return (
    <>
      <TrackChart
        route={waypoints}
        tracks={chartTracks}
        onPressTrack={onSelect}
        accessibilityLabel="Map of the tracks and the selected route"
      />
      <Section
        title={`${waypoints[0]?.ident} to ${waypoints.at(-1)?.ident}`}
        note={`${formatDistance(flight.profile.distanceNm, units)} · departs ${formatDepartureTime(ranking.departAt, now)}`}
      >
        <View role="radiogroup" aria-label="Route across the ocean" className="gap-md">
          {createOptionCards({ ranking, units, now }).map((card) => (
            <TrackCard
              key={card.key}
              card={card}
              isSelected={card.key === getOptionKey(selectedOption)}
              onSelect={onSelect}
              onShowDetails={onShowDetails}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
