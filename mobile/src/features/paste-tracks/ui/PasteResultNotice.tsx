import type { ParsedTracks } from '@thirty-west/core/oceanic';
import type { ReactElement } from 'react';

import { Notice } from '@/shared/ui';

import { summarizeProblems } from '../model/summarizeProblems';

export function PasteResultNotice({ tracks, problems }: ParsedTracks): ReactElement {
  const summary = `Added ${tracks.length} ${tracks.length === 1 ? 'track' : 'tracks'}`;
  return problems.length === 0 ? (
    <Notice tone="good" message={`${summary}.`} />
  ) : (
    <Notice
      tone="caution"
      title={`${summary}, but not the whole message`}
      message={summarizeProblems(problems)}
    />
  );
}
