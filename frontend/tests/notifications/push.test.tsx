import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { NotificationOptInCard } from '@/components/notifications/NotificationOptInCard';
import { NotificationSettingsRow } from '@/components/notifications/NotificationSettingsRow';
import { getDeviceServices } from '@/services/device/deviceServices';
import { clearSession } from '@/services/session';
import { setPushOptIn, usePushStore } from '@/stores/pushStore';

import { buildAccount } from '../support/accounts';
import { getTranslation, pressButton } from '../support/interactions';
import { listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const account = buildAccount('parent');

function getPush() {
  return jest.mocked(getDeviceServices().push);
}

function listSentTokens() {
  return listRequestBodies('put').map(({ push_token }) => push_token);
}

async function renderAsParent(Component) {
  const result = renderScreen(Component, { account });
  await act(async () => {});
  return result;
}

async function renderOptedInRow() {
  getPush().getPermission.mockResolvedValue('granted');
  setPushOptIn(account.id, true);
  await renderAsParent(NotificationSettingsRow);
  await waitFor(() => expect(listSentTokens()).toEqual(['device-token']));
}

async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

function setSwitch(value) {
  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', value);
}

beforeEach(() => {
  usePushStore.setState(usePushStore.getInitialState(), true);
  mockApi.onPut('/me/push-token').reply(204);
  getPush().requestPermission.mockImplementation(async () => {
    getPush().getPermission.mockResolvedValue('granted');
    return 'granted';
  });
});

describe('the opt-in card', () => {
  it('registers the token after Turn on', async () => {
    const { user } = await renderAsParent(NotificationOptInCard);

    await pressButton(user, 'Turn on notifications');

    await screen.findByText('Notifications are on.');
    expect(listSentTokens()).toEqual(['device-token']);
  });

  it('closes without the system prompt after Not now', async () => {
    const { user } = await renderAsParent(NotificationOptInCard);

    await pressButton(user, 'Not now');

    expect(screen.queryByText(getTranslation('notifications.optInTitle'))).toBeNull();
    expect(getPush().requestPermission).not.toHaveBeenCalled();
  });

  it('stays when the server cannot be reached', async () => {
    mockApi.onPut('/me/push-token').networkError();
    const { user } = await renderAsParent(NotificationOptInCard);

    await pressButton(user, 'Turn on notifications');

    await screen.findByText(/The server cannot be reached/);
    expect(screen.getByText('Know straight away')).toBeOnTheScreen();
  });

  it('asks a second account on the same phone', async () => {
    setPushOptIn('another-user', true);

    await renderAsParent(NotificationOptInCard);

    expect(screen.getByText('Know straight away')).toBeOnTheScreen();
  });
});

describe('the settings row', () => {
  it('explains before the system prompt', async () => {
    await renderAsParent(NotificationSettingsRow);

    setSwitch(true);

    expect(await screen.findByText(/if your child misses several lessons/)).toBeOnTheScreen();
    expect(getPush().requestPermission).not.toHaveBeenCalled();
  });

  it('sends no token when the system prompt is refused', async () => {
    getPush().requestPermission.mockResolvedValue('denied');
    const { user } = await renderAsParent(NotificationSettingsRow);
    getPush().getPermission.mockResolvedValue('denied');

    setSwitch(true);
    await pressButton(user, 'Turn on notifications');

    await screen.findByText('Blocked in this phone’s settings');
    expect(listSentTokens()).toEqual([]);
  });

  it('turns on after the permission is granted in the system settings', async () => {
    getPush().getPermission.mockResolvedValue('denied');
    jest.mocked(Linking.openSettings).mockImplementationOnce(async () => {
      getPush().getPermission.mockResolvedValue('granted');
    });
    const { user } = await renderAsParent(NotificationSettingsRow);

    await user.press(screen.getByText('Blocked in this phone’s settings'));
    await pressButton(user, 'Open phone settings');
    await returnToForeground();

    await screen.findByText('On for this phone');
    await waitFor(() => expect(listSentTokens().at(-1)).toBe('device-token'));
  });

  it('clears the token when it is turned off', async () => {
    await renderOptedInRow();

    setSwitch(false);
    await screen.findByText('Notifications are off.');
    await returnToForeground();

    expect(listSentTokens()).toEqual(['device-token', null]);
  });
});

describe('registration', () => {
  it('does not resend an unchanged token', async () => {
    await renderOptedInRow();

    await returnToForeground();

    expect(listSentTokens()).toEqual(['device-token']);
  });

  it('sends a rotated token', async () => {
    await renderOptedInRow();
    getPush().getToken.mockResolvedValue('rotated-token');

    await returnToForeground();

    await waitFor(() => expect(listSentTokens()).toEqual(['device-token', 'rotated-token']));
  });

  it('clears the token after the permission is revoked', async () => {
    await renderOptedInRow();
    getPush().getPermission.mockResolvedValue('denied');

    await returnToForeground();

    await waitFor(() => expect(listSentTokens()).toEqual(['device-token', null]));
  });

  it('invalidates the device token when the session ends', async () => {
    await renderOptedInRow();

    await act(clearSession);

    expect(getPush().unregister).toHaveBeenCalledTimes(1);
  });

  it('invalidates the device token on reconnection after an offline sign-out', async () => {
    await renderOptedInRow();
    onlineManager.setOnline(false);
    await act(clearSession);
    expect(getPush().unregister).not.toHaveBeenCalled();

    await act(async () => onlineManager.setOnline(true));

    expect(getPush().unregister).toHaveBeenCalledTimes(1);
  });
});
