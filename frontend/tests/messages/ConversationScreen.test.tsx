import { act, fireEvent, screen } from '@testing-library/react-native';

import { ConversationScreen } from '@/app/screens/messages/ConversationScreen';
import { uploadMessages } from '@/services/offline/messageQueue';
import { getOpenSession } from '@/services/offline/offlineStore';

import { buildAccount } from '../support/accounts';
import {
  advanceTime,
  filterShownButtons,
  pressButtons,
  receiveEvent,
  setOnline,
} from '../support/interactions';
import { buildConversation, buildMessage, echoMessage } from '../support/messages';
import {
  buildErrorBody,
  buildPage,
  listRequestBodies,
  listRequestedPaths,
  mockApi,
} from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { runSync } from '../support/rollQueue';
import { openStoredSession } from '../support/session';

async function renderConversation(overrides = {}) {
  const summary = buildConversation(overrides);
  mockApi.onGet('/conversations/conversation-1').reply(200, summary);
  mockApi.onGet(/\/messages/).reply(200, buildPage([summary.last_message]));
  await openStoredSession(buildAccount('admin'));
  const params = { conversationId: summary.id, summary };
  const { user } = renderScreen(ConversationScreen, { params });
  await advanceTime();
  return user;
}

function getComposer() {
  return screen.getByLabelText('Write a message');
}

async function sendText(user, text) {
  await act(async () => fireEvent.changeText(getComposer(), text));
  await pressButtons(user, 'Send');
}

it.each([
  ['Write your message first.', '  '],
  ['Use 1000 characters at most.', 'a'.repeat(1001)],
])('shows "%s" and keeps the text', async (expectedError, text) => {
  await sendText(await renderConversation(), text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getComposer()).toHaveProp('value', text);
});

it('returns a message over the SMS limit to the composer', async () => {
  const details = { segment_count: 2, remaining_count: 1 };
  mockApi.onPost('/messages').reply(409, buildErrorBody('sms_limit_reached', { details }));
  const user = await renderConversation();
  await sendText(user, 'Bonjour');
  await act(runSync);
  expect(screen.getByText(/This needs 2 SMS, and the school has 1 left/)).toBeOnTheScreen();

  await pressButtons(user, 'Edit');

  expect(getComposer()).toHaveDisplayValue('Bonjour');
});

it('queues a message offline in a conversation that was never loaded', async () => {
  await setOnline(false);

  await sendText(await renderConversation(), 'Bonjour');

  expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();
});

it.each([
  [[], true],
  [['Ibrahima Fall'], false],
])('with the readers %j, sends is_confidential=%s', async (staff_reader_names, is_confidential) => {
  mockApi.onPost('/messages').reply(echoMessage);
  await sendText(await renderConversation({ staff_reader_names }), 'Bonjour');

  await act(runSync);

  expect(listRequestBodies('post')).toMatchObject([{ is_confidential }]);
});

it('refetches only the messages after sending one', async () => {
  mockApi.onPost('/messages').reply(echoMessage);
  await sendText(await renderConversation(), 'Bonjour');
  mockApi.resetHistory();

  await act(() => uploadMessages(getOpenSession()));

  expect(listRequestedPaths()).toEqual(['/conversations/conversation-1/messages']);
});

it('keeps showing a sent message when the conversation fails to reload', async () => {
  mockApi.onPost('/messages').reply(echoMessage);
  await sendText(await renderConversation(), 'Bonjour');
  mockApi.onGet(/\/messages/).networkError();

  await act(runSync);

  expect(screen.getByText('Bonjour')).toBeOnTheScreen();
});

it('refetches only the messages after a delivery report', async () => {
  await renderConversation();
  mockApi.resetHistory();

  await receiveEvent('deliveries');

  expect(listRequestedPaths()).toEqual(['/conversations/conversation-1/messages']);
});

it('writes a ready text in the parent’s language', async () => {
  await pressButtons(await renderConversation(), 'Welcome back');

  expect(getComposer()).toHaveDisplayValue(/Fatou est de retour en classe/);
});

it.each([
  [false, /Not delivered. Check the number/],
  [true, /In the app only/],
])('shows a failed SMS when parent_has_account=%s', async (parent_has_account, expectedText) => {
  const last_message = buildMessage({ delivery_state: 'failed' });

  await renderConversation({ parent_has_account, last_message });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([{ can_write: false }, { sms_refusal_reason: 'opted_out' }])(
  'has no composer with %j',
  async (overrides) => {
    await renderConversation(overrides);

    expect(filterShownButtons('messages.composer.send')).toEqual([]);
  },
);

it('marks the latest message as read once', async () => {
  mockApi.onPut(/read-marker/).reply(204);

  await renderConversation({ unread_count: 1, last_message: buildMessage({ source: 'parent' }) });
  await advanceTime();

  expect(listRequestBodies('put')).toEqual([{ message_id: 'message-1' }]);
});
