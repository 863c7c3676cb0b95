import { offlineStore } from '@/services/offline/offlineStore';
import { selectUnsentMessages } from '@/services/offline/selectors';
import { clearSession } from '@/services/session';

import { buildAccount } from '../support/accounts';
import { ADDRESS, echoMessage, queueMessage } from '../support/messages';
import { buildErrorBody, listRequestBodies, mockApi } from '../support/mockApi';
import { runSync } from '../support/rollQueue';
import { openStoredSession } from '../support/session';

const PARENT = buildAccount('parent');

function listUnsentMessages() {
  return selectUnsentMessages(offlineStore.getState());
}

function listSentBodies() {
  return listRequestBodies('post').map(({ body }) => body);
}

function failFirstRequest(status, body) {
  mockApi.onPost('/messages').replyOnce(status, body).onPost('/messages').reply(echoMessage);
}

beforeEach(async () => {
  await openStoredSession(PARENT);
  await queueMessage('first');
});

it('sends the messages once and in order after a restart', async () => {
  mockApi.onPost('/messages').reply(echoMessage);
  await queueMessage('second');
  await openStoredSession(PARENT);

  await Promise.all([runSync(), runSync()]);

  expect(listSentBodies()).toEqual(['first', 'second']);
  expect(listUnsentMessages()).toEqual([]);
});

it('repeats the same id after a carrier’s page answers 200', async () => {
  failFirstRequest(200, '<html>Top up</html>');
  const [{ id }] = listUnsentMessages();

  expect([await runSync(), await runSync()]).toEqual([false, true]);

  expect(listRequestBodies('post')).toMatchObject([{ id }, { id }]);
});

it('keeps a refused message, and sends the next', async () => {
  failFirstRequest(403, buildErrorBody('forbidden'));
  await queueMessage('second');

  await runSync();
  await runSync();

  expect(listSentBodies()).toEqual(['first', 'second']);
  expect(listUnsentMessages()).toMatchObject([{ body: 'first', refusal: { code: 'forbidden' } }]);
});

it('delays only one conversation after a server error', async () => {
  failFirstRequest(500, buildErrorBody('internal_error'));
  await queueMessage('second');
  await queueMessage('other', { ...ADDRESS, pupil_id: 'pupil-2' });

  await runSync();

  expect(listUnsentMessages().map(({ body }) => body)).toEqual(['first', 'second']);
});

it('sends a message only under the account that wrote it', async () => {
  mockApi.onPost('/messages').reply(echoMessage);
  for (const account of [buildAccount('official'), PARENT]) {
    await clearSession();
    await openStoredSession(account);
    await runSync();
  }

  expect(mockApi.history.post.map(({ headers }) => headers.Authorization)).toEqual([
    `Bearer token-${PARENT.id}`,
  ]);
});
