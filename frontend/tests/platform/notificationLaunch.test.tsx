import { getLastNotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';

import { navigationRef } from '@/app/navigation/stack';
import { nativePush } from '@/services/device/nativePush';
import { selectMembership, useSessionStore } from '@/stores/sessionStore';

import { addMembership, buildAccount, buildSchool } from '../support/accounts';
import { renderApp } from '../support/renderApp';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  clearLastNotificationResponse() {},
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  setNotificationHandler() {},
  unregisterForNotificationsAsync: async () => {},
}));

it('opens the subject of a push that launched the app, from its data alone', async () => {
  const account = addMembership(buildAccount('parent'), 'admin', buildSchool({ id: 'school-2' }));
  useSessionStore.setState({ account });
  const data = { kind: 'staff_summary', member_id: account.memberships[1].id, pupil_id: 'pupil-1' };
  const request = Platform.select({
    // FCM gives no title for a notification that the system displayed.
    android: { content: { title: null, data }, trigger: { type: 'push' } },
    ios: {
      content: { title: 'Collège Baobab', data: null },
      trigger: { type: 'push', payload: { aps: {}, ...data } },
    },
  });
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  await renderApp({ push: nativePush });

  expect(selectMembership(useSessionStore.getState()).school_id).toBe('school-2');
  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'PupilTimeline', params: { pupilId: 'pupil-1' } },
  ]);
});
