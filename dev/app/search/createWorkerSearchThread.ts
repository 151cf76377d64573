import {
  throwIfAborted,
  type SearchControl,
  type SearchPath,
  type SearchThread,
} from '@thirty-west/core/route';

import type { WorkerCall, WorkerReply } from './workerMessages';

/** The browser's counterpart of the phone's worklet runtime. */
export function createWorkerSearchThread(): SearchThread {
  // Started at once, so that its script has loaded if the browser goes offline later.
  const worker = new Worker(new URL('./search.worker', window.location.href));
  const workerFailure = new Promise<Error>((resolve) => {
    worker.onerror = ({ message }) =>
      resolve(new Error(`The search worker failed: ${message ?? 'script not loaded'}`));
  });

  async function callWorker(
    call: WorkerCall,
    { signal, onProgress }: SearchControl,
  ): Promise<SearchPath[]> {
    const { port1: port, port2: workerPort } = new MessageChannel();
    const sendAbort = (): void => port.postMessage('abort');
    signal?.addEventListener('abort', sendAbort);
    try {
      return await new Promise((resolve, reject) => {
        void workerFailure.then(reject);
        port.onmessage = ({ data: reply }: MessageEvent<WorkerReply>) => {
          if (reply.kind === 'result') resolve(reply.paths);
          else if (reply.kind === 'error') reject(reply.error);
          else if (!signal?.aborted) onProgress?.(reply.fraction);
        };
        worker.postMessage(call, [workerPort]);
      });
    } finally {
      signal?.removeEventListener('abort', sendAbort);
      port.close();
      // An abort also overrides a result that was already on its way.
      throwIfAborted(signal);
    }
  }

  return {
    async loadGraph(buffer) {
      await callWorker({ method: 'loadGraph', buffer }, {});
    },
    findPaths: (request, control) => callWorker({ method: 'findPaths', request }, control),
  };
}
