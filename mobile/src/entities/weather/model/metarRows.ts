import {
  formatAltitude,
  formatCourse,
  formatInteger,
  HPA_PER_INHG,
  METRES_PER_STATUTE_MILE,
  type Units,
} from '@thirty-west/core/units';
import type { CloudLayer, Metar } from '@thirty-west/core/weather';

const NOT_REPORTED = 'Not reported';

const COVER_NAMES: Record<CloudLayer['cover'], string> = {
  FEW: 'Few',
  SCT: 'Scattered',
  BKN: 'Broken',
  OVC: 'Overcast',
  OVX: 'Obscured',
};

function formatWind({ wind }: Metar): string {
  if (!wind) return NOT_REPORTED;
  if (wind.speedKt === 0) return 'Calm';
  const direction = wind.directionDeg === null ? 'Variable' : formatCourse(wind.directionDeg);
  const gusts = wind.gustKt === null ? '' : `, gusts ${wind.gustKt} kt`;
  return `${direction} at ${wind.speedKt} kt${gusts}`;
}

/** In the report's own unit: statute miles in North America and metres elsewhere. */
function formatVisibility({ visibility, raw }: Metar): string {
  if (!visibility) return NOT_REPORTED;
  const suffix = visibility.isLowerBound ? ' or more' : '';
  if (/\dSM\b/.test(raw)) return `${visibility.statuteMiles} SM${suffix}`;

  // Reports step by 50 m up to 800 m, by 100 m up to 5 km, and by 1 km from there.
  const metres = visibility.statuteMiles * METRES_PER_STATUTE_MILE;
  const stepMetres = metres < 800 ? 50 : 100;
  const roundedMetres = Math.round(metres / stepMetres) * stepMetres;
  return roundedMetres < 5000
    ? `${formatInteger(roundedMetres)} m${suffix}`
    : `${formatInteger(metres / 1000)} km${suffix}`;
}

function formatClouds({ clouds }: Metar, units: Units): string {
  if (clouds.length === 0) return 'None reported';
  return clouds
    .map(({ cover, baseFt }) =>
      baseFt === null
        ? COVER_NAMES[cover]
        : `${COVER_NAMES[cover]} at ${formatAltitude(baseFt, units)}`,
    )
    .join('\n');
}

function formatTemperature({ temperatureC, dewpointC }: Metar): string {
  if (temperatureC === null) return NOT_REPORTED;
  const dewpoint = dewpointC === null ? '' : `, dew point ${formatInteger(dewpointC)}°C`;
  return `${formatInteger(temperatureC)}°C${dewpoint}`;
}

function formatPressure({ pressureHpa }: Metar): string {
  if (pressureHpa === null) return NOT_REPORTED;
  return `${Math.round(pressureHpa)} hPa · ${(pressureHpa / HPA_PER_INHG).toFixed(2)} inHg`;
}

export function listMetarRows(metar: Metar, units: Units): { label: string; value: string }[] {
  return [
    { label: 'Wind', value: formatWind(metar) },
    { label: 'Visibility', value: formatVisibility(metar) },
    { label: 'Cloud', value: formatClouds(metar, units) },
    { label: 'Temperature', value: formatTemperature(metar) },
    { label: 'Pressure', value: formatPressure(metar) },
  ];
}
