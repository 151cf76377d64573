import {
  CHARTS_INCOMPLETE_HEADER,
  isCompletePdf,
  publishedChartSchema,
} from '@thirty-west/core/charts';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { setUpServerSuite, WITHOUT_GFS } from '../support/serverSuite.ts';
import { startTcpProxy } from '../support/tcpProxy.ts';

const NEXT_CYCLE_TIME = '2027-01-21T09:01:00Z';
const PLATE_PATH = '/charts/faa/2613/KCOSSAMPLEONE.PDF';

const suite = setUpServerSuite('2027-01-08T21:00:00Z');
beforeEach(suite.clearDatabase);

function startServer(faults = {}, options = {}) {
  return suite.startServer({ faults: { ...WITHOUT_GFS, ...faults }, ...options });
}

async function listCharts(server, icao: string) {
  return publishedChartSchema.array().parse(await server.getJson(`/charts/${icao}`));
}

describe('GET /charts/{icao}', () => {
  it("lists a US airport's FAA charts and our diagram, each with a working URL", async () => {
    const server = await startServer();
    const charts = await listCharts(server, 'kcos');
    expect(charts.map(({ type, title }) => `${type} ${title}`)).toEqual([
      'ARRIVAL SAMPLE TWO (RNAV)',
      'APPROACH ILS OR LOC RWY 17L',
      'APPROACH RNAV (GPS) RWY 17L',
      'DIAGRAM AIRPORT DIAGRAM',
      'DEPARTURE SAMPLE ONE',
      'DIAGRAM Airport diagram',
    ]);
    for (const { url } of charts) {
      const response = await server.get(url);
      expect(response.headers.get('Content-Type')).toBe('application/pdf');
      expect(isCompletePdf(new Uint8Array(await response.arrayBuffer()))).toBe(true);
    }
  });

  it('has no chart for an airport without runway positions', async () => {
    const server = await startServer();
    expect(await listCharts(server, 'VOGA')).toEqual([]);
    expect((await server.get('/charts/VOGA/diagram.pdf')).status).toBe(404);
  });

  it('refuses a malformed code', async () => {
    expect((await (await startServer()).get('/charts/EGL')).status).toBe(400);
  });

  it('marks only the lists of US airports as incomplete while there is no FAA index', async () => {
    const server = await startServer({ charts: 'refuse' });
    const getIncompleteHeader = async (icao) =>
      (await server.get(`/charts/${icao}`)).headers.get(CHARTS_INCOMPLETE_HEADER);
    expect([await getIncompleteHeader('KCOS'), await getIncompleteHeader('EGLL')]).toEqual([
      'true',
      null,
    ]);
  });
});

describe('the FAA index', () => {
  const getPlateStatus = async (server, cycle = '2613') =>
    (await server.get(PLATE_PATH.replace('2613', cycle))).status;

  it('is read once in each cycle', async () => {
    const server = await startServer();
    await server.refreshAt('2027-01-21T09:00:00Z');
    expect(server.feeds.getRequestCount('charts')).toBe(1);
    await server.refreshAt(NEXT_CYCLE_TIME);
    expect([await getPlateStatus(server), await getPlateStatus(server, '2701')]).toEqual([
      404, 200,
    ]);
  });

  it('is restored after a restart without a request', async () => {
    await (await startServer()).stop();
    const server = await startServer();
    expect(server.feeds.getRequestCount('charts')).toBe(0);
    expect(await getPlateStatus(server)).toBe(200);
  });

  it.each(['refuse', 'html', 'changed-shape'])(
    'stays when the next cycle fails with %s',
    async (fault) => {
      const server = await startServer();
      server.feeds.setFault('charts', fault);
      await server.refreshAt(NEXT_CYCLE_TIME);
      server.feeds.setFault('charts', null);
      expect(await getPlateStatus(server)).toBe(200);
    },
  );

  it('is stored once the database is back', async () => {
    const proxy = await startTcpProxy(suite.getDatabaseUrl(), 5432);
    onTestFinished(proxy.stop);
    const server = await startServer({}, { databaseUrl: proxy.url });
    proxy.setReachable(false);
    await server.refreshAt(NEXT_CYCLE_TIME);
    proxy.setReachable(true);
    await server.refreshAt(NEXT_CYCLE_TIME);

    const restartedServer = await startServer({ charts: 'refuse' });
    restartedServer.feeds.setFault('charts', null);
    expect(await getPlateStatus(restartedServer, '2701')).toBe(200);
  });
});

describe('the relay', () => {
  it('asks the FAA for nothing outside the index', async () => {
    const server = await startServer();
    for (const name of ['KCOSTAKEOFFMINIMUMS.PDF', 'xml_data%2Fd-tpp_Metafile.xml']) {
      expect((await server.get(`/charts/faa/2613/${name}`)).status).toBe(404);
    }
    expect(server.feeds.getRequestCount('charts')).toBe(1);
  });

  it('fetches a plate once for many clients', async () => {
    const server = await startServer();
    await Promise.all(Array.from({ length: 20 }, () => server.get(PLATE_PATH)));
    await server.get(PLATE_PATH);
    expect(server.feeds.getRequestCount('charts')).toBe(2);
  });

  it.each(['error', 'html'])(
    'responds to the fault %s with a 502 that is not cached',
    async (fault) => {
      const server = await startServer();
      server.feeds.setFault('charts', fault);
      expect((await server.get(PLATE_PATH)).status).toBe(502);
      server.feeds.setFault('charts', null);
      expect((await server.get(PLATE_PATH)).status).toBe(200);
    },
  );
});
