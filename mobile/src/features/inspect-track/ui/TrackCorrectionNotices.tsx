import { formatPosition } from '@thirty-west/core/geo';
import {
  addTypedFix,
  classifyFixToken,
  NO_TRACK_CORRECTIONS,
  type ResolvedTrack,
} from '@thirty-west/core/oceanic';
import { useState, type ReactElement } from 'react';

import { trackCorrectionsDocument } from '@/entities/tracks';
import { useServices } from '@/shared/services';
import { useStoredDocument, useUpdateStoredDocument } from '@/shared/storage';
import { Notice, Text, ValueSheet } from '@/shared/ui';

import { createTypedFixSchema } from '../model/typedFixSchema';

/** What the navigation data lacks for `track`, and the means to supply it. */
export function TrackCorrectionNotices({ track }: { track: ResolvedTrack }): ReactElement {
  const { navDatabase } = useServices();
  const { data: corrections = NO_TRACK_CORRECTIONS } = useStoredDocument(trackCorrectionsDocument);
  const { mutate: updateCorrections, isError } = useUpdateStoredDocument(trackCorrectionsDocument);
  const [editedIdent, setEditedIdent] = useState<string | null>(null);
  const typedFixes = corrections.typedFixes.filter((fix) =>
    track.points.some(
      ({ ident, lat, lon }) => ident === fix.ident && lat === fix.lat && lon === fix.lon,
    ),
  );
  const editedFix = typedFixes.find(({ ident }) => ident === editedIdent);

  function flyDirect(airway: string): void {
    updateCorrections((current) => ({
      ...current,
      directAirways: [...current.directAirways, airway],
    }));
  }

  return (
    <>
      {track.unplaced.map((name) =>
        classifyFixToken(name) === 'AIRWAY' ? (
          <Notice
            key={name}
            tone="caution"
            title={`Airway ${name} can’t be placed`}
            message="The navigation data doesn’t have this part of it, so any fixes on it are unknown."
            action={{ label: `Fly ${name} as a direct leg`, onPress: () => flyDirect(name) }}
          />
        ) : (
          <Notice
            key={name}
            tone="caution"
            title={`${name} can’t be placed`}
            message="The navigation data has no fix of that name near this track."
            action={{ label: `Enter the position of ${name}`, onPress: () => setEditedIdent(name) }}
          />
        ),
      )}
      {typedFixes.map((fix) => (
        <Notice
          key={fix.ident}
          message={`You placed ${fix.ident} at ${formatPosition(fix)}.`}
          action={{ label: `Move ${fix.ident}`, onPress: () => setEditedIdent(fix.ident) }}
        />
      ))}
      {isError && (
        <Notice
          tone="danger"
          message="Couldn’t save that. Check that the device has free space, then try again."
        />
      )}
      {editedIdent !== null && (
        <ValueSheet
          title={`Position of ${editedIdent}`}
          field={{ label: 'Latitude and longitude', placeholder: 'N54°30.0′ W020°00.0′' }}
          initialText={editedFix ? formatPosition(editedFix) : ''}
          schema={createTypedFixSchema(editedIdent, { track, corrections, navDatabase })}
          onSubmit={(fix) => updateCorrections((current) => addTypedFix(current, fix))}
          onClose={() => setEditedIdent(null)}
        >
          <Text color="secondary">
            Look it up in your simulator or on a chart. It is remembered for later tracks.
          </Text>
        </ValueSheet>
      )}
    </>
  );
}
