import type { Flight } from '@thirty-west/core/flight';
import {
  createOceanicClearance,
  formatClearanceRequest,
  formatMach,
  formatTrackName,
} from '@thirty-west/core/oceanic';
import type { FlightPlan } from '@thirty-west/core/plan';
import { formatUtcTime } from '@thirty-west/core/time';
import { formatFlightLevel } from '@thirty-west/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, CopyButton, Divider, Icon, Section, Text } from '@/shared/ui';

interface FigureProps {
  label: string;
  value: string;
  className?: string;
}

function Figure({ label, value, className }: FigureProps): ReactElement {
  return (
    <View accessible className={className}>
      <Text size="hint" color="quiet">
        {label}
      </Text>
      <Text size="value" weight="bold">
        {value}
      </Text>
    </View>
  );
}

/** What an oceanic clearance request asks for. Its units are ATC's, whatever the settings say. */
export function OceanicSection({
  plan,
  flight,
}: {
  plan: FlightPlan;
  flight: Flight;
}): ReactElement | null {
  const clearance = plan.routeType === 'OCEANIC' ? createOceanicClearance(plan, flight) : null;
  if (!clearance) return null;
  const { track, idents, entry, exit, mach, trueAirspeedKt, cruiseFt, requiresPbcs } = clearance;

  return (
    <Section
      title="Oceanic clearance"
      action={
        <CopyButton
          text={formatClearanceRequest(clearance)}
          accessibilityLabel="Copy clearance request"
        />
      }
      testID="plan-summary-oceanic"
    >
      <Card className="gap-md">
        <View className="flex-row items-center gap-sm">
          <Figure
            label="Entry"
            value={`${entry.ident} ${formatUtcTime(entry.time)}`}
            className="flex-1"
          />
          <Icon name="arrow-forward" size="md" color="accent" />
          <Figure
            label="Exit"
            value={`${exit.ident} ${formatUtcTime(exit.time)}`}
            className="flex-1 items-end"
          />
        </View>
        <Text size="detail" color="secondary" selectable>
          {idents.join(' ')}
        </Text>
        <Divider />
        <View className="flex-row flex-wrap justify-between gap-md">
          <Figure label="Track" value={track ? formatTrackName(track) : 'Random route'} />
          {track?.tmi ? <Figure label="TMI" value={track.tmi} /> : null}
          {mach === null ? (
            <Figure label="Speed" value={`${trueAirspeedKt} kt`} />
          ) : (
            <Figure label="Mach" value={formatMach(mach)} />
          )}
          <Figure label="Level" value={formatFlightLevel(cruiseFt)} className="items-end" />
        </View>
        {requiresPbcs && (
          <View className="flex-row">
            <Badge label="Needs PBCS approval at this level" tone="caution" />
          </View>
        )}
      </Card>
    </Section>
  );
}
