import {
  decodeRouteGraph,
  startSearch,
  throwIfAborted,
  type RouteGraph,
  type SearchThread,
} from '@thirty-west/core/route';

/** Runs the search kernel on the calling thread, awaiting `yieldToEventLoop` between slices. */
export function createLocalSearchThread(yieldToEventLoop: () => Promise<unknown>): SearchThread {
  let graph: RouteGraph | undefined;
  return {
    async loadGraph(buffer) {
      graph = decodeRouteGraph(buffer);
    },
    async findPaths(request, { signal, onProgress }) {
      if (!graph) throw new Error('loadGraph must be called before findPaths');
      const search = startSearch(graph, request);
      for (;;) {
        throwIfAborted(signal);
        const paths = search.runSlice();
        if (paths) return paths;
        onProgress?.(search.getProgress());
        await yieldToEventLoop();
      }
    },
  };
}
