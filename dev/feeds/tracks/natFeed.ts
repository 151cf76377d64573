import { utc } from '@date-fns/utc';
import type { TrackDirection } from '@thirty-west/core/oceanic';
import type { Clock } from '@thirty-west/core/time';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { Hono } from 'hono';

import type { StandInFeed } from '../standInFeed.ts';
import {
  formatMessageTime,
  listPublishedSets,
  type Issue,
  type SetTiming,
  type TrackSchedule,
} from './schedule.ts';

interface NatTrack {
  id: string;
  fixes: string;
  nar: string;
  levels?: string;
  europeRoute?: string;
  isPbcs?: boolean;
}

interface NatSet {
  direction: TrackDirection;
  timing: SetTiming;
  /** The tracks of each part of the message. */
  parts: NatTrack[][];
}

const ALL_LEVELS = '340 350 360 370 380 390 400';
const PART_NUMBER_WORDS = ['ONE', 'TWO'];

const SETS: NatSet[] = [
  {
    direction: 'WEST',
    timing: { startHour: 11.5, durationHours: 7.5, leadHours: 15 },
    parts: [
      [
        { id: 'A', fixes: 'ERAKA 60/20 61/30 61/40 60/50 TOXIT', nar: 'N886A N892A' },
        {
          id: 'B',
          fixes: 'GOMUP 59/20 60/30 60/40 59/50 AVUTI',
          nar: 'N842A',
          europeRoute: 'GINGA',
        },
        { id: 'C', fixes: 'SUNOT 58/20 59/30 59/40 58/50 CUDDY', nar: 'N812A', isPbcs: true },
      ],
      [
        {
          id: 'D',
          fixes: 'BILTO 5730/20 5830/30 5830/40 5730/50 DORYY',
          nar: 'N786A',
          levels: '350 360 370 380 390',
          isPbcs: true,
        },
        { id: 'E', fixes: 'PIKIL 57/20 58/30 58/40 56/50 JANJO', nar: 'N716A', isPbcs: true },
        {
          id: 'F',
          fixes: 'RESNO 56/20 57/30 57/40 55/50 MELDI',
          nar: 'N650A N654A',
          levels: '340 360 380 400',
        },
      ],
    ],
  },
  {
    direction: 'EAST',
    timing: { startHour: 1, durationHours: 7, leadHours: 12 },
    parts: [
      [
        { id: 'U', fixes: 'ALLRY 51/50 53/40 55/30 56/20 PIKIL SOVED', nar: 'N457A N451A' },
        { id: 'V', fixes: 'ELSIR 50/50 52/40 54/30 55/20 RESNO NETKI', nar: 'N389B N381B' },
        { id: 'W', fixes: 'JOOPY 49/50 51/40 53/30 54/20 DOGAL BEXET', nar: 'N333B N329B' },
      ],
      [
        { id: 'X', fixes: 'NICSO 48/50 50/40 52/30 53/20 MALOT GISTI', nar: 'N271A N263A' },
        {
          id: 'Y',
          fixes: 'JOBOC 41/60 44/50 48/40 51/30 52/20 LIMRI XETBO',
          nar: 'NIL',
          levels: '340 360 380 400',
        },
      ],
    ],
  },
  {
    direction: 'EAST',
    timing: 'upcoming',
    parts: [[{ id: 'T', fixes: 'TUDEP 52/50 54/40 56/30 57/20 SUNOT KESIX', nar: 'N503B' }]],
  },
  {
    direction: 'EAST',
    timing: 'expired',
    parts: [
      [
        {
          id: 'Z',
          fixes: 'SOORY 42/50 46/40 49/30 50/20 SOMAX ATSUR',
          nar: 'NIL',
          levels: '360 380 400',
        },
      ],
    ],
  },
];

function formatTrack(track: NatTrack, direction: TrackDirection): string[] {
  const { id, fixes, nar, levels = ALL_LEVELS, europeRoute = 'NIL' } = track;
  return [
    `${id} ${fixes}`,
    `EAST LVLS ${direction === 'EAST' ? levels : 'NIL'}`,
    `WEST LVLS ${direction === 'WEST' ? levels : 'NIL'}`,
    `EUR RTS ${direction} ${europeRoute}`,
    `NAR ${nar}-`,
  ];
}

function formatRemarks({ parts, validFrom }: NatSet & Issue): string[] {
  const pbcsLines = parts.flat().flatMap(({ id, isPbcs }) => (isPbcs ? [`TRACK ${id}`] : []));
  return [
    'REMARKS.',
    `1. TMI IS ${String(getDayOfYear(validFrom, { in: utc })).padStart(3, '0')}.`,
    '2. PBCS OTS LEVELS 350-390. PBCS TRACKS AS FOLLOWS',
    ...(pbcsLines.length > 0 ? pbcsLines : ['NO ASSIGNED PBCS TRACKS']),
    'END OF PBCS OTS',
    '3. DATALINK IS REQUIRED FROM FL290 TO FL410.',
    '4. SQUAWK 2000 TEN MINUTES AFTER THE OCEANIC ENTRY POINT. OFFSET ONLY',
    'TO THE RIGHT OF THE CENTRELINE.-',
  ];
}

function createMessageParts(set: NatSet & Issue): object[] {
  const { direction, parts, issuedAt, validFrom, validTo } = set;
  const issuer = direction === 'WEST' ? 'EGGX' : 'CZQX';
  return parts.map((tracks, index) => {
    const partName = `PART ${PART_NUMBER_WORDS[index]} OF ${PART_NUMBER_WORDS[parts.length - 1]} PARTS`;
    const lines = [
      `NAT-${index + 1}/${parts.length} TRACKS FLS 340/400 INCLUSIVE`,
      [validFrom, validTo].map((time) => formatMessageTime(time, "MMM dd/HHmm'Z'")).join(' TO '),
      `${partName}-`,
      ...tracks.flatMap((track) => formatTrack(track, direction)),
      ...(index === parts.length - 1 ? formatRemarks(set) : []),
      `END OF ${partName}`,
    ];
    return {
      icao_id: issuer,
      notam_number_formatted: issuer + formatMessageTime(validFrom, 'MMdd/yy'),
      part_no: index + 1,
      condition_message: lines.join('\r\n'),
      start_datetime: validFrom.toISOString(),
      end_datetime: validTo.toISOString(),
      last_updated: formatMessageTime(issuedAt, 'ddHHmm'),
    };
  });
}

/** Imitates the FAA's nat.json. */
export function createNatFeed(clock: Clock, getSchedule: () => TrackSchedule): StandInFeed {
  return {
    name: 'nat',
    router: new Hono().get('/nat.json', (context) =>
      context.json(listPublishedSets(SETS, getSchedule(), clock.now()).flatMap(createMessageParts)),
    ),
    createSettings: (url) => ({ NAT_TRACKS_URL: `${url}/nat.json` }),
  };
}
