import type { ValidityWindow } from '../track.ts';
import type { TrackMessage } from './message.ts';
import { splitSections, type Section } from './text.ts';
import { convertMonthName, resolveDatedWindow } from './times.ts';

const NUMBER = String.raw`[A-Z]\d{4}/\d\d`;
/** "A0930/20 NOTAMN", "A0931/20 NOTAMR A0930/20", or "A0930/20 - " in a report. */
const NOTAM_HEADING = new RegExp(
  String.raw`\(?\b(?<number>${NUMBER})\s(?:NOTAMN|NOTAM[RC]\s(?<withdrawnNumber>${NUMBER})|-\s)`,
  'g',
);

/** Items B) and C) of the ICAO format, which precede the text. */
const LEADING_WINDOW = /\bB\)\s?(?<from>\d{10})\s?C\)\s?(?<to>\d{10})/g;

const REPORT_TIME = String.raw`\d\d\s[A-Z]{3}\s\d\d:\s?\d\d\s\d{4}`;
/** "09 MAR 07:00 2020 UNTIL 09 MAR 21:00 2020", which follows the text in a report. */
const TRAILING_WINDOW = new RegExp(
  String.raw`\.?\s(?<from>${REPORT_TIME})\sUNTIL\s(?<to>${REPORT_TIME})`,
  'g',
);

/** Splits `messages` into single NOTAMs, without those that another one replaces or cancels. */
export function listCurrentNotams(messages: TrackMessage[]): TrackMessage[] {
  const withdrawnNumbers = new Set<string>();
  const notams: TrackMessage[] = [];
  for (const message of messages) {
    const { preamble, sections } = splitSections(message.text, NOTAM_HEADING);
    notams.push({ ...message, text: preamble });
    for (const { groups, body } of sections) {
      if (groups.withdrawnNumber) withdrawnNumbers.add(groups.withdrawnNumber);
      notams.push({ ...message, text: body, notamNumber: groups.number });
    }
  }
  return notams.filter(({ notamNumber = '' }) => !withdrawnNumbers.has(notamNumber));
}

/** "09 MAR 07:00 2020" gives "2003090700". */
function convertReportTime(text: string): string {
  const [day, monthName = '', hour, minute, year = ''] = text.split(/[\s:]+/);
  return `${year.slice(2)}${convertMonthName(monthName)}${day}${hour}${minute}`;
}

function parseTrailingWindow(section?: Section): ValidityWindow | undefined {
  const { from, to } = section?.groups ?? {};
  if (!from || !to) return undefined;
  return resolveDatedWindow(convertReportTime(from), convertReportTime(to));
}

/** Pairs each stretch of NOTAM text with the validity window written before or after it. */
export function splitByWindow(text: string): TrackMessage[] {
  const leading = splitSections(text, LEADING_WINDOW);
  const trailing = splitSections(leading.preamble, TRAILING_WINDOW);
  const reportTexts = [trailing.preamble, ...trailing.sections.map(({ body }) => body)];
  return [
    ...reportTexts.map((reportText, index) => ({
      text: reportText,
      window: parseTrailingWindow(trailing.sections[index]),
    })),
    ...leading.sections.map(({ groups: { from = '', to = '' }, body }) => ({
      // The ICAO format encloses a whole NOTAM in parentheses.
      text: body.replace(/\)\s?$/, ''),
      window: resolveDatedWindow(from, to),
    })),
  ];
}
