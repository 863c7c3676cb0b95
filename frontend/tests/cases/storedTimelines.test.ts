import { offlineStore } from '@/services/offline/offlineStore';
import { downloadTimeline, revalidateTimelines } from '@/services/offline/timelines';
import { clearSession } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

import { addMembership, buildAccount } from '../support/accounts';
import { buildNote, buildSupervisorAccount, buildTimeline } from '../support/cases';
import { buildErrorBody, listRequestedPaths, mockApi } from '../support/mockApi';
import { openStoredSession, readStorageText } from '../support/session';

const TIMELINE_PATH = '/pupils/pupil-1/timeline';
const NOTE_TEXT = 'Her aunt lives behind the market';
const EVENTS = [
  buildNote(),
  buildNote({ text: NOTE_TEXT, cause: null, is_confidential: false }),
].map((note) => ({ kind: 'note', note }));

let session;

beforeEach(async () => {
  mockApi.onGet(TIMELINE_PATH).replyOnce(200, buildTimeline({ events: EVENTS }));
  session = await openStoredSession(buildSupervisorAccount());
  await downloadTimeline(session, 'pupil-1');
});

it('stores no confidential note', async () => {
  expect(await readStorageText()).not.toContain(buildNote().text);
});

it('keeps the notes when the network fails', async () => {
  mockApi.onGet(TIMELINE_PATH).networkError();

  await expect(revalidateTimelines(session, 'school-1')).rejects.toMatchObject({ code: 'network' });

  expect(await readStorageText()).toContain(NOTE_TEXT);
});

it.each([
  [7, 1],
  [8, 2],
  [-8, 2],
])('at an age of %i days, has downloaded the timeline %i times', async (dayCount, expected) => {
  mockApi.onGet(TIMELINE_PATH).reply(200, buildTimeline());
  offlineStore.setState({ rosters: { 'class-1': { updatedAt: 0 } } });
  jest.setSystemTime(Date.now() + dayCount * 24 * 3_600_000);

  await revalidateTimelines(session, 'school-1');

  expect(listRequestedPaths()).toHaveLength(expected);
});

it('deletes the notes at sign-out', async () => {
  await clearSession();

  expect(await readStorageText()).not.toContain(NOTE_TEXT);
});

it('deletes the notes when the supervision ends', async () => {
  useSessionStore.setState({ account: buildAccount('teacher') });

  await revalidateTimelines(session, 'school-1');

  expect(await readStorageText()).not.toContain(NOTE_TEXT);
});

it('deletes the notes of a pupil who was deleted or changed class', async () => {
  mockApi.onGet(TIMELINE_PATH).reply(403, buildErrorBody('forbidden'));

  await revalidateTimelines(session, 'school-1');

  expect(await readStorageText()).not.toContain(NOTE_TEXT);
});

it('stores no response that was requested under an admin role that has ended', async () => {
  const note = buildNote({ text: 'For admins only', is_confidential: true });
  useSessionStore.setState({ account: addMembership(buildSupervisorAccount(), 'admin') });
  mockApi.onGet(TIMELINE_PATH).reply(() => {
    useSessionStore.setState({ account: buildSupervisorAccount() });
    return [200, { ...buildTimeline(), events: [{ kind: 'note', note }] }];
  });

  await downloadTimeline(session, 'pupil-1');

  expect(JSON.stringify(offlineStore.getState().timelines)).not.toContain(note.text);
});
