import type { SearchControl, SearchPath } from '@thirty-west/core/route';

import { createLocalSearchThread } from '../../search/createLocalSearchThread';
import type { WorkerCall, WorkerReply } from './workerMessages';

/** Lets an abort message in. `setTimeout` would add 4 ms to every slice. */
function yieldToEventLoop(): Promise<unknown> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

const searchThread = createLocalSearchThread(yieldToEventLoop);

async function runCall(call: WorkerCall, control: SearchControl): Promise<SearchPath[]> {
  if (call.method === 'findPaths') return searchThread.findPaths(call.request, control);
  await searchThread.loadGraph(call.buffer);
  return [];
}

self.onmessage = ({ data: call, ports: [port] }: MessageEvent<WorkerCall>): void => {
  if (!port) throw new Error(`The ${call.method} call has no reply port`);
  const sendReply = (reply: WorkerReply): void => port.postMessage(reply);
  const controller = new AbortController();
  port.onmessage = () => controller.abort();
  runCall(call, {
    signal: controller.signal,
    onProgress: (fraction) => sendReply({ kind: 'progress', fraction }),
  }).then(
    (paths) => sendReply({ kind: 'result', paths }),
    (error: unknown) => sendReply({ kind: 'error', error }),
  );
};
