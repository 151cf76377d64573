import { formatPosition } from '@thirty-west/core/geo';
import {
  addDirectAirway,
  addTypedFix,
  classifyFixToken,
  NO_TRACK_CORRECTIONS,
  type ResolvedTrack,
  type TypedFix,
} from '@thirty-west/core/oceanic';
import { Fragment, useState, type ReactElement } from 'react';

import { trackCorrectionsDocument } from '@/entities/tracks';
import { useServices } from '@/shared/services';
import { useStoredDocument, useUpdateStoredDocument } from '@/shared/storage';
import { Notice } from '@/shared/ui';

import { createTypedFixSchema } from '../model/typedFixSchema';
import { FixPositionForm } from './FixPositionForm';

/** What the navigation data lacks for `track`, and the means to supply it. */
export function TrackCorrections({ track }: { track: ResolvedTrack }): ReactElement {
  const { navDatabase } = useServices();
  const { data: corrections = NO_TRACK_CORRECTIONS } = useStoredDocument(trackCorrectionsDocument);
  const { mutate: updateCorrections, isError } = useUpdateStoredDocument(trackCorrectionsDocument);
  const [movingIdent, setMovingIdent] = useState<string | null>(null);
  const typedFixes = corrections.typedFixes.filter((fix) =>
    track.points.some(
      ({ ident, lat, lon }) => ident === fix.ident && lat === fix.lat && lon === fix.lon,
    ),
  );

  function saveFix(fix: TypedFix): void {
    updateCorrections((current) => addTypedFix(current, fix), {
      onSuccess: () => setMovingIdent(null),
    });
  }

  function flyDirect(airway: string): void {
    updateCorrections((current) => addDirectAirway(current, track, airway));
  }

  function renderForm(ident: string, initialText: string): ReactElement {
    const schema = createTypedFixSchema(ident, { track, corrections, navDatabase });
    return (
      <FixPositionForm
        key={ident}
        ident={ident}
        initialText={initialText}
        schema={schema}
        onSubmit={saveFix}
      />
    );
  }

  function renderUnplacedAirway(airway: string): ReactElement {
    return (
      <Notice
        key={airway}
        tone="caution"
        title={`Airway ${airway} can’t be placed`}
        message="The navigation data doesn’t have this part of it, so any fixes on it are unknown."
        action={{ label: `Fly ${airway} as a direct leg`, onPress: () => flyDirect(airway) }}
      />
    );
  }

  function renderUnplacedFix(ident: string): ReactElement {
    return (
      <Fragment key={ident}>
        <Notice
          tone="caution"
          title={`${ident} can’t be placed`}
          message="The navigation data has no fix of that name near this track. Look it up in your simulator, and it is remembered for later tracks."
        />
        {renderForm(ident, '')}
      </Fragment>
    );
  }

  function renderTypedFix(fix: TypedFix): ReactElement {
    if (fix.ident === movingIdent) return renderForm(fix.ident, formatPosition(fix));
    return (
      <Notice
        key={fix.ident}
        message={`You placed ${fix.ident} at ${formatPosition(fix)}.`}
        action={{ label: `Move ${fix.ident}`, onPress: () => setMovingIdent(fix.ident) }}
      />
    );
  }

  return (
    <>
      {track.unplaced.map((name) =>
        classifyFixToken(name) === 'AIRWAY' ? renderUnplacedAirway(name) : renderUnplacedFix(name),
      )}
      {typedFixes.map(renderTypedFix)}
      {isError && (
        <Notice
          tone="danger"
          message="Couldn’t save that. Check that the device has free space, then try again."
        />
      )}
    </>
  );
}
