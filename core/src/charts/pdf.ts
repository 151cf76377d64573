/** About thirty times the size of a typical approach plate. */
export const MAX_CHART_BYTES = 10_000_000;

/** Readers accept the end marker anywhere within this many bytes of the end. */
const TRAILER_BYTES = 1024;
const HEADER = '%PDF-';

/** False for an error page and for a file that was cut off. */
export function isCompletePdf(bytes: Uint8Array): boolean {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER.length));
  const trailer = String.fromCharCode(...bytes.subarray(-TRAILER_BYTES));
  // A linearized PDF has a second marker near its start, which follows the offset 0.
  return header === HEADER && /startxref\s+0*[1-9]\d*\s+%%EOF/.test(trailer);
}
