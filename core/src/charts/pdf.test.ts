import { describe, expect, it } from 'vitest';

import { isCompletePdf } from './pdf.ts';

const LINEARIZED_PDF =
  '%PDF-1.6\r\nstartxref\r\n0\r\n%%EOF\r\n1 0 obj\r\nstartxref\r\n116\r\n%%EOF';
const encodeText = (text: string) => new TextEncoder().encode(text);

describe('isCompletePdf', () => {
  it('accepts a whole file with bytes after its end marker', () => {
    expect(isCompletePdf(encodeText(`${LINEARIZED_PDF}\r\n\0\0`))).toBe(true);
  });

  it('rejects the file wherever it is cut off', () => {
    const prefixes = [...LINEARIZED_PDF].map((_, length) => LINEARIZED_PDF.slice(0, length));
    expect(prefixes.filter((prefix) => isCompletePdf(encodeText(prefix)))).toEqual([]);
  });

  it('rejects a page that only quotes a PDF', () => {
    expect(isCompletePdf(encodeText(`<html>${LINEARIZED_PDF}</html>`))).toBe(false);
  });
});
