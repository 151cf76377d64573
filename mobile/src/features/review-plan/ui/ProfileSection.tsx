import { formatCruiseAltitude, formatDistance } from '@thirty-west/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Notice, Section, Text } from '@/shared/ui';

import { PLOT_LEFT } from '../model/profileLayout';
import type { SummarySectionProps } from '../model/sectionProps';
import { ProfileChart } from './ProfileChart';

/** Upper airspace starts here in most of the world, above all but the highest mountains. */
const LOW_ALTITUDE_LIMIT_FT = 24_500;

export function ProfileSection({
  plan,
  flight: { profile },
  settings,
}: SummarySectionProps): ReactElement {
  const cruise = formatCruiseAltitude(plan.cruiseFt, settings);
  const peak = formatCruiseAltitude(profile.peakFt, settings);

  return (
    <Section title="Profile" note={`${plan.rules} at ${cruise}`}>
      <Card className="gap-xs">
        <View
          className="flex-row flex-wrap justify-between gap-x-sm"
          style={{ paddingLeft: PLOT_LEFT }}
        >
          <Text size="tiny" weight="bold">
            TOC {formatDistance(profile.topOfClimbNm, settings)}
          </Text>
          <Text size="tiny" weight="bold">
            TOD {formatDistance(profile.topOfDescentNm, settings)}
          </Text>
        </View>
        <ProfileChart profile={profile} dep={plan.dep} dest={plan.dest} units={settings} />
      </Card>
      {peak !== cruise && (
        <Notice
          tone="caution"
          message={`This flight is too short to reach ${cruise}. The profile peaks at ${peak}.`}
        />
      )}
      {profile.peakFt < LOW_ALTITUDE_LIMIT_FT && (
        <Notice message="Terrain and airspace aren’t checked. Make sure that this altitude clears both." />
      )}
    </Section>
  );
}
