import type { ReactElement } from 'react';

import {
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  StackHeader,
} from '@/shared/ui';

import { DATA_SOURCE_GROUPS } from './dataSources';

export function DataSourcesPage(): ReactElement {
  return (
    <Screen testID="data-sources-screen">
      <StackHeader title="Data sources and licences" />
      <ScrollContent>
        <Notice
          tone="caution"
          message="For simulation only. None of this data is fit for real navigation."
        />
        {DATA_SOURCE_GROUPS.map((group) => (
          <Section key={group.title} title={group.title}>
            <RowGroup>
              {group.sources.map(({ title, credit }) => (
                <ListRow key={title} title={title} hint={credit} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
