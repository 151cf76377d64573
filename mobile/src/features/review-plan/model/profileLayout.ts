import type { Profile } from '@thirty-west/core/profile';
import {
  convertAltitude,
  convertAltitudeToFt,
  convertDistance,
  formatCruiseAltitude,
  formatDistance,
  type Units,
} from '@thirty-west/core/units';
import { ticks } from 'd3-array';

export const CHART_HEIGHT = 136;
export const PLOT_LEFT = 58;
export const PLOT_RIGHT_MARGIN = 6;
const PLOT_TOP = 8;
const PLOT_BOTTOM = CHART_HEIGHT - 20;

/** The least distances between two axis labels, which keep them from overlapping. */
const ALTITUDE_LABEL_SPACING = 20;
const DISTANCE_LABEL_SPACING = 64;

interface Point {
  x: number;
  y: number;
}

interface ProfileLayout {
  linePath: string;
  areaPath: string;
  /** The top of climb, then the top of descent. */
  markers: Point[];
  altitudeTicks: { y: number; label: string }[];
  distanceTicks: { x: number; label: string }[];
}

export function layOutProfile(profile: Profile, width: number, units: Units): ProfileLayout {
  const { segments, peakFt, distanceNm } = profile;
  const plotRight = width - PLOT_RIGHT_MARGIN;
  const floorFt = Math.min(
    0,
    ...segments.flatMap(({ startAltFt, endAltFt }) => [startAltFt, endAltFt]),
  );
  const scaleX = (alongNm: number): number =>
    PLOT_LEFT + (plotRight - PLOT_LEFT) * (alongNm / (distanceNm || 1));
  const scaleY = (altitudeFt: number): number =>
    PLOT_BOTTOM - (PLOT_BOTTOM - PLOT_TOP) * ((altitudeFt - floorFt) / (peakFt - floorFt));

  const vertices = segments.flatMap(({ startNm, startAltFt, endNm, endAltFt }) => [
    `${scaleX(startNm)} ${scaleY(startAltFt)}`,
    `${scaleX(endNm)} ${scaleY(endAltFt)}`,
  ]);
  const linePath = `M${vertices.join('L')}`;

  const roundAltitudesFt = ticks(0, convertAltitude(peakFt, units), 2)
    .map((altitude) => convertAltitudeToFt(altitude, units))
    .filter((altitudeFt) => scaleY(altitudeFt) - scaleY(peakFt) >= ALTITUDE_LABEL_SPACING);
  // `ticks` may return up to 1.6 times the count that it is asked for.
  const distanceTickCount = (plotRight - PLOT_LEFT) / DISTANCE_LABEL_SPACING / 1.6;

  return {
    linePath,
    areaPath: `${linePath}V${PLOT_BOTTOM}H${PLOT_LEFT}Z`,
    markers: [profile.topOfClimbNm, profile.topOfDescentNm].map((alongNm) => ({
      x: scaleX(alongNm),
      y: PLOT_TOP,
    })),
    altitudeTicks: [...roundAltitudesFt, peakFt].map((altitudeFt) => ({
      y: scaleY(altitudeFt),
      label: formatCruiseAltitude(altitudeFt, units),
    })),
    distanceTicks: ticks(0, convertDistance(distanceNm, units), distanceTickCount)
      .map((distance) => distance / convertDistance(1, units))
      .map((alongNm) => ({ x: scaleX(alongNm), label: formatDistance(alongNm, units) }))
      .filter(({ x }) => Math.min(x - PLOT_LEFT, plotRight - x) >= DISTANCE_LABEL_SPACING),
  };
}
