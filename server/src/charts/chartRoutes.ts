import { createRoute } from '@hono/zod-openapi';
import { CHARTS_INCOMPLETE_HEADER, publishedChartSchema } from '@thirty-west/core/charts';
import { z } from 'zod';

import { icaoParamsSchema } from '../http/icaoParams.ts';
import { describeBinary, describeError, describeJson } from '../http/router.ts';

export const PDF_MEDIA_TYPE = 'application/pdf';

export const chartListRoute = createRoute({
  method: 'get',
  path: '/charts/{icao}',
  summary: "An airport's charts",
  request: { params: icaoParamsSchema },
  responses: {
    200: {
      ...describeJson('Empty for an airport without charts', publishedChartSchema.array()),
      headers: z.object({
        [CHARTS_INCOMPLETE_HEADER]: z
          .literal('true')
          .optional()
          .describe("Present for a US airport while the FAA's index is unavailable"),
      }),
    },
    400: describeError('The code is not four letters'),
  },
});

export const diagramRoute = createRoute({
  method: 'get',
  path: '/charts/{icao}/diagram.pdf',
  summary: 'The airport diagram that this server draws',
  request: { params: icaoParamsSchema },
  responses: {
    200: describeBinary('A one-page vector PDF', PDF_MEDIA_TYPE),
    400: describeError('The code is not four letters'),
    404: describeError('No runway position is known for the airport'),
    503: describeError('Too many charts are pending'),
  },
});

export const faaChartRoute = createRoute({
  method: 'get',
  path: '/charts/faa/{cycle}/{pdfName}',
  summary: 'A chart relayed from the FAA',
  request: { params: z.object({ cycle: z.string(), pdfName: z.string() }) },
  responses: {
    200: describeBinary("The FAA's PDF, unchanged", PDF_MEDIA_TYPE),
    404: describeError('The indexed cycle has no such chart'),
    502: describeError('The FAA did not send a complete PDF'),
    503: describeError('Too many charts are pending'),
  },
});
