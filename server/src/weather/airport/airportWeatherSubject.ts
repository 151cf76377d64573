import { createRoute } from '@hono/zod-openapi';
import { airportWeatherSchema } from '@thirty-west/core/weather';

import { icaoParamsSchema } from '../../http/icaoParams.ts';
import { createRouter, describeError, describeJson } from '../../http/router.ts';
import type { Subject, SubjectContext } from '../../subject.ts';
import { createAirportWeatherCache } from './airportWeatherCache.ts';
import type { AirportWeatherFeed } from './airportWeatherFeed.ts';

const airportWeatherRoute = createRoute({
  method: 'get',
  path: '/weather/airport/{icao}',
  summary: "An airport's latest METAR and TAF",
  request: { params: icaoParamsSchema },
  responses: {
    200: describeJson('A report is null when the airport has none', airportWeatherSchema),
    400: describeError('The code is not four letters'),
    502: describeError('The feed failed and no recent report is cached'),
    503: describeError('Too many airports are pending'),
  },
});

export function createAirportWeatherSubject(
  feed: AirportWeatherFeed,
  { clock }: SubjectContext,
): Subject {
  const cache = createAirportWeatherCache(feed, clock);
  const router = createRouter().openapi(airportWeatherRoute, async (context) => {
    const weather = await cache.getWeather(context.req.valid('param').icao);
    return context.json(weather, 200, { 'Cache-Control': 'public, max-age=60' });
  });
  return { router, jobs: [] };
}
