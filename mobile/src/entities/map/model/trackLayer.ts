import type { Position } from '@thirty-west/core/geo';

import {
  computeBounds,
  computeWorldSizePx,
  sampleGreatCircles,
  type Label,
  type LabelLayout,
  type LineGroup,
  type LineStyle,
  type Projection,
} from '@/shared/map/model';

import { LABEL_STYLES, LINE_STYLES, SYMBOLS } from './chartStyles';

export interface ChartTrack<TrackPoint extends Position = Position> {
  key: string;
  label: string;
  points: readonly TrackPoint[];
  tone: 'normal' | 'selected' | 'muted';
}

/** In drawing order. */
const TONE_STYLES = [
  { tone: 'muted', line: LINE_STYLES.mutedTrack, label: LABEL_STYLES.mutedTrack },
  { tone: 'normal', line: LINE_STYLES.track, label: LABEL_STYLES.track },
  { tone: 'selected', line: LINE_STYLES.route, label: LABEL_STYLES.routePoint },
] as const;

/** As a fraction of the world's width: more than a track's leg bulges beyond its ends. */
const LEG_BULGE_MARGIN = 0.01;

/** False only if no part of `track` can be on the canvas. */
export function isTrackNearCanvas(
  { points }: ChartTrack,
  projection: Projection,
  zoom: number,
): boolean {
  const { minX, minY, maxX, maxY } = computeBounds(points.map(projection.projectPosition));
  const { width, height } = projection.size;
  const distancePx = Math.max(-maxX, -maxY, minX - width, minY - height);
  return distancePx <= LEG_BULGE_MARGIN * computeWorldSizePx(zoom);
}

export function buildTrackLines(
  tracks: readonly ChartTrack[],
  normalStyle: LineStyle = LINE_STYLES.track,
  maxStepDeg?: number,
): LineGroup[] {
  return TONE_STYLES.map(({ tone, line }) => ({
    style: tone === 'normal' ? normalStyle : line,
    paths: tracks
      .filter((track) => track.tone === tone)
      .map(({ points }) => sampleGreatCircles(points, maxStepDeg)),
  }));
}

/** Labels each track beyond its entry, or else beyond its exit, or else on the line itself. */
export function placeTrackLabels(
  tracks: readonly ChartTrack[],
  layout: LabelLayout,
  { projectPosition }: Projection,
): Label[] {
  function placeLabel({ label: text, points }: ChartTrack, style: Label['style']): Label | null {
    const [entry, exit] = [points[0], points.at(-1)];
    if (!entry || !exit) return null;
    const forwardX = projectPosition(exit).x < projectPosition(entry).x ? -1 : 1;
    const placeBeyond = (position: Position, x: number): Label | null =>
      layout.placeLabelBeside({ position, symbol: SYMBOLS.routeEnd }, { text, style }, [
        { x, y: 0 },
      ]);
    return (
      placeBeyond(entry, -forwardX) ??
      placeBeyond(exit, forwardX) ??
      sampleGreatCircles(points.slice(Math.floor(points.length / 3))).reduce<Label | null>(
        (label, position) => label ?? layout.placeLabelAt(position, { text, style }, 0),
        null,
      )
    );
  }

  return [...TONE_STYLES]
    .reverse()
    .flatMap(({ tone, label }) =>
      tracks.flatMap((track) => (track.tone === tone ? (placeLabel(track, label) ?? []) : [])),
    );
}
