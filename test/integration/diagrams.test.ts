import { getDiagramLibrary } from '@thirty-west/server/charts/diagram/diagramLibrary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listDiagramFaults, readPdfText } from '../support/pdfText.ts';

const library = await getDiagramLibrary();

async function readDiagramText(icao: string) {
  const items = await readPdfText(await library.findDiagram(icao).drawPdf());
  return items.map(({ text }) => text);
}

describe('an airport diagram', () => {
  it("shows the airport's facts", async () => {
    const runway = ['09L', '268°', '12,799 × 164 ft', '3,901 × 50 m'];
    const ground = ['A12', '402'];
    const airport = ['ELEV 83 ft · 25 m', 'TOWER', '124.475'];
    const margins = ['N', 'VAR 1.2° E', '1,000 m', 'For simulation only'];
    const dates = [expect.stringContaining('February 2026'), expect.stringContaining('2013.10')];
    expect(await readDiagramText('EGLL')).toEqual(
      expect.arrayContaining([...runway, ...ground, ...airport, ...margins, ...dates]),
    );
  });

  it.each([
    ['LTFM', 'İstanbul Airport'],
    ['EPLL', 'Łódź Władysław Reymont Airport'],
    ['DAUO', 'Guemar Airport'],
  ])('spells the name of %s as %s', async (icao, name) => {
    expect(await readDiagramText(icao)).toContain(name);
  });

  it.each(['EDDB', 'KORD', 'LTBA', 'OMDB'])(
    'leaves out the outdated taxiways of %s',
    async (icao) => {
      expect(library.findDiagram(icao).airfield.ground).toBeNull();
      expect((await readDiagramText(icao)).join()).toContain('the runways have changed');
    },
  );

  it.each(['LFPG', 'KDFW', 'LEBL', 'KJFK', 'LTFM', 'NZSP'])(
    'has no overlapping or missing label at %s',
    async (icao) => {
      expect(await listDiagramFaults(library.findDiagram(icao))).toEqual([]);
    },
  );

  it('has no overlapping or missing label at a sample of all airports', async () => {
    const diagramIcao = fc.constantFrom(...library.listIcaoCodes()).filter(library.findDiagram);
    const hasNoFault = fc.asyncProperty(diagramIcao, async (icao) => {
      expect(await listDiagramFaults(library.findDiagram(icao))).toEqual([]);
    });
    await fc.assert(hasNoFault, { numRuns: 40 });
  });
});
