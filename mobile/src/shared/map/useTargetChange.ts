import { useEffect, useRef } from 'react';

import type { Camera } from './model';

/** Calls `moveCamera` when `target` changes, but not for the target that a painter mounts with. */
export function useTargetChange(target: Camera, moveCamera: () => void): void {
  const handledTarget = useRef(target);
  useEffect(() => {
    if (target === handledTarget.current) return;
    handledTarget.current = target;
    moveCamera();
  });
}
