import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create as createFont, type Font } from 'fontkit';

import type { Point } from '../plane.ts';
import { COLORS } from './style.ts';

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: string;
  align?: keyof typeof ANCHOR_FRACTIONS;
  /** Wider text is drawn smaller. */
  maxWidth?: number;
}

const ANCHOR_FRACTIONS = { left: 0, center: 0.5, right: 1 };

function openFont(weightName: string): Font {
  const specifier = `@expo-google-fonts/inter/${weightName}/Inter_${weightName}.ttf`;
  const font = createFont(readFileSync(createRequire(import.meta.url).resolve(specifier))) as Font;
  // Inter's contextual substitutions triple the cost of each label. PDFKit's own `features` option
  // would turn them off too, but it bypasses PDFKit's layout cache.
  const layOutText = font.layout.bind(font);
  font.layout = (text) => layOutText(text, { calt: false, ccmp: false });
  return font;
}

// PDF's built-in fonts end at Latin-1. Documents share these, because parsing them is slow.
const REGULAR_FONT = openFont('400Regular');
const BOLD_FONT = openFont('700Bold');

/** Inter covers Latin, Greek and Cyrillic. A name's repetition in another script is dropped. */
function removeUnprintableWords(text: string): string {
  const isPrintable = (character: string): boolean =>
    REGULAR_FONT.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  const words = text.split(' ').filter((word) => [...word].every(isPrintable));
  return words.join(' ').replace(/ -$/, '');
}

export function measureText(document: PDFKit.PDFDocument, text: string, style: TextStyle): number {
  document.font(style.isBold ? BOLD_FONT : REGULAR_FONT, style.size);
  return document.widthOfString(removeUnprintableWords(text));
}

/** Draws one line whose capitals are centred vertically on `anchor`. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  anchor: Point,
  style: TextStyle,
): void {
  const { color = COLORS.foreground, align = 'left', maxWidth = Infinity } = style;
  const naturalWidth = measureText(document, text, style);
  const shrinkFactor = Math.min(1, maxWidth / naturalWidth);
  const size = style.size * shrinkFactor;
  const left = anchor.x - naturalWidth * shrinkFactor * ANCHOR_FRACTIONS[align];
  const baseline = anchor.y + (size * REGULAR_FONT.capHeight) / REGULAR_FONT.unitsPerEm / 2;
  document.fontSize(size).fillColor(color);
  document.text(removeUnprintableWords(text), left, baseline, {
    lineBreak: false,
    baseline: 'alphabetic',
  });
}
