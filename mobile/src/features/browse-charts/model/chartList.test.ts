import { groupCharts } from './chartGroups';
import { selectChartListState } from './chartListState';

const ils = { id: 'ils', type: 'APPROACH', title: 'ILS OR LOC RWY 04L', edition: '2701' };
const createQueryResult = (data) => ({ data, isError: false });
const createListResult = (editions, isComplete = true) =>
  createQueryResult({ editions, isComplete });
const PENDING = createQueryResult(undefined);

describe('selectChartListState', () => {
  it('shows downloads while the server has not answered', () => {
    expect(selectChartListState(PENDING, createQueryResult([ils]))).toMatchObject({
      coverage: 'loading',
      charts: [{ id: 'ils', downloaded: true, isWithdrawn: false }],
    });
  });

  it('tells an unreachable server from an airport without charts', () => {
    expect(selectChartListState({ isError: true }, createQueryResult([])).kind).toBe('unavailable');
    expect(selectChartListState(createListResult([]), createQueryResult([])).kind).toBe('empty');
  });

  it.each([true, false])(
    'marks an unlisted download as withdrawn only in a complete list (%s)',
    (isComplete) => {
      const { charts } = selectChartListState(
        createListResult([], isComplete),
        createQueryResult([ils]),
      );
      expect(charts).toMatchObject([{ isWithdrawn: isComplete }]);
    },
  );
});

describe('groupCharts', () => {
  const charts = [
    { type: 'ARRIVAL', title: 'SAMPLE FOUR' },
    ils,
    { type: 'APPROACH', title: 'RNAV (GPS) RWY 4L' },
    { type: 'APPROACH', title: 'ILS RWY 14L' },
  ];

  it.each([
    ['', [ils.title, 'RNAV (GPS) RWY 4L', 'ILS RWY 14L', 'SAMPLE FOUR']],
    ['4l', [ils.title, 'RNAV (GPS) RWY 4L']],
    ['04L', [ils.title, 'RNAV (GPS) RWY 4L']],
    [' 14  ils ', ['ILS RWY 14L']],
    ['star', ['SAMPLE FOUR']],
  ])('searches for "%s"', (searchText, expectedTitles) => {
    const matches = groupCharts(charts, searchText).flatMap((group) => group.charts);
    expect(matches.map(({ title }) => title)).toEqual(expectedTitles);
  });
});
