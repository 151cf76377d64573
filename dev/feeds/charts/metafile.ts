import type { StandInChart } from './catalogue.ts';

interface StandInAirport {
  icao: string;
  charts: StandInChart[];
}

/** The server does not read these, but they are most of a real record's size. */
const UNUSED_ELEMENTS =
  'cn_flg cnsection cnpage bvsection bvpage procuid two_colored civil faanfd18 copter amdtnum amdtdate'
    .split(' ')
    .map((name) => `<${name}></${name}>`)
    .join('\n          ');

function formatRecord({ chartCode, title, pdfName }: StandInChart, index: number): string {
  return `
        <record>
          <chartseq>${10_000 + index}</chartseq>
          <chart_code>${chartCode}</chart_code>
          <chart_name>${title}</chart_name>
          <useraction></useraction>
          <pdf_name>${pdfName}</pdf_name>
          ${UNUSED_ELEMENTS}
        </record>`;
}

function formatAirport({ icao, charts }: StandInAirport): string {
  return `
      <airport_name ID="${icao}" apt_ident="${icao.slice(1)}" icao_ident="${icao}">${charts.map(formatRecord).join('')}
      </airport_name>`;
}

export function formatMetafile(cycle: string, airports: StandInAirport[]): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<digital_tpp cycle="${cycle}">
  <state_code ID="NY">
    <city_name ID="SAMPLE">${airports.map(formatAirport).join('')}
    </city_name>
  </state_code>
</digital_tpp>`;
}
