import type { Runway } from '@thirty-west/core/navdata';
import { formatAltitude, formatCourse, type Units } from '@thirty-west/core/units';
import { computeRunwayWind, type RunwayWind, type SurfaceWind } from '@thirty-west/core/weather';

export interface RunwayRow {
  title: string;
  hint: string;
  /** Null when the runway's heading or the wind's direction is unknown. */
  wind: { along: string; across: string; isTailwind: boolean } | null;
  /** True for the runways with the most headwind. */
  isFavoured: boolean;
}

function formatWindComponents({ headwindKt, crosswindKt }: RunwayWind): RunwayRow['wind'] {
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
  const winds = runways.map((runway) => computeRunwayWind(runway, wind));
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
