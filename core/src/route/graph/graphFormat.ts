import type { RouteGraph } from '../kernel/types.ts';

/**
 * The buffer is a header of 32-bit integers (the version, then each section's element count)
 * followed by the sections. They are ordered by element size, which keeps every view aligned.
 */
const SECTION_TYPES = {
  nodeX: Float64Array,
  nodeY: Float64Array,
  nodeZ: Float64Array,
  edgeOffsets: Uint32Array,
  neighbourOffsets: Uint32Array,
  edgeLengthsNm: Float32Array,
  edgeTargets: Uint16Array,
  edgeAirways: Uint16Array,
  edgeMinLevels: Uint16Array,
  edgeMaxLevels: Uint16Array,
  neighbours: Uint16Array,
  edgeDirections: Uint8Array,
  nodeKinds: Uint8Array,
  nodeIdents: Uint8Array,
  airwayNames: Uint8Array,
} satisfies Record<keyof RouteGraph, unknown>;

const SECTION_NAMES = Object.keys(SECTION_TYPES) as (keyof RouteGraph)[];
const FORMAT_VERSION = 1;
const HEADER_LENGTH = 16;
const HEADER_BYTE_LENGTH = HEADER_LENGTH * Uint32Array.BYTES_PER_ELEMENT;

/** Whether an edge may be flown from its node to its target, or from its target to its node. */
export const EDGE_DIRECTIONS = { OUTBOUND: 1, INBOUND: 2 };
export const NODE_KINDS = ['VOR', 'NDB', 'FIX', 'COORDINATE'] as const;
/** Text is ASCII, padded with spaces to these widths. */
export const IDENT_WIDTH = 5;
export const AIRWAY_NAME_WIDTH = 7;

export function packSections(sections: Record<keyof RouteGraph, number[]>): ArrayBuffer {
  const header = new Uint32Array(HEADER_LENGTH);
  header.set([FORMAT_VERSION, ...SECTION_NAMES.map((name) => sections[name].length)]);
  const arrays = [header, ...SECTION_NAMES.map((name) => new SECTION_TYPES[name](sections[name]))];
  const bytes = new Uint8Array(arrays.reduce((sum, { byteLength }) => sum + byteLength, 0));
  let byteOffset = 0;
  for (const array of arrays) {
    bytes.set(new Uint8Array(array.buffer), byteOffset);
    byteOffset += array.byteLength;
  }
  return bytes.buffer;
}

/** Creates views into `buffer`; nothing is parsed or copied. */
export function decodeRouteGraph(buffer: ArrayBuffer): RouteGraph {
  const [version, ...lengths] = new Uint32Array(buffer, 0, HEADER_LENGTH);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Got route graph version ${version}, expected ${FORMAT_VERSION}`);
  }
  let byteOffset = HEADER_BYTE_LENGTH;
  const entries = SECTION_NAMES.map((name, index) => {
    const view = new SECTION_TYPES[name](buffer, byteOffset, lengths[index]);
    byteOffset += view.byteLength;
    return [name, view];
  });
  return Object.fromEntries(entries);
}
