import { isSamePoint, type MapPoint } from '@/entities/map';

export interface PanelHistory {
  stack: MapPoint[];
  /** -1 while `stack` is empty. */
  index: number;
}

export const EMPTY_HISTORY: PanelHistory = { stack: [], index: -1 };
export const MAX_HISTORY_LENGTH = 100;

/** As in a browser, a visit discards the entries ahead, and revisiting the current one adds none. */
export function visitPoint(history: PanelHistory, point: MapPoint): PanelHistory {
  const current = history.stack[history.index];
  if (current && isSamePoint(current, point)) return history;
  const stack = [...history.stack.slice(0, history.index + 1), point].slice(-MAX_HISTORY_LENGTH);
  return { stack, index: stack.length - 1 };
}

export function stepHistory(history: PanelHistory, step: -1 | 1): PanelHistory {
  const index = history.index + step;
  return history.stack[index] ? { ...history, index } : history;
}
