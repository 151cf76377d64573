import { HPA_PER_INHG } from '@thirty-west/core/units';
import { utc } from '@date-fns/utc';
import type { Clock } from '@thirty-west/core/time';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { getUnixTime } from 'date-fns/getUnixTime';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfHour } from 'date-fns/startOfHour';
import { Hono, type Context } from 'hono';

import { selectConditions, type Conditions } from './conditions.ts';
import type { StandInFeed } from '../standInFeed.ts';

type ReportFactory = (icaoId: string, conditions: Conditions, now: Date) => object;

function isNorthAmerican(icao: string): boolean {
  return /^[CKP]/.test(icao);
}

function formatTimeGroup(time: Date): string {
  return format(time, "ddHHmm'Z'", { in: utc });
}

function formatWeatherGroups(icao: string, { groups }: Conditions): string {
  const visibility = isNorthAmerican(icao) ? groups.statuteMiles : groups.metres;
  return `${groups.wind} ${visibility} ${groups.sky}`;
}

const createMetar: ReportFactory = (icaoId, conditions, now) => {
  const { decoded, groups } = conditions;
  const observedAt = roundToNearestMinutes(now, {
    nearestTo: 30,
    roundingMethod: 'floor',
    in: utc,
  });
  const pressure = isNorthAmerican(icaoId)
    ? `A${Math.round((decoded.altim / HPA_PER_INHG) * 100)}`
    : `Q${String(decoded.altim).padStart(4, '0')}`;
  const weather = formatWeatherGroups(icaoId, conditions);
  return {
    ...decoded,
    icaoId,
    obsTime: getUnixTime(observedAt),
    visib: decoded.visib === '10+' && !isNorthAmerican(icaoId) ? '6+' : decoded.visib,
    rawOb: `METAR ${icaoId} ${formatTimeGroup(observedAt)} ${weather} ${groups.temperature} ${pressure}`,
  };
};

const createTaf: ReportFactory = (icaoId, conditions, now) => {
  const issuedAt = startOfHour(now, { in: utc });
  const formatPeriod = (...hours: number[]): string =>
    hours.map((hour) => format(addHours(issuedAt, hour), 'ddHH')).join('/');
  const weather = formatWeatherGroups(icaoId, conditions);
  const change = `BECMG ${formatPeriod(6, 8)} 28012KT SCT035 TEMPO ${formatPeriod(14, 18)} -SHRA BKN020`;
  return {
    icaoId,
    issueTime: issuedAt.toISOString(),
    rawTAF: `TAF ${icaoId} ${formatTimeGroup(issuedAt)} ${formatPeriod(0, 24)} ${weather} ${change}`,
  };
};

/** Imitates the METAR and TAF calls of aviationweather.gov. */
export function createMetarFeed(clock: Clock): StandInFeed {
  function respond(context: Context, createReport: ReportFactory): Response {
    const reports = (context.req.query('ids') ?? '').split(',').flatMap((icao) => {
      const conditions = selectConditions(icao);
      return conditions ? [createReport(icao, conditions, clock.now())] : [];
    });
    return reports.length > 0 ? context.json(reports) : context.body(null, 204);
  }

  return {
    name: 'metar',
    router: new Hono()
      .get('/metar', (context) => respond(context, createMetar))
      .get('/taf', (context) => respond(context, createTaf)),
    createSettings: (url) => ({ AVIATION_WEATHER_URL: url }),
  };
}
