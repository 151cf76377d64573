import type { SearchPath, SearchRequest } from './kernel/types.ts';
import type { SearchControl } from './routeFinder.ts';

/** Runs the search kernel away from the UI thread. */
export interface SearchThread {
  /** Copies the encoded graph to the thread. Called once, before the first search. */
  loadGraph(buffer: ArrayBuffer): Promise<void>;
  /** One path for each target. Aborting `control.signal` stops the work and rejects. */
  findPaths(request: SearchRequest, control: SearchControl): Promise<SearchPath[]>;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (!signal?.aborted) return;
  throw Object.assign(new Error('The route search was aborted'), { name: 'AbortError' });
}
