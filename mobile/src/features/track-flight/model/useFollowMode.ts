import type { Position } from '@thirty-west/core/geo';
import { useEffect, useRef, useState } from 'react';

import type { CameraControls } from '@/shared/map';
import type { Insets } from '@/shared/map/model';

/** Close enough to see the aircraft move and to read the fixes around it. */
const FOLLOW_ZOOM = 6;

interface FollowModeInput {
  /** Null while no aircraft is tracked. */
  position: Position | null;
  controls: CameraControls;
  insets: Insets;
  /** Holds the camera still without leaving follow mode. */
  isSuspended: boolean;
}

export interface FollowMode {
  isFollowing: boolean;
  startFollowing: () => void;
  stopFollowing: () => void;
}

/** Keeps the aircraft centred. It is on whenever tracking starts. */
export function useFollowMode({
  position,
  controls,
  insets,
  isSuspended,
}: FollowModeInput): FollowMode {
  const [isReleased, setIsReleased] = useState(false);
  if (isReleased && !position) setIsReleased(false);

  // Only the first move zooms in, so that the pilot can zoom out while following.
  const hasZoomedIn = useRef(false);
  useEffect(() => {
    if (!position || isReleased) {
      hasZoomedIn.current = false;
    } else if (!isSuspended) {
      controls.centerOn(position, insets, hasZoomedIn.current ? undefined : FOLLOW_ZOOM);
      hasZoomedIn.current = true;
    }
  }, [position, isReleased, isSuspended, controls, insets]);

  return {
    isFollowing: position !== null && !isReleased,
    startFollowing: () => setIsReleased(false),
    stopFollowing: () => setIsReleased(true),
  };
}
