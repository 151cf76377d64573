import type { SearchControl } from '@thirty-west/core/route';
import { useEffect, useRef, useState } from 'react';

export type GenerationState =
  { kind: 'idle' } | { kind: 'running'; fraction: number } | { kind: 'failed' };

interface RouteGeneration {
  state: GenerationState;
  /** Replaces any running search. Resolves to null when it is cancelled or fails. */
  runSearch: <Result>(
    search: (control: SearchControl) => Promise<Result>,
  ) => Promise<Result | null>;
  cancelSearch: () => void;
}

/** Runs one search at a time, and cancels it when `inputs` changes or the screen closes. */
export function useRouteGeneration(inputs: unknown): RouteGeneration {
  const [state, setState] = useState<GenerationState>({ kind: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  const cancelSearch = (): void => controllerRef.current?.abort();
  useEffect(() => () => controllerRef.current?.abort(), [inputs]);

  const runSearch: RouteGeneration['runSearch'] = async (search) => {
    cancelSearch();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportState = (newState: GenerationState): void => {
      if (!signal.aborted) setState(newState);
    };
    signal.addEventListener('abort', () => setState({ kind: 'idle' }));

    reportState({ kind: 'running', fraction: 0 });
    try {
      const result = await search({
        signal,
        onProgress: (fraction) => reportState({ kind: 'running', fraction }),
      });
      reportState({ kind: 'idle' });
      return signal.aborted ? null : result;
    } catch {
      reportState({ kind: 'failed' });
      return null;
    }
  };

  return { state, runSearch, cancelSearch };
}
