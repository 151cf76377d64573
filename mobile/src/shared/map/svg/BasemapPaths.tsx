import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useColors } from '@/shared/theme';

import type { Projection } from '../model';

/** A fill covers the inner half of this outline, and all of it where tiles meet. */
const SHORE_OUTLINE_PX = 1.4;
const BORDER_WIDTH_PX = 0.7;
const GRATICULE_WIDTH_PX = 0.5;

export const BasemapPaths = memo(function BasemapPaths({
  projection,
}: {
  projection: Projection;
}): ReactElement {
  const colors = useColors();
  const { land, lakes, borders, graticule, origin, rotationDeg, pxPerUnit } =
    projection.getBasemap();
  return (
    <G
      transform={`translate(${origin.x} ${origin.y}) rotate(${rotationDeg}) scale(${pxPerUnit})`}
      fill="none"
      strokeLinejoin="bevel"
    >
      <Path d={land} stroke={colors.coast} strokeWidth={SHORE_OUTLINE_PX / pxPerUnit} />
      <Path d={land} fill={colors.land} />
      <Path d={lakes} stroke={colors.coast} strokeWidth={SHORE_OUTLINE_PX / pxPerUnit} />
      <Path d={lakes} fill={colors.sea} />
      <Path d={borders} stroke={colors.coast} strokeWidth={BORDER_WIDTH_PX / pxPerUnit} />
      <Path
        d={graticule}
        stroke={colors.coast}
        strokeOpacity={0.6}
        strokeWidth={GRATICULE_WIDTH_PX / pxPerUnit}
      />
    </G>
  );
});
