import type { RouteGraph } from './types.ts';

interface SectionType {
  new (values: number[]): ArrayBufferView;
  new (buffer: ArrayBuffer, byteOffset: number, length?: number): ArrayBufferView;
}

export const FORMAT_VERSION = 2;
/** The header is this many 32-bit integers: the version, then each section's element count. */
export const HEADER_LENGTH = 16;

/** Whether an edge may be flown from its node to its target, or from its target to its node. */
export const EDGE_DIRECTIONS = { OUTBOUND: 1, INBOUND: 2 };
export const NODE_KINDS = ['VOR', 'NDB', 'FIX', 'COORDINATE'] as const;
/** Text is ASCII, padded with spaces to these widths. */
export const IDENT_WIDTH = 5;
export const AIRWAY_NAME_WIDTH = 7;

/**
 * The sections after the header, ordered by element size so that every view is aligned.
 * This is a function because a worklet cannot capture another runtime's constructors.
 */
export function listSections(): { name: keyof RouteGraph; type: SectionType }[] {
  'worklet';
  return [
    { name: 'nodeX', type: Float64Array },
    { name: 'nodeY', type: Float64Array },
    { name: 'nodeZ', type: Float64Array },
    { name: 'edgeOffsets', type: Uint32Array },
    { name: 'neighbourOffsets', type: Uint32Array },
    { name: 'edgeLengthsNm', type: Float32Array },
    { name: 'edgeTargets', type: Uint16Array },
    { name: 'edgeAirways', type: Uint16Array },
    { name: 'edgeMinLevels', type: Uint16Array },
    { name: 'edgeMaxLevels', type: Uint16Array },
    { name: 'neighbours', type: Uint16Array },
    { name: 'edgeDirections', type: Uint8Array },
    { name: 'nodeKinds', type: Uint8Array },
    { name: 'nodeIdents', type: Uint8Array },
    { name: 'airwayNames', type: Uint8Array },
  ];
}

/** Creates views into `buffer`; nothing is parsed or copied. */
export function decodeRouteGraph(buffer: ArrayBuffer): RouteGraph {
  'worklet';
  const header = new Uint32Array(buffer, 0, HEADER_LENGTH);
  if (header[0] !== FORMAT_VERSION) {
    throw new Error(`Got route graph version ${header[0]}, expected ${FORMAT_VERSION}`);
  }
  let byteOffset = header.byteLength;
  const entries = listSections().map((section, index) => {
    const view = new section.type(buffer, byteOffset, header[index + 1]);
    byteOffset += view.byteLength;
    return [section.name, view];
  });
  return Object.fromEntries(entries);
}
