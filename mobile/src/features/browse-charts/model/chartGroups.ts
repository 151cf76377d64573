import { CHART_TYPES, type ChartType } from '@thirty-west/core/charts';
import { splitSearchWords } from '@thirty-west/core/navdata';

import type { Chart } from '@/entities/chart';

export interface ChartGroup {
  title: string;
  charts: Chart[];
}

const GROUP_TITLES: Record<ChartType, string> = {
  DIAGRAM: 'Airport diagram',
  APPROACH: 'Approach',
  DEPARTURE: 'Departure',
  ARRIVAL: 'Arrival',
};

const SEARCH_ALIASES: Partial<Record<ChartType, string>> = { DEPARTURE: 'SID', ARRIVAL: 'STAR' };

/** Each typed word must start a word of the title or the type. "4L" also finds runway 04L. */
function matchesSearch({ title, type }: Chart, typedWords: string[]): boolean {
  const words = splitSearchWords(`${title} ${GROUP_TITLES[type]} ${SEARCH_ALIASES[type] ?? ''}`);
  const spellings = words.flatMap((word) => [
    word.replace(/^0/, ''),
    word.replace(/^\d(?!\d)/, '0$&'),
  ]);
  return typedWords.every((typed) => spellings.some((spelling) => spelling.startsWith(typed)));
}

/** The charts that match `searchText`, by type. Empty groups are left out. */
export function groupCharts(charts: Chart[], searchText: string): ChartGroup[] {
  const typedWords = splitSearchWords(searchText);
  return CHART_TYPES.map((type) => ({
    title: GROUP_TITLES[type],
    charts: charts.filter((chart) => chart.type === type && matchesSearch(chart, typedWords)),
  })).filter((group) => group.charts.length > 0);
}
