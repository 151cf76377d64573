import { offsetPosition, type Position } from '@thirty-west/core/geo';
import { METRES_PER_FT, METRES_PER_NM } from '@thirty-west/core/units';
import {
  applyOffset,
  measureDistance,
  projectPosition,
  type Point,
  type Segment,
} from '@thirty-west/server/charts/diagram/plane';

import { readNumber, readPosition, type DatRow } from '../dat/datFile.ts';

/** A straight line, or a cubic Bézier curve if it has `controls`. */
export interface Edge {
  start: Point;
  end: Point;
  controls: [Point, Point] | null;
  /** The apt.dat code of the line painted along it, or 0. */
  lineType: number;
}

export interface Shape {
  /** Null for a painted line or the airport's boundary, which are never filled. */
  surfaceCode: number | null;
  /** In a surface, the chains after the first are holes. */
  chains: Edge[][];
}

interface ShapeNode {
  point: Point;
  /** Of the curve that leaves the node. The arriving curve uses its mirror image. */
  control: Point | null;
  lineType: number;
}

const RECTANGLE_CODE = 10;
const PAVEMENT_CODE = 110;
const SHAPE_CODES = [PAVEMENT_CODE, 120, 130];
const NODE_CODES = [111, 112, 113, 114, 115, 116];
const CURVED_NODE_CODES = [112, 114, 116];
const RING_END_CODES = [113, 114];
const CHAIN_END_CODES = [...RING_END_CODES, 115, 116];

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function computeControls(from: ShapeNode, to: ShapeNode): Edge['controls'] {
  const arrivingControl = to.control && interpolatePoint(to.point, to.control, -1);
  if (from.control && arrivingControl) return [from.control, arrivingControl];
  // One control point makes a quadratic curve; this is the same curve as a cubic.
  const control = from.control ?? arrivingControl;
  if (!control) return null;
  return [interpolatePoint(from.point, control, 2 / 3), interpolatePoint(to.point, control, 2 / 3)];
}

function connectNodes(nodes: ShapeNode[], isRing: boolean): Edge[] {
  return nodes.flatMap((from, index) => {
    const to = nodes[index + 1] ?? (isRing ? nodes[0] : undefined);
    // A sharp corner between two curves is written as several nodes at one position.
    if (!to || measureDistance(from.point, to.point) === 0) return [];
    const controls = computeControls(from, to);
    return [{ start: from.point, end: to.point, controls, lineType: from.lineType }];
  });
}

function parseNode(row: DatRow, origin: Position): ShapeNode {
  const isCurved = CURVED_NODE_CODES.includes(readNumber(row, 0));
  return {
    point: projectPosition(origin, readPosition(row, 1)),
    control: isCurved ? projectPosition(origin, readPosition(row, 3)) : null,
    lineType: Number(row[isCurved ? 5 : 3] ?? 0),
  };
}

/** The older form of a taxiway or apron: a centre, a true heading, and a size in feet. */
function parseRectangle(row: DatRow, origin: Position): Shape {
  const center = readPosition(row, 1);
  const halfLengthM = (readNumber(row, 5) * METRES_PER_FT) / 2;
  const halfWidthM = (readNumber(row, 8) * METRES_PER_FT) / 2;
  const ahead = offsetPosition(center, readNumber(row, 4), 100 / METRES_PER_NM);
  const axis: Segment = [projectPosition(origin, center), projectPosition(origin, ahead)];
  const corners = [
    applyOffset(axis, halfLengthM, halfWidthM),
    applyOffset(axis, -halfLengthM, halfWidthM),
    applyOffset(axis, -halfLengthM, -halfWidthM),
    applyOffset(axis, halfLengthM, -halfWidthM),
  ].map((point) => ({ point, control: null, lineType: 0 }));
  return { surfaceCode: readNumber(row, 10), chains: [connectNodes(corners, true)] };
}

/** The surfaces and painted lines among one airport's `rows`, in metres from `origin`. */
export function parseAptShapes(rows: DatRow[], origin: Position): Shape[] {
  const shapes: Shape[] = [];
  let nodes: ShapeNode[] = [];
  for (const row of rows) {
    const code = readNumber(row, 0);
    if (code === RECTANGLE_CODE) shapes.push(parseRectangle(row, origin));
    if (SHAPE_CODES.includes(code)) {
      shapes.push({ surfaceCode: code === PAVEMENT_CODE ? readNumber(row, 1) : null, chains: [] });
      nodes = [];
    }
    if (NODE_CODES.includes(code)) nodes.push(parseNode(row, origin));
    if (CHAIN_END_CODES.includes(code)) {
      shapes.at(-1)?.chains.push(connectNodes(nodes, RING_END_CODES.includes(code)));
      nodes = [];
    }
  }
  return shapes;
}
