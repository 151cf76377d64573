import { useEffect, useMemo, useRef, type WheelEvent } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CAMERA_MOVE_DURATION_MS, type MapPainterProps } from '../mapPainter';
import {
  isBeyondOverscan,
  isNearby,
  panCamera,
  unprojectFromView,
  zoomCamera,
  type Camera,
  type Point,
} from '../model';
import { useTargetChange } from '../useTargetChange';

const FLING_DURATION_MS = 600;
/** A cubic ease-out that starts at the finger's velocity covers a third of velocity × duration. */
const FLING_DISTANCE_S = FLING_DURATION_MS / 1000 / 3;
const MIN_FLING_VELOCITY_PX_PER_S = 200;
const MAX_TAP_DRIFT_PX = 12;
const MAX_DOUBLE_TAP_DRIFT_PX = 32;
const DOUBLE_TAP_TIMEOUT_MS = 220;
const WHEEL_PX_PER_ZOOM_LEVEL = 240;
const WHEEL_DEBOUNCE_MS = 120;
const easing = Easing.out(Easing.cubic);

interface CameraGestures {
  /** Changes on the UI thread with every frame of a move. */
  liveCamera: SharedValue<Camera>;
  gesture: ComposedGesture;
  onWheel: (event: WheelEvent) => void;
}

export function useCameraGestures(props: MapPainterProps): CameraGestures {
  const { viewport, target, onCameraChange, onDragStart, onPress } = props;
  const { size } = viewport;
  const liveCamera = useSharedValue(viewport.camera);
  /** The camera of the scene that is drawn, or that has been requested. */
  const sceneCamera = useSharedValue(viewport.camera);
  /** False while the camera moves to `target`, whose scene is already drawn. */
  const isUserMove = useSharedValue(false);
  /** True from the start of a zoom gesture until its camera is reported. */
  const isUserZooming = useSharedValue(false);
  const wheelTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => sceneCamera.set(viewport.camera), [sceneCamera, viewport.camera]);

  useTargetChange(target, () => {
    if (isUserZooming.get()) return;
    isUserMove.set(false);
    liveCamera.set(
      isNearby({ camera: liveCamera.get(), size }, target)
        ? withTiming(target, { duration: CAMERA_MOVE_DURATION_MS, easing })
        : target,
    );
  });

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera) => {
      if (!isUserMove.get() || !isBeyondOverscan(sceneCamera.get(), camera)) return;
      sceneCamera.set(camera);
      scheduleOnRN(onCameraChange, camera);
    },
  );

  const gesture = useMemo(() => {
    function moveCamera(camera: Camera): void {
      'worklet';
      isUserMove.set(true);
      liveCamera.set(camera);
    }

    function settleCamera(camera: Camera, duration: number): void {
      'worklet';
      liveCamera.set(
        withTiming({ ...camera }, { duration, easing }, (isFinished) => {
          if (!isFinished) return;
          isUserZooming.set(false);
          scheduleOnRN(onCameraChange, camera);
        }),
      );
    }

    function reportPress(camera: Camera, point: Point): void {
      onPress(unprojectFromView({ camera, size }, point));
    }

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onStart(({ numberOfPointers }) => {
        if (numberOfPointers === 1) scheduleOnRN(onDragStart);
      })
      .onChange(({ changeX, changeY }) => {
        moveCamera(panCamera(liveCamera.get(), { x: changeX, y: changeY }));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const isFling = Math.hypot(velocityX, velocityY) >= MIN_FLING_VELOCITY_PX_PER_S;
        const distance = { x: velocityX * FLING_DISTANCE_S, y: velocityY * FLING_DISTANCE_S };
        if (isFling) settleCamera(panCamera(liveCamera.get(), distance), FLING_DURATION_MS);
        else settleCamera(liveCamera.get(), 0);
      });
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        isUserZooming.set(true);
        const focus = { x: focalX, y: focalY };
        moveCamera(zoomCamera({ camera: liveCamera.get(), size }, Math.log2(scaleChange), focus));
      })
      .onEnd(() => {
        settleCamera(liveCamera.get(), 0);
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
      .maxDistance(MAX_DOUBLE_TAP_DRIFT_PX)
      .onStart(({ x, y }) => {
        isUserZooming.set(true);
        const camera = zoomCamera({ camera: liveCamera.get(), size }, 1, { x, y });
        settleCamera(camera, CAMERA_MOVE_DURATION_MS);
      });
    const tap = Gesture.Tap()
      .maxDistance(MAX_TAP_DRIFT_PX)
      .onStart(({ x, y }) => {
        scheduleOnRN(reportPress, liveCamera.get(), { x, y });
      });
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [size, liveCamera, isUserMove, isUserZooming, onCameraChange, onDragStart, onPress]);

  function handleWheel({ nativeEvent: { deltaY, offsetX, offsetY } }: WheelEvent): void {
    const zoomDelta = -deltaY / WHEEL_PX_PER_ZOOM_LEVEL;
    const camera = zoomCamera({ camera: liveCamera.get(), size }, zoomDelta, {
      x: offsetX,
      y: offsetY,
    });
    liveCamera.set(camera);
    isUserZooming.set(true);
    clearTimeout(wheelTimer.current);
    wheelTimer.current = setTimeout(() => {
      isUserZooming.set(false);
      onCameraChange(liveCamera.get());
    }, WHEEL_DEBOUNCE_MS);
  }

  return { liveCamera, gesture, onWheel: handleWheel };
}
