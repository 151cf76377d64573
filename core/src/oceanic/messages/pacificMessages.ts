import { parseFukuokaTracks } from './fukuokaTracks.ts';
import { mergeParsedTracks, type ParsedTracks, type TrackMessage } from './message.ts';
import { listCurrentNotams } from './notams.ts';
import { parseOaklandTracks } from './oaklandTracks.ts';

/** Parses the PACOTS tracks in `messages`. An amendment comes after the track that it amends. */
export function parsePacificMessages(messages: TrackMessage[], now: Date): ParsedTracks {
  const notams = listCurrentNotams(messages).sort(
    (left, right) => (left.issuedAtMs ?? 0) - (right.issuedAtMs ?? 0),
  );
  return mergeParsedTracks([
    ...notams.flatMap(parseOaklandTracks).sort((left, right) => left.serial - right.serial),
    ...notams.flatMap((notam) => parseFukuokaTracks(notam, now)),
  ]);
}
