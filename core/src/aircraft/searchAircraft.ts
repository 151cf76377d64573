import { splitSearchWords } from '../navdata/index.ts';
import type { AircraftType } from './aircraftType.ts';
import { AIRCRAFT_TYPES } from './catalogue.ts';

/** The types whose name or designator contains every word of `text`. */
export function searchAircraft(text: string): AircraftType[] {
  const words = splitSearchWords(text);
  return AIRCRAFT_TYPES.filter(({ id, name }) => {
    // Joined without spaces, so that "pc12" finds "PC-12".
    const searchText = [id, name].map((field) => splitSearchWords(field).join('')).join(' ');
    return words.every((word) => searchText.includes(word));
  });
}
