/** `number:offset:d=YYYYMMDDHH:NAME:level:time:` */
const LINE_PATTERN = /^[\d.]+:(\d+):d=\d{10}:([^:\n]+:[^:\n]+):([^:\n]+):/gm;
/** Some fields appear again as an average, such as "18-21 hour ave fcst". */
const INSTANTANEOUS_PATTERN = /^(anl|\d+ hour fcst)$/;

/** Maps each instantaneous field, such as "UGRD:250 mb", to the Range header that fetches it. */
export function parseGfsIndex(text: string): Map<string, string> {
  const entries = [...text.matchAll(LINE_PATTERN)].map(([, offset, field = '', time = '']) => ({
    offset: Number(offset),
    field,
    time,
  }));

  const ranges = new Map<string, string>();
  entries.forEach(({ offset, field, time }, index) => {
    const next = entries[index + 1];
    const range = `bytes=${offset}-${next ? next.offset - 1 : ''}`;
    if (INSTANTANEOUS_PATTERN.test(time)) ranges.set(field, range);
  });
  return ranges;
}
