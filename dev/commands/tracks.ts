/**
 * Prints the tracks in a feed response or pasted message as a JSON array. Each rejected track and
 * missing part goes to standard error. The exit code is 1 when no track was read.
 */
import { parseArgs } from 'node:util';

import { isoTimeSchema } from './isoTimeSchema.ts';
import { readTrackFile } from './readTrackFile.ts';

const USAGE = 'Usage: npm run -s tracks -- FILE [--now ISO_TIME]';

async function printTracks(): Promise<void> {
  const { positionals, values } = parseArgs({
    options: { now: { type: 'string' } },
    allowPositionals: true,
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);
  const now = values.now === undefined ? new Date() : isoTimeSchema.safeParse(values.now).data;
  if (!now) throw new Error(`--now must be an ISO 8601 time, got "${values.now}"`);

  const { tracks, problems } = await readTrackFile(path, now);
  for (const { description } of problems) console.error(description);
  console.log(JSON.stringify(tracks, null, 2));
  if (tracks.length === 0) process.exitCode = 1;
}

await printTracks().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
