import type { ChartType } from '@thirty-west/core/charts';
import { ICAO_CODE_PATTERN } from '@thirty-west/core/navdata';
import { Parser, type Handler } from 'htmlparser2';
import { z } from 'zod';

export interface FaaChart {
  icao: string;
  type: ChartType;
  title: string;
  pdfName: string;
}

export interface FaaMetafile {
  cycle: string;
  charts: FaaChart[];
}

/** The other codes are booklets of minimums and hot spots, which many airports share. */
const CHART_TYPE_BY_CODE = new Map<string, ChartType>([
  ['APD', 'DIAGRAM'],
  ['IAP', 'APPROACH'],
  ['DP', 'DEPARTURE'],
  ['ODP', 'DEPARTURE'],
  ['STR', 'ARRIVAL'],
  ['STAR', 'ARRIVAL'],
]);
const DELETED_PDF_NAMES = ['DELETED_JOB.PDF', 'DEL_APT_SERVED.PDF'];
/** A name becomes a path segment, here and at the FAA. */
const PDF_NAME_PATTERN = /^[\w-]+\.PDF$/i;
/** Alaska, Hawaii, Puerto Rico, the Virgin Islands and the Pacific territories. */
const STATES_WITHOUT_K_PREFIX = ['AK', 'HI', 'PR', 'VI', 'XX'];

/** A `record` element's children, with the attributes of the elements around it. */
const recordSchema = z.object({
  cycle: z.string(),
  stateCode: z.string(),
  apt_ident: z.string(),
  icao_ident: z.string(),
  chartseq: z.coerce.number(),
  chart_code: z.string(),
  chart_name: z.string(),
  useraction: z.string().optional(),
  pdf_name: z.string(),
});

type MetafileRecord = z.infer<typeof recordSchema>;

/** Uses parser events, since building a tree of the whole file stalls the server for seconds. */
function readRecords(xml: string): MetafileRecord[] {
  const records: MetafileRecord[] = [];
  const context: Record<string, string | undefined> = {};
  let fields: Record<string, string> = {};
  let text = '';

  const handler: Partial<Handler> = {
    onopentag(name, attributes) {
      if (name === 'digital_tpp') context.cycle = attributes.cycle;
      if (name === 'state_code') context.stateCode = attributes.ID;
      if (name === 'airport_name') Object.assign(context, attributes);
      if (name === 'record') fields = {};
      text = '';
    },
    ontext: (chunk) => (text += chunk),
    onclosetag(name) {
      if (name === 'record') records.push(recordSchema.parse(Object.assign(fields, context)));
      else fields[name] = text.trim();
    },
  };
  new Parser(handler, { xmlMode: true }).end(xml);
  return records;
}

/** Simulators and our airport data put a K before a three-letter FAA code that has no ICAO code. */
function findIcao({ icao_ident, apt_ident, stateCode }: MetafileRecord): string | undefined {
  const fallback = STATES_WITHOUT_K_PREFIX.includes(stateCode) ? '' : `K${apt_ident}`;
  return [icao_ident, fallback].find((code) => ICAO_CODE_PATTERN.test(code));
}

function convertRecord(record: MetafileRecord): FaaChart | null {
  const { chart_name: title, pdf_name: pdfName } = record;
  const [icao, type] = [findIcao(record), CHART_TYPE_BY_CODE.get(record.chart_code)];
  const isDeleted = record.useraction === 'D' || DELETED_PDF_NAMES.includes(pdfName);
  const isUsable = icao && type && !isDeleted && PDF_NAME_PATTERN.test(pdfName);
  return isUsable ? { icao, type, title, pdfName } : null;
}

/** Reads the d-TPP metafile. Throws if `xml` is cut off, has another shape or lists no chart. */
export function parseMetafile(xml: string): FaaMetafile {
  if (!xml.includes('</digital_tpp>'))
    throw new Error('The metafile has no </digital_tpp> end tag');
  const records = readRecords(xml).sort((left, right) => left.chartseq - right.chartseq);
  const charts = records.flatMap((record) => convertRecord(record) ?? []);
  if (!records[0] || charts.length === 0) throw new Error('The metafile lists no chart');
  const uniqueCharts = new Map(charts.map((chart) => [chart.icao + chart.pdfName, chart]));
  return { cycle: records[0].cycle, charts: [...uniqueCharts.values()] };
}
