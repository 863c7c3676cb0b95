import { act, screen } from '@testing-library/react-native';

import { NewMessageScreen } from '@/app/screens/messages/NewMessageScreen';
import { offlineStore } from '@/services/offline/offlineStore';

import { buildAccount } from '../support/accounts';
import { advanceTime } from '../support/interactions';
import { buildConversation, echoMessage, queueMessage } from '../support/messages';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { runSync } from '../support/rollQueue';
import { openStoredSession } from '../support/session';

const RECIPIENTS_PATH = '/pupils/pupil-1/message-recipients';

function mockRecipient(conversation_id) {
  mockApi.onGet(RECIPIENTS_PATH).reply(200, buildPage([buildConversation({ conversation_id })]));
}

describe('after a first message whose conversation fails to load', () => {
  beforeEach(async () => {
    mockRecipient(null);
    mockApi.onPost('/messages').reply(echoMessage);
    await openStoredSession(buildAccount('admin'));
    await queueMessage('Bonjour');
    renderScreen(NewMessageScreen, { params: { pupilId: 'pupil-1' } });
    await advanceTime();
    mockApi.onGet(RECIPIENTS_PATH).networkError();
    await act(runSync);
  });

  it('keeps showing the message', () => {
    expect(screen.getByText('Bonjour')).toBeOnTheScreen();
  });

  it('dequeues the message once the conversation is known', async () => {
    mockRecipient('conversation-1');

    await act(runSync);

    expect(offlineStore.getState().unsentMessages).toEqual({});
  });
});
