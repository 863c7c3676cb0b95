import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AppProviders } from '@/app/AppProviders';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { navigationRef } from '@/app/navigation/stack';
import { useNotificationTaps } from '@/app/navigation/useNotificationTaps';
import { getDeviceServices } from '@/services/device/deviceServices';
import { selectMembership, useSessionStore } from '@/stores/sessionStore';

import { addMembership, buildAccount, buildSchool } from '../support/accounts';
import { buildSupervisorAccount } from '../support/cases';
import { buildErrorBody, mockApi } from '../support/mockApi';

const ID = '3f2b8c1e-5a47-4d09-9c6e-71b0d2a4e8f5';
const OTHER_SCHOOL = buildSchool({ id: 'school-2', name: 'Lycée du Fleuve' });

function NotificationTapListener() {
  useNotificationTaps();
  return null;
}

function setAccount(account) {
  useSessionStore.setState({ account, token: account && 'test-token' });
}

async function launchApp(account, url = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  setAccount(account);
  render(
    <AppProviders>
      <RootNavigator />
      <NotificationTapListener />
    </AppProviders>,
  );
  await act(async () => {});
}

function receiveLink(url) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return act(async () => listener({ url }));
}

function tapNotification(title, data = {}) {
  const [listener] = jest.mocked(getDeviceServices().push.subscribeToTaps).mock.lastCall;
  return act(async () => void listener({ title, data }));
}

function expectStack(...routeNames) {
  return waitFor(() =>
    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(routeNames),
  );
}

function getActiveMemberId() {
  return selectMembership(useSessionStore.getState()).id;
}

describe('a link', () => {
  it('opens above Home when it launches the app', async () => {
    await launchApp(buildAccount('teacher'), `nipo://rolls/${ID}/2027-02-18`);

    await expectStack('Tabs', 'TakeRoll');
    expect(navigationRef.getCurrentRoute().params).toEqual({ slotId: ID, date: '2027-02-18' });
  });

  it('opens in the running app', async () => {
    await launchApp(buildAccount('admin'));

    await receiveLink(`nipo://alerts/${ID}`);

    await expectStack('Tabs', 'AlertDetail');
  });

  it('opens after sign-in, unless a later link has replaced it', async () => {
    await launchApp(null, `nipo://alerts/${ID}`);
    await receiveLink(`nipo://pupils/${ID}`);

    act(() => setAccount(buildAccount('parent')));

    await expectStack('Tabs', 'PupilDetail');
  });

  it('does not open again for the next account', async () => {
    await launchApp(buildAccount('parent'), `nipo://pupils/${ID}`);
    await expectStack('Tabs', 'PupilDetail');

    await act(async () => setAccount(null));
    await act(async () => setAccount(buildAccount('teacher')));

    await expectStack('Tabs');
  });

  it('fills in the invite code of a new user', async () => {
    await launchApp({ ...buildAccount('parent'), memberships: [] }, 'nipo://invites/k7m4xr');

    expect(await screen.findByDisplayValue('K7M4XR')).toBeOnTheScreen();
    await expectStack('JoinSchool');
  });

  it('stays on Home with a toast when it is malformed', async () => {
    await launchApp(buildAccount('admin'), 'nipo://pupils/3f2b');

    expect(await screen.findByText(/This link is incomplete/)).toBeOnTheScreen();
    await expectStack('Tabs');
  });

  it.each([
    ['another school', 'admin', OTHER_SCHOOL, true],
    ['the parent role', 'parent', buildSchool(), false],
  ])('switches to %s when its pupil requires it', async (_, role, school, can_read_risk) => {
    mockApi.onGet(`/pupils/${ID}`).replyOnce(200, { school_id: school.id, can_read_risk });

    await launchApp(addMembership(buildAccount('teacher'), role, school), `nipo://pupils/${ID}`);

    await expectStack('Tabs', 'PupilDetail');
    expect(getActiveMemberId()).toBe('second-member');
  });

  it('shows the refusal when no membership covers its pupil', async () => {
    mockApi.onGet(/^\/pupils\//).reply(403, buildErrorBody('forbidden'));

    await launchApp(addMembership(buildAccount('teacher'), 'parent'), `nipo://pupils/${ID}`);

    expect(await screen.findByText('You do not have access to this')).toBeOnTheScreen();
  });
});

describe('a notification tap', () => {
  it('returns to the Alerts tab from another screen', async () => {
    await launchApp(buildAccount('parent'), `nipo://pupils/${ID}`);
    await expectStack('Tabs', 'PupilDetail');

    await tapNotification('Collège Baobab');

    await expectStack('Tabs');
    expect(screen.getByLabelText('Alerts')).toBeSelected();
  });

  it.each([
    [{ kind: 'message', conversation_id: ID }, 'Conversation'],
    [{ kind: 'announcement', announcement_id: ID }, 'Announcement'],
    [{ kind: 'sms_limit_warning' }, 'SchoolMessages'],
  ])('opens the subject of %j under the membership that received it', async (data, routeName) => {
    await launchApp(addMembership(buildAccount('parent'), 'admin'));

    await tapNotification('Collège Baobab', { ...data, member_id: 'second-member' });

    await expectStack('Tabs', routeName);
    expect(getActiveMemberId()).toBe('second-member');
  });

  it.each([
    [{ pupil_id: ID }, 'PupilTimeline'],
    [{}, 'Home'],
  ])('opens a supervisor’s summary with %j on %s', async (data, routeName) => {
    await launchApp(buildSupervisorAccount(), `nipo://pupils/${ID}`);
    await expectStack('Tabs', 'PupilDetail');

    await tapNotification('Collège Baobab', { kind: 'staff_summary', ...data });

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(routeName));
  });

  it.each([
    ['the school in its title', 'admin', OTHER_SCHOOL.name],
    ['a role that has an Alerts tab', 'teacher', null],
  ])('switches to %s', async (_, activeRole, title) => {
    await launchApp(addMembership(buildAccount(activeRole), 'parent', OTHER_SCHOOL));

    await tapNotification(title);

    await waitFor(() => expect(screen.getByLabelText('Alerts')).toBeSelected());
    expect(getActiveMemberId()).toBe('second-member');
  });
});
