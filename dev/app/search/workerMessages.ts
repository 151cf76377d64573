import type { SearchPath, SearchRequest } from '@thirty-west/core/route';

/** Each call comes with a port of its own. Replies go to it, and any message on it aborts the call. */
export type WorkerCall =
  { method: 'loadGraph'; buffer: ArrayBuffer } | { method: 'findPaths'; request: SearchRequest };

export type WorkerReply =
  | { kind: 'progress'; fraction: number }
  | { kind: 'result'; paths: SearchPath[] }
  | { kind: 'error'; error: unknown };
