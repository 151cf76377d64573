import { formatPosition } from '@thirty-west/core/geo';
import {
  DIRECTION_NAMES,
  formatTrackName,
  getTrackStatus,
  type ResolvedTrack,
} from '@thirty-west/core/oceanic';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/entities/settings';
import { createChartTrack, STATUS_BADGES, TrackChart } from '@/entities/tracks';
import { Badge, Section, Sheet, Text, ValueRow } from '@/shared/ui';

import { listTrackFacts } from '../model/trackFacts';
import { TrackCorrections } from './TrackCorrections';

const CHART_HEIGHT = 150;

interface TrackDetailsSheetProps {
  track: ResolvedTrack;
  now: Date;
  footer: ReactNode;
  onClose: () => void;
}

function TextSection({ title, lines }: { title: string; lines: string[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      {lines.map((line, index) => (
        <Text key={index} size="detail" color="secondary" selectable>
          {line}
        </Text>
      ))}
    </Section>
  );
}

export function TrackDetailsSheet({
  track,
  now,
  footer,
  onClose,
}: TrackDetailsSheetProps): ReactElement {
  const settings = useSettings();
  const name = formatTrackName(track);
  const chartTracks = useMemo(() => [createChartTrack(track, 'selected')], [track]);

  return (
    <Sheet title={name} footer={footer} onClose={onClose} testID="track-details">
      <View className="flex-row flex-wrap gap-sm">
        <Badge {...STATUS_BADGES[getTrackStatus(track, now)]} />
        <Badge label={DIRECTION_NAMES[track.direction]} />
        {track.source === 'PASTED' && <Badge label="Pasted" tone="accent" />}
      </View>
      <TrackCorrections track={track} />
      {track.unplaced.length === 0 && (
        <TrackChart
          height={CHART_HEIGHT}

          tracks={chartTracks}
          accessibilityLabel={`Map of ${name}`}
        />
      )}
      <View>
        {listTrackFacts(track, settings, now).map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      </View>
      <Section title="Points">
        <View>
          {track.points.map((point, index) => (
            <ValueRow key={index} label={point.ident} value={formatPosition(point)} />
          ))}
        </View>
      </Section>
      <TextSection title="Feeder routes" lines={track.feederRoutes} />
      <TextSection title="Remarks" lines={track.remarks} />
    </Sheet>
  );
}
