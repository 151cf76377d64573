import { useState, type ReactElement } from 'react';

import { useServices } from '@/shared/services';

import type { MapPainterProps } from './mapPainter';
import { SvgMapPainter } from './svg/SvgMapPainter';

/** Uses the hosted painter if the build has one and it loads, and the bundled chart otherwise. */
export function MapCanvas(props: MapPainterProps): ReactElement {
  const { HostedMapPainter } = useServices();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  return HostedMapPainter && !hasLoadFailed ? (
    <HostedMapPainter {...props} onLoadError={() => setHasLoadFailed(true)} />
  ) : (
    <SvgMapPainter {...props} />
  );
}
