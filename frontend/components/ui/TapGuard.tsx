import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { stopTapGuard, TAP_GUARD_DURATION_MS, useTapGuardStore } from '@/stores/tapGuardStore';

/** A transparent overlay that takes every touch for a moment after startTapGuard. */
export function TapGuard(): ReactElement | null {
  const requestCount = useTapGuardStore((state) => state.requestCount);

  useEffect(() => {
    if (requestCount === 0) return;
    const timeoutId = setTimeout(stopTapGuard, TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [requestCount]);

  if (requestCount === 0) return null;
  return <View collapsable={false} pointerEvents="box-only" style={StyleSheet.absoluteFill} />;
}
