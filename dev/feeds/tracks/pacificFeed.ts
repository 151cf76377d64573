import type { Clock } from '@thirty-west/core/time';
import { Hono } from 'hono';

import type { StandInFeed } from '../standInFeed.ts';
import { FUKUOKA_SETS, OAKLAND_SETS, type FukuokaSet, type PacificSet } from './pacificSets.ts';
import {
  formatMessageTime,
  listPublishedSets,
  type Issue,
  type TrackSchedule,
} from './schedule.ts';

interface Notam extends Issue {
  text: string;
}

function formatNotamTime(time: Date): string {
  return formatMessageTime(time, 'yyMMddHHmm');
}

/** Oakland issues one NOTAM for each track. */
function createOaklandNotams(set: PacificSet & Issue): Notam[] {
  const [from, to] = [set.validFrom, set.validTo].map(formatNotamTime);
  return set.tracks.map(({ id, fixes, routeLines }) => ({
    ...set,
    text: `(TDM TRK ${id} ${from}01\n${from} ${to}\n${fixes}\nRTS/${routeLines.join('\n')}\nRMK/0)`,
  }));
}

function createFukuokaNotam(set: FukuokaSet & Issue): Notam {
  const lines = [
    `EASTBOUND PACOTS TRACKS BETWEEN JAPAN AND ${set.destinationArea},`,
    ...set.tracks.flatMap(({ id, fixes, routeLines }) => [
      `TRACK ${id}.`,
      `FLEX ROUTE : ${fixes}`,
      ...routeLines,
    ]),
  ];
  return { ...set, text: lines.join('\n') };
}

function createGroup(location: string, series: string, notams: Notam[]): object {
  const list = notams.map(({ validFrom, validTo, text }, index) => {
    const idshow = `${series}${1001 + index}/${formatMessageTime(validFrom, 'yy')}`;
    const window = `B) ${formatNotamTime(validFrom)} C) ${formatNotamTime(validTo)}`;
    return { idshow, rawtext: `${idshow} NOTAMN\nA) ${location} ${window}\nE) ${text}` };
  });
  return { name: location, notams: [{ list }] };
}

/** Imitates the Pacific query of the US DoD's Aeronautical Information Portal. */
export function createPacificFeed(clock: Clock, getSchedule: () => TrackSchedule): StandInFeed {
  const router = new Hono().post('/query', async (context) => {
    const { type } = await context.req.json();
    if (type !== 'PACIFIC_TRACKS') return context.text('Expected type PACIFIC_TRACKS', 400);

    const oaklandSets = listPublishedSets(OAKLAND_SETS, getSchedule(), clock.now());
    const fukuokaSets = listPublishedSets(FUKUOKA_SETS, getSchedule(), clock.now());
    return context.json({
      group: [
        createGroup('KZAK', 'A', oaklandSets.flatMap(createOaklandNotams)),
        createGroup('RJJJ', 'Q', fukuokaSets.map(createFukuokaNotam)),
      ],
    });
  });
  return {
    name: 'pacific',
    router,
    createSettings: (url) => ({ PACIFIC_TRACKS_URL: `${url}/query` }),
  };
}
