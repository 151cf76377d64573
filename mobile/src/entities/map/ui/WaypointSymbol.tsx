import type { RoutePoint } from '@thirty-west/core/route';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SymbolIcon } from '@/shared/map';

import { LIST_SYMBOLS } from '../model/chartStyles';

const LIST_SCALE = 1.35;

/** The chart symbol of a waypoint kind, centred in a 20 px square. */
export function WaypointSymbol({ kind }: { kind: RoutePoint['kind'] }): ReactElement {
  return (
    <View aria-hidden className="h-xl w-xl items-center justify-center">
      <SymbolIcon symbol={LIST_SYMBOLS[kind]} scale={LIST_SCALE} />
    </View>
  );
}
