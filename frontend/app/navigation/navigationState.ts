/** Lets code outside the screens wait for the navigator to follow the session. */

import type { NavigationState } from '@react-navigation/native';

import { selectMembership, setActiveMember, useSessionStore } from '@/stores/sessionStore';

import { navigationRef, type StackParamList } from './stack';

function waitForState(predicate: (state: NavigationState) => boolean): Promise<NavigationState> {
  return new Promise((resolve) => {
    function checkState(): void {
      const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
      if (!state || !predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    const unsubscribe = navigationRef.addListener('state', checkState);
    checkState();
  });
}

/** A route exists only once the user has signed in, or has a membership. */
export function waitForRoute(routeName: keyof StackParamList): Promise<NavigationState> {
  return waitForState(({ routeNames }) => routeNames.includes(routeName));
}

/** Resolves after the navigator has closed the previous membership's screens. */
export async function switchMembership(memberId: string): Promise<void> {
  const previousState = await waitForRoute('Tabs');
  if (selectMembership(useSessionStore.getState())?.id === memberId) return;
  setActiveMember(memberId);
  await waitForState(({ routes }) => routes[0]?.key !== previousState.routes[0]?.key);
}
