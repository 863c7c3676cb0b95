import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app/App';
import { runBackgroundSync } from '@/services/backgroundSync';
import { registerDeviceServices } from '@/services/device/deviceServices';
import { syncOfflineData } from '@/services/offline/sync';
import { activateServer, changeServer, restoreServer } from '@/services/server';
import { signIn } from '@/services/signIn';
import { useSessionStore } from '@/stores/sessionStore';
import { updateSignIn } from '@/stores/signInStore';

import storedEntries from '../../fixtures/storageFormat1.json';
import { createFakeDeviceServices } from '../../support/fakeDeviceServices';
import { advanceTime, getButton, pressButtons } from '../../support/interactions';
import { buildErrorBody, listRequestBodies, mockApi } from '../../support/mockApi';
import { listQueueStates } from '../../support/rollQueue';
import { openStoredSession, readStorageText } from '../../support/session';

jest.mock('expo-splash-screen');
jest.mock('@/hooks/useLiveUpdates');

const SERVER_URL = 'https://first.example.org';
const OTHER_URL = 'https://second.example.org';
const INVITE_LINK = `nipo://invites/K7M4XR?server=${OTHER_URL}`;
const CODE_REQUEST = { address: { phone: '+221771234567' }, id: 'request-1' };

async function startApp(apiUrl, { token = 'stored-token', link = null } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(link);
  const services = createFakeDeviceServices();
  if (token) await services.tokenStorage.writeToken(token);
  render(<App apiUrl={apiUrl} services={services} />);
  await advanceTime();
  await advanceTime();
  return userEvent.setup();
}

/** A teacher's session and unsent roll, as version 1.0.0 stored them: with no server address. */
async function storeReleasedSession() {
  useSessionStore.setState({ serverUrl: null });
  await AsyncStorage.multiSet(Object.entries(storedEntries));
}

function mockOtherServer(overrides = {}) {
  const info = { product: 'nipo', has_sms_gateway: true, country: 'KE', ...overrides };
  mockApi.onGet(`${OTHER_URL}/server`).reply(200, info);
  mockApi.onAny().networkError();
}

/** The distinct requests that serverUrl received, each with its token. */
function listRequests(serverUrl) {
  const requests = mockApi.history.map(({ method, baseURL, url, headers }) =>
    [method, baseURL + url, headers.Authorization].filter(Boolean).join(' '),
  );
  return [...new Set(requests)].filter((request) => request.includes(serverUrl));
}

describe('with the storage of version 1.0.0', () => {
  beforeEach(storeReleasedSession);

  it('keeps its server when a later build has another default', async () => {
    mockOtherServer();
    await startApp(SERVER_URL);
    screen.unmount();

    await startApp(OTHER_URL);

    expect(listRequests(OTHER_URL)).toEqual([]);
    expect(listRequests(SERVER_URL)).toContain(`put ${SERVER_URL}/rolls Bearer stored-token`);
  });

  it('uploads in the background to its own server, not to a later default', async () => {
    mockOtherServer();
    await restoreServer(SERVER_URL);
    const services = createFakeDeviceServices();
    await services.tokenStorage.writeToken('stored-token');

    const upload = runBackgroundSync(OTHER_URL, services);
    await advanceTime();
    await upload;

    expect(listRequests(OTHER_URL)).toEqual([]);
    expect(listRequests(SERVER_URL)).toContain(`put ${SERVER_URL}/rolls Bearer stored-token`);
  });

  it('signs out and keeps the unsent roll when the build has no default', async () => {
    await startApp(undefined);

    expect(getButton('Continue with account')).toBeOnTheScreen();
    expect([...mockApi.history]).toEqual([]);
    screen.unmount();
    await openStoredSession();
    expect(listQueueStates()).toEqual(['slot-1 queued']);
  });

  it('sends nothing to the server of a link that is declined', async () => {
    mockOtherServer();
    const user = await startApp(SERVER_URL, { link: INVITE_LINK });
    expect(screen.getByText('Connect to second.example.org?')).toBeOnTheScreen();

    await pressButtons(user, 'Cancel');

    expect(listRequests(OTHER_URL)).toEqual([]);
    expect(useSessionStore.getState().token).toBe('stored-token');
  });

  it('sends no token to the server of a link that is accepted', async () => {
    mockOtherServer();
    const user = await startApp(SERVER_URL, { link: INVITE_LINK });

    await pressButtons(user, 'Sign out and connect');

    expect(screen.getByText('Invitation to join a school')).toBeOnTheScreen();
    expect(listRequests(OTHER_URL)).toEqual([`get ${OTHER_URL}/server`]);
    expect(listRequests(SERVER_URL)).toContain(
      `delete ${SERVER_URL}/auth/session Bearer stored-token`,
    );
  });

  it('keeps a queue for its own server, even if another one has the same user id', async () => {
    mockOtherServer();
    await restoreServer(SERVER_URL);
    await openStoredSession();

    await changeServer(OTHER_URL);
    await syncOfflineData(await openStoredSession());
    activateServer(SERVER_URL);
    await openStoredSession();

    expect(mockApi.history.put).toEqual([]);
    expect(listQueueStates()).toEqual(['slot-1 queued']);
  });

  it.each([
    [426, 'app_outdated', /^This app is too old.*kept on this phone/],
    [426, 'server_outdated', /^Your school’s server is too old.*kept on this phone/],
    [404, 'route_not_found', /^Your school’s server is too old.*kept on this phone/],
  ])('shows a notice and keeps the queue on %i %s', async (status, code, expectedText) => {
    mockApi.onAny().reply(status, buildErrorBody(code));

    await startApp(SERVER_URL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listQueueStates()).toEqual(['slot-1 queued']);
  });
});

it('discards a token that arrives after the server has changed', async () => {
  activateServer(SERVER_URL);
  mockApi.onPost().reply(() => {
    activateServer(OTHER_URL);
    return [200, { token: 'first-token' }];
  });

  await expect(signIn(CODE_REQUEST, '123456')).rejects.toMatchObject({ code: 'network' });

  expect(listRequests(OTHER_URL)).toEqual([]);
});

it('discards a token that is being stored when the server changes', async () => {
  const services = createFakeDeviceServices();
  registerDeviceServices(services);
  activateServer(SERVER_URL);
  mockApi.onPost().reply(200, { token: 'first-token' });
  mockApi.onGet().reply(200, { id: 'user-1', memberships: [] });
  jest
    .spyOn(services.tokenStorage, 'writeToken')
    .mockImplementation(async () => activateServer(OTHER_URL));

  await expect(signIn(CODE_REQUEST, '123456')).rejects.toMatchObject({ code: 'network' });

  expect(useSessionStore.getState()).toMatchObject({ serverUrl: OTHER_URL, token: null });
});

it.each([
  [200, '<html></html>', 'server_not_found'],
  [200, { status: 'ok' }, 'server_not_found'],
  [404, 'Not found', 'server_not_found'],
  [404, buildErrorBody('route_not_found'), 'server_outdated'],
])('keeps its server when the new one answers %i %j', async (status, body, code) => {
  activateServer(SERVER_URL);
  mockApi.onGet().reply(status, body);

  await expect(changeServer(OTHER_URL)).rejects.toMatchObject({ code });

  expect(useSessionStore.getState().serverUrl).toBe(SERVER_URL);
});

it('refuses an address without TLS in a release build', async () => {
  await restoreServer(SERVER_URL);

  await expect(changeServer('http://example.org')).rejects.toMatchObject({
    code: 'server_insecure',
  });
});

it.each([
  [true, 1],
  [false, 0],
])('asks for an address, then follows has_sms_gateway=%s', async (has_sms_gateway, tabCount) => {
  useSessionStore.setState({ serverUrl: null });
  mockOtherServer({ has_sms_gateway });
  const user = await startApp(undefined, { token: null });

  await pressButtons(user, 'Continue with account');
  await user.paste(screen.getByLabelText('Server address'), 'second.example.org');
  await pressButtons(user, 'Connect');
  await advanceTime();

  expect(screen.getByText('second.example.org')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab', { name: 'Phone' })).toHaveLength(tabCount);
});

it('sends a typed invite code with a number of the server’s country', async () => {
  useSessionStore.setState({ serverUrl: null });
  mockOtherServer();
  const user = await startApp(undefined, { token: null });
  await pressButtons(user, 'Continue with account');
  await user.paste(screen.getByLabelText('Server address'), 'second.example.org');
  await user.paste(screen.getByLabelText('Invite code (optional)'), 'k7m4xr');
  await pressButtons(user, 'Connect');
  await advanceTime();

  await user.paste(screen.getByLabelText('Phone number'), '0712 345678');
  await pressButtons(user, 'Send code');

  expect(listRequestBodies('post')).toEqual([
    { phone: '+254712345678', invite_code: 'K7M4XR', language: 'en' },
  ]);
});

it('discards a sign-in that was abandoned for over an hour', async () => {
  updateSignIn({ inviteCode: 'K7M4XR', codeRequest: CODE_REQUEST });
  jest.setSystemTime(Date.now() + 61 * 60_000);

  await startApp('', { token: null });

  expect(getButton('Continue with account')).toBeOnTheScreen();
  expect(await readStorageText()).not.toMatch(/K7M4XR|771234567/);
});
