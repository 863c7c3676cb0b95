import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const CLOSING_ACTION_TYPES = ['GO_BACK', 'POP_TO', 'POP_TO_TOP', 'REPLACE'];

/** A slow save can finish after its form has closed; its goBack() must not close another screen. */
export function ignoreClosedScreenActions<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isSourceClosed =
        action.source !== undefined && !state.routes.some(({ key }) => key === action.source);
      return isSourceClosed && CLOSING_ACTION_TYPES.includes(action.type)
        ? state
        : router.getStateForAction(state, action, options);
    },
  };
}
