import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { parseMetafile } from '@thirty-west/server/charts/faa/parseMetafile';
import { expect, onTestFinished, test } from 'vitest';

import { openApp } from '../support/browserTest.ts';
import { measureColor, openChart, openChartList, replaceChartFiles } from '../support/charts.ts';
import { CHROMIUM_LAUNCH_OPTIONS } from '../support/chromium.ts';
import serveApp from '../support/serveApp.ts';
import { startTestBackend } from '../support/testBackend.ts';
import { resolveSamplePath } from './samplePath.ts';

function countCharts(fileName: string) {
  const { cycle, charts } = parseMetafile(
    readFileSync(resolveSamplePath('charts', fileName), 'utf8'),
  );
  const counts = {};
  for (const { icao, type } of charts)
    counts[`${icao} ${type}`] = (counts[`${icao} ${type}`] ?? 0) + 1;
  return { cycle, counts };
}

test('the Alaska metafile is indexed without its booklets and its deleted arrival', () => {
  expect(countCharts('dtpp-2609-alaska.xml')).toEqual({
    cycle: '2609',
    counts: { 'PADK DIAGRAM': 1, 'PADK APPROACH': 5, 'PADK DEPARTURE': 2 },
  });
});

test('the KSBP metafile is indexed', () => {
  expect(countCharts('dtpp-2002-ksbp.xml')).toEqual({
    cycle: '2002',
    counts: { 'KSBP DIAGRAM': 1, 'KSBP APPROACH': 5, 'KSBP DEPARTURE': 3 },
  });
});

test('a real FAA plate is downloaded and drawn by the app', { timeout: 300_000 }, async () => {
  onTestFinished(await serveApp());
  const backend = await startTestBackend({ faults: { gfs: 'refuse' } });
  onTestFinished(backend.stop);
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ viewport: { width: 780, height: 1400 } });

  await openApp(page, { backend: backend.url });
  await openChartList(page, 'KCOS');
  await replaceChartFiles(page, readFileSync(resolveSamplePath('charts', '00989R11.PDF')));
  await openChart(page, 'RNAV (GPS) RWY 17L');

  const ink = await measureColor(page, '#000000', 100);
  expect(ink.pixelCount).toBeGreaterThan(30_000);
  expect(ink.height).toBeGreaterThan(1_000);
});
