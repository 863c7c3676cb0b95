import { listExcusesQueryKey, listPupilAbsencesQueryKey } from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { getDeviceServices } from '@/services/device/deviceServices';
import { refreshAccount } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

import { addMembership, buildAccount } from '../support/accounts';
import { buildAbsence, buildExcuse } from '../support/history';
import { buildPage, delayHandler, mockApi } from '../support/mockApi';
import { openStoredSession, readStorageText } from '../support/session';

const PERSISTENCE_DELAY_MS = 2000;

function buildScopedAccount(role, scope) {
  const account = buildAccount(role);
  return { ...account, memberships: [{ ...account.memberships[0], ...scope }] };
}

function cacheAbsence(pupilId, subject) {
  const queryKey = listPupilAbsencesQueryKey({ path: { pupil_id: pupilId } });
  queryClient.setQueryData(queryKey, buildPage([buildAbsence({ subject })]));
}

async function receiveAccount(account) {
  mockApi.onGet('/me').reply(200, account);
  await refreshAccount();
  await jest.advanceTimersByTimeAsync(PERSISTENCE_DELAY_MS);
}

it('deletes the stored data of an unlinked child and keeps that of a sibling', async () => {
  await openStoredSession(buildScopedAccount('parent', { child_ids: ['pupil-1', 'pupil-2'] }));
  cacheAbsence('pupil-1', 'Mathematics');
  cacheAbsence('pupil-2', 'Geography');
  queryClient.setQueryData(listExcusesQueryKey(), buildPage([buildExcuse()]));

  await receiveAccount(buildScopedAccount('parent', { child_ids: ['pupil-2'] }));

  const storedText = await readStorageText();
  expect(storedText).not.toMatch(/pupil-1|Fatou|Mathematics/);
  expect(storedText).toContain('Geography');
});

it('deletes the stored data when a supervision ends', async () => {
  await openStoredSession(buildScopedAccount('teacher', { supervised_class_ids: ['class-1'] }));
  queryClient.setQueryData(listExcusesQueryKey(), buildPage([buildExcuse()]));

  await receiveAccount(buildScopedAccount('teacher', { supervised_class_ids: [] }));

  expect(await readStorageText()).not.toContain('She has a fever.');
});

it('deletes the exported files when a membership ends', async () => {
  await openStoredSession(buildAccount('admin'));
  const { deleteCachedFiles } = getDeviceServices().sharing;
  deleteCachedFiles.mockClear();

  await receiveAccount({ ...buildAccount('admin'), memberships: [] });

  expect(deleteCachedFiles).toHaveBeenCalledTimes(1);
});

it('keeps a new membership when an earlier account response arrives last', async () => {
  const account = buildAccount('teacher');
  await openStoredSession(account);
  mockApi.onGet('/me').replyOnce(delayHandler(() => [200, account], 1000));
  const earlierRequest = refreshAccount();

  await receiveAccount(addMembership(account, 'parent'));
  await earlierRequest;

  expect(useSessionStore.getState().account.memberships).toHaveLength(2);
});
