import { screen, waitFor } from '@testing-library/react-native';

import { SlotFormScreen } from '@/app/screens/timetable/SlotFormScreen';
import { i18n } from '@/i18n';

import { filterShownButtons, pickDateTime, pressButton } from '../support/interactions';
import { buildErrorBody, buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { buildSlot } from '../support/timetable';

const OVERLAP_DETAILS = {
  conflict: 'teacher',
  class_name: '5e B',
  teacher_name: 'Mariama Ndiaye',
  subject: 'Mathematics',
  weekday: 1,
  start: '08:00',
  end: '09:00',
};

function renderSlotForm(params = {}) {
  const teacher = { id: 'member-teacher', display_name: 'Mariama Ndiaye', active: true };
  mockApi.onGet(/^\/members/).reply(200, buildPage([teacher]));
  mockApi.onGet(/^\/slots/).reply(200, buildPage([buildSlot()]));
  mockApi.onGet(/^\/(classes|pupil-groups)/).reply(200, buildPage([]));
  mockApi.onGet(/^\/subjects/).reply(200, buildPage([{ name: 'Économie', slot_count: 2 }]));
  return renderScreen(SlotFormScreen, { params: { classId: 'class-1', ...params } });
}

it('suggests the school’s subjects that match the typed text', async () => {
  const { user } = renderSlotForm();

  await user.paste(screen.getByLabelText('Subject'), 'eco');

  expect(await screen.findByRole('button', { name: 'Économie' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'English' })).toBeNull();
});

it('proposes the teacher who already teaches the subject to the class', async () => {
  const { user } = renderSlotForm();
  await screen.findByRole('button', { name: 'Teacher: Choose' });

  await pressButton(user, 'Mathematics');

  expect(await screen.findByRole('button', { name: 'Teacher: Mariama Ndiaye' })).toBeOnTheScreen();
});

it('offers Retry instead of a first group when the group list fails', async () => {
  mockApi.onGet(/^\/pupil-groups/).networkError();
  renderSlotForm();

  await screen.findByRole('button', { name: 'Teacher: Choose' });

  expect(filterShownButtons('common.retry', 'groups.addFirst')).toEqual(['common.retry']);
});

it('keeps the duration when the start moves', async () => {
  const { user } = renderSlotForm({ cell: { weekday: 2, start: '08:00', end: '10:00' } });

  await pickDateTime(user, 'Start', '14:30');

  expect(await screen.findByRole('button', { name: 'End: 16:30' })).toBeOnTheScreen();
});

it('shows the overlapping lesson beside the times and in a toast', async () => {
  const error = { fields: { start: 'slot_overlap' }, details: OVERLAP_DETAILS };
  mockApi.onPatch('/slots/slot-1').reply(422, buildErrorBody('slot_overlap', error));
  const { user } = renderSlotForm({ slotId: 'slot-1' });

  await pressButton(user, 'Save');

  const message = 'Mariama Ndiaye already teaches 5e B on Monday, 08:00–09:00.';
  expect(await screen.findAllByText(message)).toHaveLength(2);
});

it('describes an overlap in French', () => {
  expect(i18n.t('errors.slot_overlap', { lng: 'fr', ...OVERLAP_DETAILS })).toBe(
    'Mariama Ndiaye a déjà cours en 5e B le lundi, de 08:00 à 09:00.',
  );
});

it('offers to start next week when only today’s lesson overlaps', async () => {
  const details = { ...OVERLAP_DETAILS, valid_until: '2027-02-25' };
  mockApi.onPatch('/slots/slot-1').replyOnce(422, buildErrorBody('slot_overlap', { details }));
  mockApi.onPatch('/slots/slot-1').networkErrorOnce();
  const { user } = renderSlotForm({ slotId: 'slot-1' });
  await pressButton(user, 'Save');

  await pressButton(user, 'Start next week');

  await waitFor(() => expect(mockApi.history.patch).toHaveLength(2));
  expect(listRequestBodies('patch')).toEqual([{}, { may_start_tomorrow: true }]);
});
