import { clearSession, expireSession } from '@/services/session';
import { claimInterruption, registerOpenForm, takeInterruptedChanges } from '@/stores/formRecovery';

import { openStoredSession } from '../support/session';

const CHANGES = { note: 'She has a fever.' };

beforeEach(async () => {
  await openStoredSession();
  const unregister = registerOpenForm(() => ({
    formKey: 'form',
    changes: CHANGES,
    navigationState: {},
  }));
  await expireSession();
  unregister();
});

it.each([
  ['user-teacher', CHANGES],
  ['user-admin', undefined],
])('gives the teacher’s interrupted input to %s as %j', (userId, expected) => {
  claimInterruption(userId);

  expect(takeInterruptedChanges('form')).toEqual(expected);
});

it('discards the interrupted input at a sign-out', async () => {
  await clearSession();

  expect(takeInterruptedChanges('form')).toBeUndefined();
});
