import type { Label } from './label.ts';

interface LabelQueue {
  pushLabel(label: Label, priorityNm: number): void;
  /** Removes a label from the lowest bucket. Null once only priorities from `limitNm` remain. */
  popLabelBelow(limitNm: number): Label | null;
}

const BUCKET_COUNT = 8192;

/**
 * A bucket queue with one bucket for each mile of priority above `basePriorityNm`. It takes
 * constant time where a heap takes logarithmic, but does not order the labels within a bucket.
 */
export function createLabelQueue(basePriorityNm: number): LabelQueue {
  'worklet';
  const buckets = new Array<Label | null>(BUCKET_COUNT);
  let lowestIndex = 0;

  function pushLabel(label: Label, priorityNm: number): void {
    const offset = (priorityNm - basePriorityNm) | 0;
    const index = offset < BUCKET_COUNT ? offset : BUCKET_COUNT - 1;
    label.next = buckets[index] ?? null;
    buckets[index] = label;
    if (index < lowestIndex) lowestIndex = index;
  }

  function popLabelBelow(limitNm: number): Label | null {
    let label = buckets[lowestIndex];
    while (!label) {
      lowestIndex++;
      if (lowestIndex >= BUCKET_COUNT || basePriorityNm + lowestIndex >= limitNm) return null;
      label = buckets[lowestIndex];
    }
    buckets[lowestIndex] = label.next;
    return label;
  }

  return { pushLabel, popLabelBelow };
}
