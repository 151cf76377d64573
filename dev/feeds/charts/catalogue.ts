export interface StandInChart {
  icao: string;
  chartCode: string;
  title: string;
  pdfName: string;
}

const RUNWAYS_BY_ICAO = {
  KJFK: ['04L', '04R', '13L', '13R', '22L', '22R', '31L', '31R'],
  KSFO: ['10L', '19L', '28L', '28R'],
  KLAX: ['06R', '07L', '24R', '25L'],
  KDEN: ['16L', '17R', '34R', '35L'],
  KBOS: ['04R', '22L'],
  KCOS: ['17L'],
};

function listAirportCharts(icao: string, runways: string[]): StandInChart[] {
  const titlesByChartCode = {
    MIN: ['TAKEOFF MINIMUMS'],
    STR: ['SAMPLE TWO (RNAV)'],
    IAP: ['ILS OR LOC', 'RNAV (GPS)'].flatMap((kind) => runways.map((id) => `${kind} RWY ${id}`)),
    APD: ['AIRPORT DIAGRAM'],
    DP: ['SAMPLE ONE'],
  };
  return Object.entries(titlesByChartCode).flatMap(([chartCode, titles]) =>
    titles.map((title) => {
      const pdfName = `${icao}${title.replace(/\W/g, '')}.PDF`;
      return { icao, chartCode, title, pdfName };
    }),
  );
}

export const STAND_IN_AIRPORTS = Object.entries(RUNWAYS_BY_ICAO).map(([icao, runways]) => ({
  icao,
  charts: listAirportCharts(icao, runways),
}));
