import { Hono } from 'hono';

import type { StandInFeed } from '../standInFeed.ts';
import { STAND_IN_AIRPORTS } from './catalogue.ts';
import { drawPlate } from './drawPlate.ts';
import { formatMetafile } from './metafile.ts';

/** Imitates the FAA's d-TPP. Every cycle has the same charts. */
export function createChartsFeed(): StandInFeed {
  const allCharts = STAND_IN_AIRPORTS.flatMap(({ charts }) => charts);
  return {
    name: 'charts',
    router: new Hono()
      .get('/:cycle/xml_data/d-tpp_Metafile.xml', (context) => {
        const xml = formatMetafile(context.req.param('cycle'), STAND_IN_AIRPORTS);
        return context.body(xml, 200, { 'Content-Type': 'text/xml' });
      })
      .get('/:cycle/:pdfName', async (context) => {
        const chart = allCharts.find(({ pdfName }) => pdfName === context.req.param('pdfName'));
        if (!chart) return context.notFound();
        return context.body(await drawPlate(chart), 200, { 'Content-Type': 'application/pdf' });
      }),
    createSettings: (url) => ({ FAA_CHARTS_URL: url }),
  };
}
