import { CHARTS_INCOMPLETE_HEADER, type PublishedChart } from '@thirty-west/core/charts';
import { HTTPException } from 'hono/http-exception';

import { createRouter } from '../http/router.ts';
import type { Subject, SubjectContext } from '../subject.ts';
import { chartListRoute, diagramRoute, faaChartRoute, PDF_MEDIA_TYPE } from './chartRoutes.ts';
import { getDiagramLibrary, type Diagram } from './diagram/diagramLibrary.ts';
import type { FaaFeed } from './faa/faaFeed.ts';
import { createFaaIndexStore } from './faa/faaIndexStore.ts';
import { createPdfCache } from './pdfCache.ts';

/** The US, its territories, and the Pacific states whose procedures the FAA publishes. */
const FAA_COUNTRY_CODES = ['US', 'PR', 'VI', 'GU', 'AS', 'MP', 'UM', 'FM', 'MH', 'PW'];

/** A chart's URL names its edition, so the response can be cached. */
const PDF_HEADERS = { 'Content-Type': PDF_MEDIA_TYPE, 'Cache-Control': 'public, max-age=86400' };

function describeDiagram({ airfield, edition }: Diagram): PublishedChart {
  return {
    id: 'diagram',
    type: 'DIAGRAM',
    title: 'Airport diagram',
    url: `/charts/${airfield.airport.icao}/diagram.pdf?edition=${edition}`,
    edition,
    source: 'Drawn by Thirty West',
  };
}

export function createChartsSubject(feed: FaaFeed, subjectContext: SubjectContext): Subject {
  const faaIndexStore = createFaaIndexStore(feed, subjectContext);
  // Separate caches, so that a slow FAA cannot hold up our own diagrams.
  const [faaPdfs, diagramPdfs] = [createPdfCache(), createPdfCache()];

  const router = createRouter()
    .openapi(chartListRoute, async (context) => {
      const { icao } = context.req.valid('param');
      const library = await getDiagramLibrary();
      const faaIndex = faaIndexStore.getIndex();
      if (!faaIndex && FAA_COUNTRY_CODES.includes(library.findAirport(icao)?.countryCode ?? '')) {
        context.header(CHARTS_INCOMPLETE_HEADER, 'true');
      }
      const diagram = library.findDiagram(icao);
      const ownCharts = diagram ? [describeDiagram(diagram)] : [];
      const charts = [...(faaIndex?.listCharts(icao) ?? []), ...ownCharts];
      return context.json(charts, 200, { 'Cache-Control': 'no-cache' });
    })
    .openapi(diagramRoute, async (context) => {
      const { icao } = context.req.valid('param');
      const pdf = await diagramPdfs.getPdf(icao, async () => {
        const diagram = (await getDiagramLibrary()).findDiagram(icao);
        if (!diagram) throw new HTTPException(404, { message: `${icao} has no diagram` });
        return diagram.drawPdf();
      });
      return context.body(pdf, 200, PDF_HEADERS);
    })
    .openapi(faaChartRoute, async (context) => {
      const { cycle, pdfName } = context.req.valid('param');
      const faaIndex = faaIndexStore.getIndex();
      if (faaIndex?.cycle !== cycle || !faaIndex.hasPdf(pdfName)) {
        throw new HTTPException(404, { message: 'The indexed cycle has no such chart' });
      }
      const pdf = await faaPdfs.getPdf(`${cycle}/${pdfName}`, () => feed.fetchPdf(cycle, pdfName));
      return context.body(pdf, 200, PDF_HEADERS);
    });
  return { router, jobs: [faaIndexStore] };
}
