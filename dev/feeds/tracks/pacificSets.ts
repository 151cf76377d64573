import type { SetTiming } from './schedule.ts';

interface PacificTrack {
  id: string;
  fixes: string;
  /** The feeder routes as the issuing centre writes them. */
  routeLines: string[];
}

export interface PacificSet {
  timing: SetTiming;
  tracks: PacificTrack[];
}

export interface FukuokaSet extends PacificSet {
  destinationArea: string;
}

/** Westbound. */
export const OAKLAND_SETS: PacificSet[] = [
  {
    timing: { startHour: 19, durationHours: 13, leadHours: 11 },
    tracks: [
      {
        id: 'A',
        fixes: 'LILIA 25N170W 27N180E 29N170E 31N160E 33N150E MORAY',
        routeLines: ['PHNL KEOLA LILIA', 'MORAY SMOLT'],
      },
      {
        id: 'C',
        fixes: 'KATCH LOHNE HMPTN CJAYY CUDDA CREMR OBOYD ONEIL OPAKE OLCOT OGDEN KALIG POXED',
        routeLines: ['CYVR FINGS KATCH', 'KSEA FINGS KATCH', 'POXED PUTER'],
      },
      {
        id: 'E',
        fixes: 'LINUZ 44N130W 50N140W 53N150W 54N160W 54N170W EXAMY PLADO POWAL AKISU AGEDI ADGOR',
        routeLines: ['KSFO AMAKR LINUZ', 'KLAX LIBBO BOARS LINUZ', 'ADGOR ADNAP'],
      },
      {
        id: 'F',
        fixes: 'REDWD 42N130W 48N140W 51N150W 52N160W 52N170W 51N180E 48N170E 44N160E KALNA',
        routeLines: ['KSFO AMAKR REDWD', 'KLAX LIBBO BRINY REDWD', 'KALNA ADNAP'],
      },
      {
        id: 'J',
        fixes:
          'DINTY 33N130W 32N140W 31N150W 30N160W 29N170W 29N180E 29N170E 30N160E 31N150E TONIK',
        routeLines: ['KLAX DINTY', 'TONIK BEGAD'],
      },
    ],
  },
  {
    timing: 'upcoming',
    tracks: [
      {
        id: 'K',
        fixes: 'FATMO 41N130W 46N140W 49N150W 50N160W 50N170W 49N180E 46N170E 42N160E EMRON',
        routeLines: ['KSFO STINS FATMO', 'EMRON AVBET'],
      },
    ],
  },
];

/** Eastbound. */
export const FUKUOKA_SETS: FukuokaSet[] = [
  {
    timing: { startHour: 7, durationHours: 14, leadHours: 10 },
    destinationArea: 'NORTH AMERICA',
    tracks: [
      {
        id: '1',
        fixes: 'KALNA 43N160E 46N170E 48N180E 49N170W 50N160W 50N150W 50N140W PRETY',
        routeLines: ['JAPAN ROUTE : ADNAP KALNA', 'NAR ROUTE : ACFT LDG CYVR--PRETY GOVAD CYVR'],
      },
      {
        id: '2',
        fixes: 'EMRON 40N160E 43N170E 45N180E 46N170W 46N160W 46N150W 44N140W 41N130W UNVER',
        routeLines: ['JAPAN ROUTE : AVBET EMRON', 'NAR ROUTE : ACFT LDG KSFO--UNVER BGGLO KSFO'],
      },
      {
        id: '3',
        fixes: 'LEPKI 38N160E 40N170E 42N180E 43N170W 43N160W 43N150W 41N140W 39N130W CEPAS',
        routeLines: [
          'JAPAN ROUTE : AVBET LEPKI',
          'NAR ROUTE : ACFT LDG KLAX--CEPAS PIRAT BURGL KLAX',
        ],
      },
    ],
  },
  {
    timing: { startHour: 10, durationHours: 11, leadHours: 13 },
    destinationArea: 'HAWAII',
    tracks: [
      {
        id: '11',
        fixes: 'SEALS 35N150E 36N160E 35N170E 33N180E 29N170W DANNO',
        routeLines: ['JAPAN ROUTE : VACKY SEALS', 'PHNL ROUTE : DANNO BOOKE PHNL'],
      },
    ],
  },
  {
    timing: 'expired',
    destinationArea: 'NORTH AMERICA',
    tracks: [
      {
        id: '4',
        fixes:
          'MORAY 35N150E 37N160E 38N170E 39N180E 40N170W 40N160W 40N150W 39N140W 37N130W BAART',
        routeLines: ['JAPAN ROUTE : SMOLT MORAY', 'NAR ROUTE : ACFT LDG KLAX--BAART CINNY KLAX'],
      },
    ],
  },
];
