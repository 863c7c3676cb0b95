/** The fixture is a teacher's AsyncStorage as version 1.0.0 wrote it. Never edit it. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { migrateFormat1 } from '@/services/offline/format1Migration';
import { offlineStore, openOfflineStore } from '@/services/offline/offlineStore';

import storedEntries from '../../fixtures/storageFormat1.json';
import { buildAccount, TODAY } from '../../support/accounts';
import { getButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';
import { listQueueStates } from '../../support/rollQueue';
import { createUploadHandler, LAST_WEEK, listUploads, mockRollData } from '../../support/rolls';
import { openRoll } from '../../support/rollScreens';
import { openStoredSession } from '../../support/session';

beforeEach(() => AsyncStorage.multiSet(Object.entries(storedEntries)));

it('shows the unsent roll on Home while the server is unreachable', async () => {
  mockApi.onAny().networkError();

  await renderApp();

  expect(getButton(/^10:00/)).toHaveTextContent(/1 absent.*Pending sync/);
});

it('opens the draft over its saved roll while the server is unreachable', async () => {
  mockApi.onAny().networkError();
  await renderApp();

  await openRoll({ date: LAST_WEEK });

  expect(getButton(/Binta/)).toHaveAccessibilityValue({ text: 'Late' });
  expect(getButton(/Coumba/)).toHaveAccessibilityValue({ text: 'Absent' });
});

it('uploads the unsent roll once, under its client id, across two starts', async () => {
  mockRollData();
  mockApi.onPut('/rolls').reply(createUploadHandler());

  await renderApp();
  screen.unmount();
  await renderApp();

  expect(listUploads()).toMatchObject([
    {
      client_id: '21cb856a-ae6f-4081-9712-e0c78db02869',
      slot_id: 'slot-1',
      date: TODAY,
      base_revision: 0,
      records: [{ pupil_id: 'Awa', status: 'absent' }],
    },
  ]);
});

it('opens the draft beside an unparsable queue entry', async () => {
  mockApi.onAny().networkError();
  await AsyncStorage.setItem('rolls:user-teacher:submission:truncated', '{"slot":');
  await renderApp();

  await openRoll({ date: LAST_WEEK });

  expect(getButton(/Binta/)).toHaveAccessibilityValue({ text: 'Late' });
});

async function migrateWithFullStorage() {
  const account = buildAccount('teacher');
  const session = { serverUrl: '', userId: account.id, token: 'token' };
  await openOfflineStore(session);
  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    () => migrateFormat1(session, account.memberships),
  );
}

it('keeps the rosters in memory when no write succeeds at the first start', async () => {
  await migrateWithFullStorage();

  expect(Object.keys(offlineStore.getState().rosters)).toEqual(['class-1']);
});

it('keeps the unsent roll when no write succeeds at the first start', async () => {
  await migrateWithFullStorage();

  await openStoredSession(buildAccount('teacher'));

  expect(listQueueStates()).toEqual(['slot-1 queued']);
});
