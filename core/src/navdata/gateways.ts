import type { Position } from '../geo/index.ts';
import rows from './gateways.generated.json' with { type: 'json' };

export interface OceanicGateway extends Position {
  ident: string;
  area: string;
}

/** The fixes where oceanic tracks begin and end. The navigation database holds them as well. */
export const OCEANIC_GATEWAYS: readonly OceanicGateway[] = rows;
