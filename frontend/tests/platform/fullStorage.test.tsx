import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getButton, pressButtons } from '../support/interactions';
import { listUploads } from '../support/rolls';
import { renderRoll } from '../support/rollScreens';

const ERROR_MESSAGE = Platform.select({
  android: 'database or disk is full (code 13 SQLITE_FULL)',
  ios: 'Failed to write value.Error Domain=NSPOSIXErrorDomain Code=28 "No space left on device"',
});

async function submitRollToFullStorage() {
  const { user } = await renderRoll();
  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error(ERROR_MESSAGE)),
    () => pressButtons(user, /Awa/, 'Submit roll'),
  );
  return user;
}

it('reports full storage and keeps the marks on screen', async () => {
  await submitRollToFullStorage();

  expect(screen.getByText(/This phone is full/)).toBeOnTheScreen();
  expect(getButton(/Awa/)).toHaveAccessibilityValue({ text: 'Absent' });
});

it('submits the same marks once storage has space', async () => {
  const user = await submitRollToFullStorage();

  await pressButtons(user, 'Submit roll');

  expect(listUploads()).toMatchObject([{ records: [{ pupil_id: 'Awa', status: 'absent' }] }]);
});
