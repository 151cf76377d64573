import { RADIANS_PER_DEGREE } from '@thirty-west/core/geo';

import { formatPoint, type Point } from './geometry';
import { measureLabel } from './labelLayout';
import type { Projection } from './projection';
import type { Label, LineStyle, Marker, Scene, SymbolStyle } from './scene';

export type ProjectedLabel = Label & { center: Point };

/** A scene in pixels. Items of one style share one path, as each SVG element is a native view. */
export interface ProjectedScene {
  lines: { style: LineStyle; path: string }[];
  symbols: { symbol: SymbolStyle; path: string; transform?: string }[];
  labelBoxPath: string;
  labels: ProjectedLabel[];
}

function projectMarkers(
  markers: readonly Marker[],
  projection: Projection,
): ProjectedScene['symbols'] {
  const uprightPaths = new Map<SymbolStyle, string>();
  const rotatedSymbols: ProjectedScene['symbols'] = [];
  for (const { position, symbol, rotationDeg } of markers) {
    const { x, y } = projection.projectPosition(position);
    const center = formatPoint(x, y);
    const path = `M${center}${symbol.path}`;
    if (rotationDeg === undefined)
      uprightPaths.set(symbol, (uprightPaths.get(symbol) ?? '') + path);
    else rotatedSymbols.push({ symbol, path, transform: `rotate(${rotationDeg} ${center})` });
  }
  return [...Array.from(uprightPaths, ([symbol, path]) => ({ symbol, path })), ...rotatedSymbols];
}

function formatLabelBox({ text, style, center, rotationDeg }: ProjectedLabel): string {
  const { width, height } = measureLabel(text, style);
  const cos = Math.cos(rotationDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(rotationDeg * RADIANS_PER_DEGREE);
  const formatCorner = (signX: number, signY: number): string => {
    const [x, y] = [(signX * width) / 2, (signY * height) / 2];
    return formatPoint(center.x + x * cos - y * sin, center.y + x * sin + y * cos);
  };
  return `M${formatCorner(-1, -1)}L${formatCorner(1, -1)}L${formatCorner(1, 1)}L${formatCorner(-1, 1)}z`;
}

export function projectScene(scene: Scene, projection: Projection): ProjectedScene {
  const labels = scene.labels.map((label) => {
    const { x, y } = projection.projectPosition(label.position);
    return { ...label, center: { x: x + label.offset.x, y: y + label.offset.y } };
  });
  return {
    lines: scene.lines
      .map(({ style, paths }) => ({ style, path: paths.map(projection.formatPath).join('') }))
      .filter(({ path }) => path !== ''),
    symbols: projectMarkers(scene.markers, projection),
    labelBoxPath: labels
      .filter(({ style }) => style.background === 'box')
      .map(formatLabelBox)
      .join(''),
    labels,
  };
}
