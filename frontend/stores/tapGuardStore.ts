import { create } from 'zustand';

/** Longer than the interval of a double tap, and shorter than reading a control takes. */
export const TAP_GUARD_DURATION_MS = 450;

/** Each request restarts the guard's timer. The count is 0 while taps are accepted. */
export const useTapGuardStore = create(() => ({ requestCount: 0 }));

/** Call it when controls move under the finger, so that a second tap activates none of them. */
export function startTapGuard(): void {
  useTapGuardStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}

export function stopTapGuard(): void {
  useTapGuardStore.setState({ requestCount: 0 });
}
