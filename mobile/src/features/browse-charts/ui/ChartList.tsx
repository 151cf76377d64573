import { useState, type ReactElement } from 'react';

import { formatChartCount, type Chart } from '@/entities/chart';
import {
  Column,
  EmptyState,
  Notice,
  RowGroup,
  ScrollContent,
  SearchField,
  Section,
  Skeleton,
} from '@/shared/ui';

import { groupCharts } from '../model/chartGroups';
import type { ListCoverage } from '../model/chartListState';
import { ChartRow, type ChartActions } from './ChartRow';
import { DownloadAllActions } from './DownloadAllActions';

interface ChartListProps extends ChartActions {
  icao: string;
  charts: Chart[];
  coverage: ListCoverage;
  onReload: () => void;
}

const MIN_SEARCHABLE_CHART_COUNT = 8;

const COVERAGE_NOTICES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Showing downloaded charts',
    message: 'The full list needs a connection.',
  },
  incomplete: {
    tone: 'caution',
    title: 'FAA charts are unavailable right now',
    message: 'Approaches, departures and arrivals may be missing from this list.',
  },
} as const;

export function ChartList({
  icao,
  charts,
  coverage,
  onReload,
  ...actions
}: ChartListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const groups = groupCharts(charts, searchText);
  const isFiltered = searchText !== '';
  const hasProcedures = charts.some(({ type }) => type !== 'DIAGRAM');

  return (
    <>
      {(charts.length >= MIN_SEARCHABLE_CHART_COUNT || isFiltered) && (
        <Column className="pb-xs">
          <SearchField
            label="Search charts"
            placeholder="Runway or procedure"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
      )}
      <ScrollContent>
        {(coverage === 'offline' || coverage === 'incomplete') && (
          <Notice
            {...COVERAGE_NOTICES[coverage]}
            action={{ label: 'Try again', onPress: onReload }}
          />
        )}
        {groups.map((group) => (
          <Section
            key={group.title}
            title={group.title}
            note={formatChartCount(group.charts.length)}
          >
            <RowGroup>
              {group.charts.map((chart) => (
                <ChartRow key={chart.id} chart={chart} {...actions} />
              ))}
            </RowGroup>
          </Section>
        ))}
        {groups.length === 0 && (
          <EmptyState
            icon="search"
            title="No charts found"
            message="Try a runway or a type: 22L, ILS, STAR."
            action={{ label: 'Show all', onPress: () => setSearchText('') }}
          />
        )}
        {coverage === 'loading' && <Skeleton heights={[160]} />}
        {coverage === 'complete' && !hasProcedures && (
          <Notice
            title={`No procedure charts for ${icao}`}
            message="Approach, departure and arrival charts are available only where the FAA publishes them, in the United States."
          />
        )}
      </ScrollContent>
      <DownloadAllActions
        charts={groups.flatMap((group) => group.charts)}
        isFiltered={isFiltered}
      />
    </>
  );
}
