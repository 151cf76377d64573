import { useDeferredValue } from 'react';

const FIRST_RENDER_ROW_COUNT = 60;

/** For a list that cannot be virtualized: its screen opens with the first rows, and the rest follow. */
export function useDeferredRows<Row>(rows: Row[]): Row[] {
  const isTruncated = useDeferredValue(false, rows.length > FIRST_RENDER_ROW_COUNT);
  return isTruncated ? rows.slice(0, FIRST_RENDER_ROW_COUNT) : rows;
}
