import { offsetPosition } from '@thirty-west/core/geo';
import { isFlying, type SimSample, type Trail } from '@thirty-west/core/simulator';
import { MINUTES_PER_HOUR } from '@thirty-west/core/units';
import { useMemo } from 'react';

import { buildAircraftScene } from '@/entities/map';
import { useSimulator } from '@/entities/simulator';
import type { Scene } from '@/shared/map/model';

/** The heading vector ends where the aircraft will be after this time. */
const HEADING_VECTOR_MIN = 3;

export interface TrackedAircraft {
  sample: SimSample;
  /** By the phone's clock. */
  receivedAt: Date;
  isLost: boolean;
  scene: Scene;
}

function buildLiveScene({ segments, lastSample: sample }: Trail, isLost: boolean): Scene {
  const vectorNm = (sample.gsKt * HEADING_VECTOR_MIN) / MINUTES_PER_HOUR;
  const hasVector = !isLost && isFlying(sample);
  return buildAircraftScene({
    position: sample,
    trueHeadingDeg: sample.hdgDeg,
    vectorEnd: hasVector ? offsetPosition(sample, sample.hdgDeg, vectorNm) : null,
    trail: segments,
    isLost,
  });
}

/** Null until the first sample, and after the pilot disconnects. */
export function useTrackedAircraft(): TrackedAircraft | null {
  const { state, trail, lastSampleAt: receivedAt } = useSimulator((simulator) => simulator);

  return useMemo(() => {
    if (state === 'disconnected' || !trail || !receivedAt) return null;
    const isLost = state !== 'connected';
    return { sample: trail.lastSample, receivedAt, isLost, scene: buildLiveScene(trail, isLost) };
  }, [state, trail, receivedAt]);
}
