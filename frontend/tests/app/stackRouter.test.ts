import { CommonActions, StackRouter } from '@react-navigation/native';

import { ignoreClosedScreenActions } from '@/app/navigation/stackRouter';

const ROUTE_NAMES = ['Tabs', 'ClassDetail'];

function goBackFrom(source) {
  const routes = ROUTE_NAMES.map((name) => ({ name, key: name }));
  const options = { routeNames: ROUTE_NAMES, routeParamList: {}, routeGetIdList: {} };
  const router = StackRouter({});
  const state = router.getRehydratedState({ routes }, options);
  const action = { ...CommonActions.goBack(), source };
  return ignoreClosedScreenActions(router)
    .getStateForAction(state, action, options)
    .routes.map(({ name }) => name);
}

it('closes the open screen that goes back', () => {
  expect(goBackFrom('ClassDetail')).toEqual(['Tabs']);
});

it('ignores a closed screen that goes back', () => {
  expect(goBackFrom('PupilForm')).toEqual(ROUTE_NAMES);
});
