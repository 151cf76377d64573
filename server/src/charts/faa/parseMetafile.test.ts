import { describe, expect, it } from 'vitest';

import { parseMetafile } from './parseMetafile.ts';

function formatRecord({ seq = 1, code = 'IAP', name = 'VOR-A', action = '', pdf = 'A.PDF' }) {
  return `<record><chartseq>${seq}</chartseq><chart_code>${code}</chart_code>
    <chart_name>${name}</chart_name><useraction>${action}</useraction>
    <pdf_name>${pdf}</pdf_name><copter/></record>`;
}

function formatXml(records, { state = 'TX', faaCode = 'AAA', icao = 'KAAA' } = {}) {
  return `<digital_tpp cycle="2701"><state_code ID="${state}"><city_name ID="TOWN">
    <airport_name ID="FIELD" apt_ident="${faaCode}" icao_ident="${icao}">
    ${records.map(formatRecord).join('')}</airport_name></city_name></state_code></digital_tpp>`;
}

const parseCharts = (records, airport?) => parseMetafile(formatXml(records, airport)).charts;

describe('parseMetafile', () => {
  it('reads an airport with a single record', () => {
    expect(parseMetafile(formatXml([{ name: 'ILS RWY 4 (CAT II &amp; III)' }]))).toEqual({
      cycle: '2701',
      charts: [
        { icao: 'KAAA', type: 'APPROACH', title: 'ILS RWY 4 (CAT II & III)', pdfName: 'A.PDF' },
      ],
    });
  });

  it.each([
    ['APD', 'DIAGRAM'],
    ['DP', 'DEPARTURE'],
    ['ODP', 'DEPARTURE'],
    ['STR', 'ARRIVAL'],
    ['STAR', 'ARRIVAL'],
  ])('maps %s to %s', (code, type) => {
    expect(parseCharts([{ code }])).toMatchObject([{ type }]);
  });

  it('orders charts by their sequence number', () => {
    const charts = parseCharts([{ seq: 10, pdf: 'B.PDF' }, { seq: 9 }]);
    expect(charts.map(({ pdfName }) => pdfName)).toEqual(['A.PDF', 'B.PDF']);
  });

  it.each([
    ['a deleted record', { pdf: 'B.PDF', action: 'D' }],
    ['the placeholder of a deleted record', { pdf: 'DELETED_JOB.PDF' }],
    ['a booklet', { pdf: 'B.PDF', code: 'MIN' }],
    ['a file name with a path', { pdf: '../B.PDF' }],
    ['a repeated file', {}],
  ])('leaves out %s', (_, record) => {
    expect(parseCharts([{}, record]).map(({ pdfName }) => pdfName)).toEqual(['A.PDF']);
  });

  it('derives a missing ICAO code in the contiguous states', () => {
    expect(parseCharts([{}], { icao: '' })).toMatchObject([{ icao: 'KAAA' }]);
  });

  it('derives no ICAO code in Alaska', () => {
    expect(() => parseCharts([{}], { icao: '', state: 'AK' })).toThrow('lists no chart');
  });

  it('rejects a file that is cut off after a whole record', () => {
    expect(() => parseMetafile(formatXml([{}]).split('</airport_name>')[0])).toThrow('end tag');
  });

  it('rejects records of another shape', () => {
    expect(() => parseMetafile(formatXml([{}]).replaceAll('pdf_name', 'file'))).toThrow('pdf_name');
  });
});
