import {
  decodeRouteGraph,
  startSearch,
  throwIfAborted,
  type RouteGraph,
  type SearchPath,
  type SearchRequest,
  type SearchThread,
} from '@thirty-west/core/route';
import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  scheduleOnRN,
  type Synchronizable,
  type WorkletRuntime,
} from 'react-native-worklets';

/** A worklet's captured variables are copies, so state between calls lives on the runtime's global. */
type SearchRuntimeGlobal = typeof globalThis & { routeGraph?: RouteGraph };

/** Takes the buffer, not its views: each view would be sent with its own copy of the whole buffer. */
function storeGraph(buffer: ArrayBuffer): void {
  'worklet';
  (globalThis as SearchRuntimeGlobal).routeGraph = decodeRouteGraph(buffer);
}

/** Returns no paths when aborted. */
function runSearch(
  request: SearchRequest,
  isAborted: Synchronizable<boolean>,
  reportProgress: (fraction: number) => void,
): SearchPath[] {
  'worklet';
  const { routeGraph } = globalThis as SearchRuntimeGlobal;
  if (!routeGraph) throw new Error('loadGraph must be called before findPaths');
  const search = startSearch(routeGraph, request);
  while (!isAborted.getBlocking()) {
    const paths = search.runSlice();
    if (paths) return paths;
    scheduleOnRN(reportProgress, search.getProgress());
  }
  return [];
}

/** Searches on a worklet runtime with its own thread, started when the graph is first needed. */
export function createWorkletSearchThread(): SearchThread {
  let runtime: WorkletRuntime | undefined;
  const getRuntime = (): WorkletRuntime =>
    (runtime ??= createWorkletRuntime({ name: 'route-search' }));

  return {
    loadGraph: (buffer) => runOnRuntimeAsync(getRuntime(), storeGraph, buffer),
    async findPaths(request, { signal, onProgress }) {
      const isAborted = createSynchronizable(signal?.aborted ?? false);
      const abortSearch = (): void => isAborted.setBlocking(true);
      const reportProgress = (fraction: number): void => {
        if (!signal?.aborted) onProgress?.(fraction);
      };
      signal?.addEventListener('abort', abortSearch);
      try {
        const paths = await runOnRuntimeAsync(
          getRuntime(),
          runSearch,
          request,
          isAborted,
          reportProgress,
        );
        throwIfAborted(signal);
        return paths;
      } finally {
        signal?.removeEventListener('abort', abortSearch);
      }
    },
  };
}
