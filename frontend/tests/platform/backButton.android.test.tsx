import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { navigationRef } from '@/app/navigation/stack';
import { AlertsScreen } from '@/app/tabs/AlertsScreen';
import { Sheet } from '@/components/ui';

import { buildAlert, buildAlertPupil } from '../support/alerts';
import { advanceTime } from '../support/interactions';
import { buildCountedPage, buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

function OpenSheet({ title, children }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    isOpen && (
      <Sheet title={title} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    )
  );
}

async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

async function startSelection() {
  const pupil = buildAlertPupil({ first_name: 'Omar' });
  const otherAlert = buildAlert({ id: 'alert-2', pupil_id: 'pupil-2', pupil });
  mockApi.onGet(/^\/classes/).reply(200, buildPage([]));
  mockApi.onGet(/^\/alerts/).reply(200, buildCountedPage([buildAlert(), otherAlert]));
  const { user } = renderScreen(AlertsScreen);
  await user.longPress(await screen.findByRole('button', { name: /Omar/ }), { duration: 600 });
  await screen.findByRole('checkbox', { name: /Fatou/ });
}

beforeEach(() => void jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {}));

it('closes a sheet and stays on its screen', async () => {
  renderScreen(({ route }) => route.params && <OpenSheet title="Invite" />);
  act(() => navigationRef.dispatch(StackActions.push('ScreenUnderTest', {})));
  await screen.findByText('Invite');

  await pressBack();

  expect(screen.queryByText('Invite')).toBeNull();
  expect(navigationRef.getRootState().routes).toHaveLength(2);
});

it('closes only the upper of two sheets', async () => {
  renderScreen(() => (
    <OpenSheet title="Members">
      <OpenSheet title="Invite" />
    </OpenSheet>
  ));
  await screen.findByText('Invite');

  await pressBack();

  expect(screen.queryByText('Invite')).toBeNull();
  expect(screen.getByText('Members')).toBeOnTheScreen();
});

it('ends a selection and stays in the app', async () => {
  await startSelection();

  await pressBack();

  expect(screen.queryByRole('checkbox', { name: /Fatou/ })).toBeNull();
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
});

it('leaves the app once the selection has ended', async () => {
  await startSelection();
  await pressBack();

  await pressBack();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});
