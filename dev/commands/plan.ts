/** Plans without the UI: one JSON request per line of input, one JSON reply per line of output. */
import { createInterface } from 'node:readline';

import { createNodeRouteFinder } from '../node/createNodeRouteFinder.ts';
import { openNavDatabase } from '../node/openNavDatabase.ts';
import { answerPlanRequest } from './answerPlanRequest.ts';

const navDatabase = openNavDatabase();
const services = { navDatabase, routeFinder: createNodeRouteFinder(navDatabase) };

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  const requestJson = line.trim();
  if (requestJson === '') continue;
  const reply = await answerPlanRequest(requestJson, services).catch((error: Error) => ({
    error: error.message,
  }));
  console.log(JSON.stringify(reply));
}
