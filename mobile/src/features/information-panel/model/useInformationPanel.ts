import { useCallback, useState } from 'react';

import type { MapPoint } from '@/entities/map';

import { EMPTY_HISTORY, stepHistory, visitPoint } from './panelHistory';

export interface InformationPanelState {
  /** Null while the panel is closed. Its history is kept. */
  point: MapPoint | null;
  previousPoint: MapPoint | null;
  nextPoint: MapPoint | null;
  showPoint: (point: MapPoint) => void;
  stepBy: (step: -1 | 1) => void;
  close: () => void;
}

export function useInformationPanel(): InformationPanelState {
  const [{ stack, index }, setHistory] = useState(EMPTY_HISTORY);
  const [isOpen, setIsOpen] = useState(false);

  const showPoint = useCallback((point: MapPoint) => {
    setHistory((history) => visitPoint(history, point));
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);

  return {
    point: isOpen ? (stack[index] ?? null) : null,
    previousPoint: stack[index - 1] ?? null,
    nextPoint: stack[index + 1] ?? null,
    showPoint,
    stepBy: (step) => setHistory((history) => stepHistory(history, step)),
    close,
  };
}
