import type { Position } from '@thirty-west/core/geo';

import type { ColorName } from '../../theme/palette';
import type { Point } from './geometry';

export interface LineStyle {
  name: string;
  color: ColorName;
  widthPx: number;
  opacity: number;
  isDashed: boolean;
}

export interface SymbolStyle {
  /** Unique among symbols. */
  name: string;
  /** SVG path data in relative commands only, starting from the symbol's centre. */
  path: string;
  radiusPx: number;
  fill: ColorName | null;
  stroke: ColorName;
  strokeWidthPx: number;
}

export interface LabelStyle {
  color: ColorName;
  fontSizePx: number;
  isBold: boolean;
  background: 'none' | 'halo' | 'box';
}

/** Painters join the positions of a path with straight lines, the shorter way round the world. */
export interface LineGroup {
  style: LineStyle;
  paths: readonly (readonly Position[])[];
}

export interface Marker {
  position: Position;
  symbol: SymbolStyle;
  /** Clockwise from north. */
  rotationDeg?: number;
}

export interface Label {
  text: string;
  style: LabelStyle;
  position: Position;
  /** From `position` to the centre of the text, in pixels. */
  offset: Point;
  rotationDeg: number;
}

/** What a painter draws over the basemap: lines, then markers, then labels, each in list order. */
export interface Scene {
  lines: readonly LineGroup[];
  markers: readonly Marker[];
  labels: readonly Label[];
}

export const EMPTY_SCENE: Scene = { lines: [], markers: [], labels: [] };

/** Dash and gap, in multiples of the line's width. */
export const DASH_PATTERN = [2, 2];
