import { computeMagneticVariationDeg, formatPosition, type Position } from '@thirty-west/core/geo';
import type { ReactElement } from 'react';

import { Card, ValueRow } from '@/shared/ui';

export function LocationCard({ position }: { position: Position }): ReactElement {
  const variationDeg = computeMagneticVariationDeg(position);
  return (
    <Card padding="rows" className="py-sm">
      <ValueRow label="Position" value={formatPosition(position)} />
      <ValueRow
        label="Magnetic variation"
        value={`${Math.abs(variationDeg).toFixed(1)}°${variationDeg < 0 ? 'W' : 'E'}`}
      />
    </Card>
  );
}
