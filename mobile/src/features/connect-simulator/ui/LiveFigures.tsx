import { computeMagneticVariationDeg, normalizeCourse } from '@thirty-west/core/geo';
import { formatAltitude, formatCourse, formatSpeed } from '@thirty-west/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/entities/settings';
import { useSimulator } from '@/entities/simulator';
import { StatTile } from '@/shared/ui';

/** Reads the sample itself, so that the rest of the screen does not render every second. */
export function LiveFigures(): ReactElement | null {
  const sample = useSimulator(({ trail }) => trail?.lastSample);
  const units = useSettings();
  if (!sample) return null;

  // Magnetic, to match the cockpit's heading indicator.
  const magneticHeadingDeg = normalizeCourse(sample.hdgDeg - computeMagneticVariationDeg(sample));
  return (
    <View className="flex-row flex-wrap gap-sm" testID="simulator-live-figures">
      <StatTile label="Ground speed" value={formatSpeed(sample.gsKt, units)} />
      <StatTile label="Altitude" value={formatAltitude(sample.altFt, units)} />
      <StatTile label="Heading" value={formatCourse(magneticHeadingDeg)} />
    </View>
  );
}
