import {
  AIRCRAFT_CATEGORIES,
  searchAircraft,
  type AircraftCategory,
  type AircraftType,
} from '@thirty-west/core/aircraft';

export const CATEGORY_LABELS: Record<AircraftCategory, string> = {
  piston: 'Piston',
  turboprop: 'Turboprop',
  jet: 'Jet',
  airliner: 'Airliner',
};

export interface AircraftSection {
  title: string;
  data: AircraftType[];
}

/** The matches for `text`, grouped by category. A null `categoryFilter` selects every category. */
export function listAircraftSections(
  text: string,
  categoryFilter: AircraftCategory | null,
): AircraftSection[] {
  const matches = searchAircraft(text);
  return (categoryFilter ? [categoryFilter] : AIRCRAFT_CATEGORIES)
    .map((category) => ({
      title: CATEGORY_LABELS[category],
      data: matches.filter((aircraft) => aircraft.category === category),
    }))
    .filter(({ data }) => data.length > 0);
}
