import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '@/services/api/queryClient';
import { getDeviceServices } from '@/services/device/deviceServices';
import { storeRoster } from '@/services/offline/downloads';
import { getOpenSession } from '@/services/offline/offlineStore';
import { syncOfflineData } from '@/services/offline/sync';
import { refreshAccount } from '@/services/session';
import { signOut } from '@/services/signOut';

import { addMembership, buildAccount, buildSchool } from '../../support/accounts';
import { advanceTime } from '../../support/interactions';
import { buildErrorBody, mockApi } from '../../support/mockApi';
import { listQueueStates, queueRolls, runSync } from '../../support/rollQueue';
import { buildEnrollment, mockRollData } from '../../support/rolls';
import { failStorageWrites, openStoredSession, readStorageText } from '../../support/session';

const UNREADABLE_KEY = 'offline//user-teacher/submissions/unreadable';

beforeEach(async () => {
  mockRollData();
  await syncOfflineData(await openStoredSession());
});

describe('when storage is full', () => {
  it('deletes the query cache to store a roll', async () => {
    await AsyncStorage.setItem('queries', 'dashboard');
    failStorageWrites(1);

    await queueRolls('first');

    expect(await readStorageText()).toMatch(/submissions/);
    expect(await readStorageText()).not.toContain('dashboard');
  });

  it('keeps the rosters', async () => {
    failStorageWrites(1);

    await queueRolls('first');

    expect(await readStorageText()).toContain('Binta');
  });

  it('stores a roster whose write failed at the next sync', async () => {
    const roster = { class_id: 'class-1', enrollments: [buildEnrollment('Dieynaba')], excuses: [] };
    failStorageWrites(2);
    await storeRoster(getOpenSession(), 'school-1', roster);
    expect(await readStorageText()).not.toContain('Dieynaba');

    await runSync();

    expect(await readStorageText()).toContain('Dieynaba');
  });
});

describe.each([
  ['is not JSON', '{"version":1,"rec'],
  ['has no slot', '{"version":1,"record":{"state":"queued"}}'],
  ['is null', 'null'],
  ['has a later version', '{"version":99,"record":{}}'],
])('a submission that %s', (_description, json) => {
  beforeEach(() => AsyncStorage.setItem(UNREADABLE_KEY, json));

  it('blocks no other submission', async () => {
    await queueRolls('first');

    await openStoredSession();

    expect(listQueueStates()).toEqual(['first queued']);
  });

  it('is reported and stays in storage', async () => {
    await openStoredSession();

    expect(getDeviceServices().crashReporter.recordError).toHaveBeenCalledTimes(1);
    expect(await AsyncStorage.getItem(UNREADABLE_KEY)).toBe(json);
  });
});

describe.each([
  ['a sign-out', () => signOut()],
  [
    'a 401',
    () => {
      mockApi.onGet('/me').reply(401, buildErrorBody('unauthorized'));
      return expect(refreshAccount()).rejects.toMatchObject({ code: 'unauthorized' });
    },
  ],
  [
    'the end of the membership',
    () => {
      mockApi.onGet('/me').reply(200, { ...buildAccount('teacher'), memberships: [] });
      return refreshAccount();
    },
  ],
])('%s', (_description, endAccess) => {
  it('deletes the rosters and the cached queries', async () => {
    await queryClient.fetchQuery({ queryKey: ['pupil'], queryFn: () => 'Fatou' });
    await advanceTime(2000);
    expect(await readStorageText()).toMatch(/Binta.*Fatou/);

    await endAccess();
    await advanceTime(2000);

    expect(await readStorageText()).not.toMatch(/Binta|Fatou/);
  });

  it('keeps the queue', async () => {
    await queueRolls('first');

    await endAccess();
    await openStoredSession();

    expect(listQueueStates()).toEqual(['first queued']);
  });
});

it('keeps a school’s rosters when a membership in another school ends', async () => {
  const account = buildAccount('teacher');
  await openStoredSession(addMembership(account, 'teacher', buildSchool({ id: 'school-2' })));
  mockApi.onGet('/me').reply(200, account);

  await refreshAccount();
  await advanceTime();

  expect(await readStorageText()).toContain('Binta');
});
