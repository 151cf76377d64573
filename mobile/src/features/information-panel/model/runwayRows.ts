import { RADIANS_PER_DEGREE } from '@thirty-west/core/geo';
import type { Runway } from '@thirty-west/core/navdata';
import { formatAltitude, formatCourse, type Units } from '@thirty-west/core/units';
import type { SurfaceWind } from '@thirty-west/core/weather';

export interface RunwayRow {
  title: string;
  hint: string;
  /** Null when the runway's heading or the wind's direction is unknown. */
  wind: { along: string; across: string; isTailwind: boolean } | null;
  /** True for the runways with the most headwind. */
  isFavoured: boolean;
}

interface WindComponents {
  headwindKt: number;
  /** Positive from the right. */
  crosswindKt: number;
}

/** Runway headings and METAR winds are both in degrees true. */
function computeWindComponents(
  { headingDeg }: Runway,
  wind: SurfaceWind | null,
): WindComponents | null {
  if (headingDeg === null || !wind || wind.directionDeg === null) return null;
  const angleRad = (wind.directionDeg - headingDeg) * RADIANS_PER_DEGREE;
  return {
    headwindKt: Math.round(wind.speedKt * Math.cos(angleRad)),
    crosswindKt: Math.round(wind.speedKt * Math.sin(angleRad)),
  };
}

function formatWindComponents({ headwindKt, crosswindKt }: WindComponents): RunwayRow['wind'] {
  const isTailwind = headwindKt < 0;
  const side = crosswindKt > 0 ? 'right' : 'left';
  return {
    isTailwind,
    along: `${isTailwind ? 'Tailwind' : 'Headwind'} ${Math.abs(headwindKt)} kt`,
    across:
      crosswindKt === 0 ? 'No crosswind' : `Crosswind ${Math.abs(crosswindKt)} kt from ${side}`,
  };
}

export function listRunwayRows(
  runways: readonly Runway[],
  wind: SurfaceWind | null,
  units: Units,
): RunwayRow[] {
  const winds = runways.map((runway) => computeWindComponents(runway, wind));
  const bestHeadwindKt = Math.max(...winds.map((components) => components?.headwindKt ?? 0));
  return runways.map(({ ident, lengthFt, headingDeg }, index) => {
    const components = winds[index];
    const heading = headingDeg === null ? '' : ` · ${formatCourse(headingDeg)}T`;
    return {
      title: ident ?? 'Runway',
      hint: formatAltitude(lengthFt, units) + heading,
      wind: components ? formatWindComponents(components) : null,
      isFavoured: bestHeadwindKt > 0 && components?.headwindKt === bestHeadwindKt,
    };
  });
}
