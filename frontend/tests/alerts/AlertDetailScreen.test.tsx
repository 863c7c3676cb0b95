import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AlertDetailScreen } from '@/app/screens/alerts/AlertDetailScreen';

import { buildAccount } from '../support/accounts';
import { buildAlert } from '../support/alerts';
import { filterShownButtons, pressButton } from '../support/interactions';
import { listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

function renderAlert(overrides = {}, role = 'admin') {
  mockApi.onGet('/alerts/alert-1').reply(200, buildAlert(overrides));
  return renderScreen(AlertDetailScreen, {
    params: { alertId: 'alert-1' },
    account: buildAccount(role),
  });
}

function buildDelivery(overrides) {
  return {
    id: 'delivery-1',
    recipient_name: 'Khady Sow',
    recipient_role: 'parent',
    state: 'pending',
    channel: null,
    attempt_count: 0,
    created_at: '2027-02-22T10:06:00Z',
    sent_at: null,
    not_sent_reason: null,
    ...overrides,
  };
}

async function openNoteSheet() {
  const { user } = renderAlert();
  await pressButton(user, 'Add note');
  await screen.findByText('Follow-up note');
  return user;
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

describe('timeline', () => {
  it.each([
    [{ state: 'sent', channel: 'sms' }, /SMS sent to Khady Sow/],
    [{ state: 'sent', channel: 'sms', recipient_name: null }, /SMS sent to the parent/],
    [{ state: 'not_sent', not_sent_reason: 'no_notifier' }, /not sent.*not set up/],
    [{ channel: 'sms', attempt_count: 2 }, /is waiting.*tried again/],
    [{ state: 'sent', channel: 'push', recipient_role: 'admin' }, /No message to the family/],
  ])('describes a delivery with %j', async (overrides, expectedText) => {
    renderAlert({ deliveries: [buildDelivery(overrides)] });

    const [latestEvent] = await screen.findAllByRole('listitem');

    expect(latestEvent).toHaveTextContent(expectedText);
  });

  it('lists events newest first', async () => {
    renderAlert({
      acknowledged_at: '2027-02-22T11:00:00Z',
      notes: [{ id: 'note-1', created_at: '2027-02-23T14:10:00Z', action: 'call' }],
      deliveries: [buildDelivery({ state: 'sent', sent_at: '2027-02-24T08:00:00Z' })],
    });

    const titles = await screen.findAllByText(/^(SMS sent|Phone call|Alert [ao])/);

    expect(titles.map(({ children }) => children[0])).toEqual([
      'SMS sent to Khady Sow',
      'Phone call',
      'Alert acknowledged',
      'Alert opened',
    ]);
  });
});

describe('contacting the family', () => {
  it('asks which of two numbers to call', async () => {
    const { user } = renderAlert({
      parent_contacts: [
        { name: 'Khady Sow', phone: '+221771234567' },
        { name: null, phone: '+221781112233' },
      ],
    });

    await pressButton(user, 'Call parent');
    await pressButton(user, /78 111 22 33/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+221781112233');
  });

  it('prefills a text in the school’s language', async () => {
    const { user } = renderAlert();

    await pressButton(user, 'Message');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('body=Bonjour%2C'));
  });

  it('shows the number on a device that has no dialer', async () => {
    Linking.openURL.mockRejectedValue(new Error('no activity handles the URL'));
    const { user } = renderAlert();

    await pressButton(user, 'Call parent');

    expect(await screen.findByText(/The number is \+221 77 123 45 67/)).toBeOnTheScreen();
  });

  it('shows a notice when no parent has a phone', async () => {
    renderAlert({ parent_contacts: [] });

    expect(await screen.findByText(/No phone number is known/)).toBeOnTheScreen();
  });
});

describe('note sheet', () => {
  it('refuses a blank note', async () => {
    const user = await openNoteSheet();

    await user.type(screen.getByLabelText('Note'), '  ');
    await pressButton(user, 'Save');

    expect(await screen.findByText(/^Write a note/)).toBeOnTheScreen();
  });

  it('saves an action without text', async () => {
    mockApi.onPatch('/alerts').reply(204);
    const user = await openNoteSheet();

    await user.press(screen.getByRole('checkbox', { name: 'Home visit' }));
    await pressButton(user, 'Save');

    await screen.findByText('Note added');
    expect(listRequestBodies('patch')).toMatchObject([
      { alert_ids: ['alert-1'], action: 'home_visit', note: null },
    ]);
  });

  it('keeps the text when the save fails', async () => {
    mockApi.onPatch('/alerts').networkError();
    const user = await openNoteSheet();

    await user.paste(screen.getByLabelText('Note'), 'At the market.');
    await pressButton(user, 'Save');

    await screen.findByText(/The server cannot be reached/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('At the market.');
  });
});

it('shows a teacher the cause and no action', async () => {
  renderAlert({ notes: null, deliveries: null, parent_contacts: null }, 'teacher');

  expect(await screen.findByRole('listitem')).toHaveTextContent(/3 unexcused absences in 14 days/);
  expect(
    filterShownButtons(
      'alerts.contact.callLabel',
      'alerts.actions.acknowledge',
      'alerts.actions.addNote',
      'alerts.actions.resolve',
    ),
  ).toEqual([]);
});
