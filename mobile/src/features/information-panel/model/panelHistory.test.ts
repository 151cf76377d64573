import { EMPTY_HISTORY, MAX_HISTORY_LENGTH, stepHistory, visitPoint } from './panelHistory';

const createFix = (ident, lat = 50) => ({ ident, kind: 'FIX', lat, lon: 0 });
const createHistory = (idents) =>
  idents.map((ident) => createFix(ident)).reduce(visitPoint, EMPTY_HISTORY);

test('a visit after stepping back discards the entries ahead', () => {
  const history = visitPoint(stepHistory(createHistory(['A', 'B', 'C']), -1), createFix('D'));
  expect(history).toEqual(createHistory(['A', 'B', 'D']));
});

test('revisiting the current point keeps the entries ahead', () => {
  const history = stepHistory(createHistory(['A', 'B']), -1);
  expect(visitPoint(history, createFix('A'))).toBe(history);
});

test('the same ident at another position is another entry', () => {
  expect(visitPoint(createHistory(['A']), createFix('A', -20)).stack).toHaveLength(2);
});

test.each([-1, 1])('a step of %i past an end changes nothing', (step) => {
  const history = createHistory(['A']);
  expect(stepHistory(history, step)).toBe(history);
});

test('the oldest entry is dropped at the length limit', () => {
  const idents = Array.from({ length: MAX_HISTORY_LENGTH + 1 }, (_, index) => `F${index}`);
  expect(createHistory(idents).stack.map(({ ident }) => ident)).toEqual(idents.slice(1));
});
