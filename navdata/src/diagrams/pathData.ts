import { PATH_UNITS_PER_METRE } from '@thirty-west/server/charts/diagram/data/records';
import { measureDistance, type Point } from '@thirty-west/server/charts/diagram/plane';

import type { Edge } from './aptShapes.ts';

function convertToPathUnits(metres: number): number {
  return Math.round(metres * PATH_UNITS_PER_METRE);
}

/** Each point is rounded before subtracting, so that rounding errors do not accumulate. */
function formatCommand(command: 'm' | 'l' | 'c', pen: Point, points: Point[]): string {
  const offsets = points.flatMap(({ x, y }) => [
    convertToPathUnits(x) - convertToPathUnits(pen.x),
    convertToPathUnits(y) - convertToPathUnits(pen.y),
  ]);
  return command + offsets.join(' ').replaceAll(' -', '-');
}

/** SVG path data. The commands are relative because small numbers compress better. */
export function formatPathData(edges: Edge[]): string {
  return edges
    .map(({ start, end, controls }, index) => {
      const pen = edges[index - 1]?.end ?? { x: 0, y: 0 };
      const move = measureDistance(pen, start) === 0 ? '' : formatCommand('m', pen, [start]);
      return move + formatCommand(controls ? 'c' : 'l', start, [...(controls ?? []), end]);
    })
    .join('');
}
