import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/shared/theme';

import type { SymbolStyle } from '../model';

interface SymbolPathProps {
  symbol: SymbolStyle;
  /** Any number of positioned copies of `symbol.path`. */
  path: string;
  transform?: string;
}

export function SymbolPath({ symbol, path, transform }: SymbolPathProps): ReactElement {
  const colors = useColors();
  return (
    <Path
      testID={`map-symbol-${symbol.name}`}
      d={path}
      transform={transform}
      fill={symbol.fill ? colors[symbol.fill] : 'none'}
      stroke={colors[symbol.stroke]}
      strokeWidth={symbol.strokeWidthPx}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** One symbol on a canvas of its own, at `scale` times its size on the map. */
export function SymbolIcon({
  symbol,
  scale = 1,
}: {
  symbol: SymbolStyle;
  scale?: number;
}): ReactElement {
  const center = Math.ceil(symbol.radiusPx + symbol.strokeWidthPx);
  const side = 2 * center;
  return (
    <Svg width={side * scale} height={side * scale} viewBox={`0 0 ${side} ${side}`}>
      <SymbolPath symbol={symbol} path={`M${center} ${center}${symbol.path}`} />
    </Svg>
  );
}
