import type { ReactElement } from 'react';

import { useNavCycle } from '@/entities/navigation';
import { useSettings, useSettingsUpdate } from '@/entities/settings';
import { ReserveSettings, UnitSettings, WeatherOpacitySetting } from '@/features/edit-settings';
import { DownloadedChartsSection } from '@/features/manage-charts';
import type { TabPageProps } from '@/shared/navigation';
import {
  Badge,
  Column,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  TabHeader,
  Text,
} from '@/shared/ui';

export function SettingsPage({ navigation }: TabPageProps<'Settings'>): ReactElement {
  const settings = useSettings();
  const { updateSettings, hasFailed } = useSettingsUpdate();
  const cycle = useNavCycle();
  const comingSoonBadge = <Badge label="Coming soon" />;

  return (
    <Screen testID="settings-screen">
      <TabHeader title="Settings" />
      {hasFailed && (
        <Column className="pb-sm">
          <Notice
            tone="danger"
            message="Couldn’t save that change. Check that the device has free space, then try again."
          />
        </Column>
      )}
      <ScrollContent>
        <UnitSettings settings={settings} onChange={updateSettings} />
        <ReserveSettings settings={settings} onChange={updateSettings} />
        <WeatherOpacitySetting settings={settings} onChange={updateSettings} />
        <DownloadedChartsSection
          onOpenAirport={(icao) => navigation.navigate('AirportCharts', { icao })}
        />
        <Section title="More">
          <RowGroup>
            <ListRow icon="git-merge-outline" title="SID/STAR" trailing={comingSoonBadge} />
            <ListRow icon="book-outline" title="Logbook" trailing={comingSoonBadge} />
            <ListRow
              icon="airplane-outline"
              title="More aircraft and charts"
              trailing={comingSoonBadge}
            />
            <ListRow
              icon="library-outline"
              title="Data sources and licences"
              hint={cycle && `Airways from cycle ${cycle}`}
              hasChevron
              onPress={() => navigation.navigate('DataSources')}
            />
          </RowGroup>
        </Section>
        <Text size="hint" color="quiet" className="pt-sm text-center">
          Thirty West is for simulation only. Never use it for real flight.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
