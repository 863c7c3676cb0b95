import { screen } from '@testing-library/react-native';

import { AnnouncementFormScreen } from '@/app/screens/messages/announcements/AnnouncementFormScreen';

import { buildAccount } from '../../support/accounts';
import { filterShownButtons, pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

const PREVIEW = {
  id: null,
  recipient_count: 120,
  unreachable_count: 0,
  sms_recipient_count: 100,
  sms_segment_count: 200,
  remaining_sms_segment_count: 200,
};

async function submitAnnouncement(role) {
  const options = { params: { body: 'Réunion samedi' }, account: buildAccount(role) };
  await pressButton(renderScreen(AnnouncementFormScreen, options).user, 'Continue');
}

it.each([
  [{ remaining_sms_segment_count: 199 }, /Not enough SMS are left/],
  [{ recipient_count: 0 }, /Nobody would receive/],
])('offers no sending for a preview with %j', async (overrides, expectedText) => {
  mockApi.onPost('/announcements').reply(200, { ...PREVIEW, ...overrides });

  await submitAnnouncement('admin');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(filterShownButtons('announcements.review.send')).toEqual([]);
});

it('requires a teacher to choose classes', async () => {
  await submitAnnouncement('teacher');

  expect(await screen.findByText('Choose at least one class.')).toBeOnTheScreen();
});
