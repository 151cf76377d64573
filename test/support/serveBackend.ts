import { startTestBackend } from './testBackend.ts';

/** Starts the server that tests share. A test that sets a fault or a clock starts its own. */
export default async function serveBackend(): Promise<() => Promise<void>> {
  const backend = await startTestBackend();
  process.env.SHARED_BACKEND_URL = backend.url;
  return backend.stop;
}
