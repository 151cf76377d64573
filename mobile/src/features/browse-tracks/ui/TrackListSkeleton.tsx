import type { ReactElement } from 'react';

import { Skeleton } from '@/shared/ui';

/** A map, a section title and three cards. */
const BLOCK_HEIGHTS = [204, 24, 112, 112, 112];

export function TrackListSkeleton(): ReactElement {
  return <Skeleton heights={BLOCK_HEIGHTS} />;
}
