import { screen, waitFor } from '@testing-library/react-native';

import { ClassTimetableScreen } from '@/app/screens/timetable/ClassTimetableScreen';
import { TimetableScreen } from '@/app/tabs/TimetableScreen';

import { buildAccount } from '../support/accounts';
import { pressButton } from '../support/interactions';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { buildSlot } from '../support/timetable';

const CLASSES = ['6e A', '6e B'].map((name, index) => ({
  id: `class-${index + 1}`,
  school_id: 'school-1',
  name,
  year: 2026,
  archived: false,
  is_own_class: index === 0,
}));
const ACTION_NAMES = ['Take roll', 'View roll', 'Edit', 'Substitute', 'Delete lesson'];

function renderTimetable(Screen, role, slot = buildSlot()) {
  const otherSlot = buildSlot({ id: 'slot-2', class_name: '6e B', subject: 'English' });
  mockApi.onGet(/^\/slots\?.*class_id=class-2/).reply(200, buildPage([otherSlot]));
  mockApi.onGet(/^\/slots\?/).reply(200, buildPage([slot]));
  mockApi.onGet(/^\/classes\?/).reply(200, buildPage(CLASSES));
  CLASSES.forEach((classGroup) =>
    mockApi.onGet(`/classes/${classGroup.id}`).reply(200, classGroup),
  );
  mockApi.onGet(/^\/substitutions/).reply(200, buildPage([]));
  return renderScreen(Screen, { params: { classId: 'class-1' }, account: buildAccount(role) });
}

async function openLessonSheet(role, slot = buildSlot()) {
  const { user } = renderTimetable(ClassTimetableScreen, role, slot);
  await pressButton(user, /^Mathematics, 6e A/);
  await screen.findByText('Thursday · 10:00–11:00');
  return user;
}

it.each([
  ['admin', {}, ['Take roll', 'Edit', 'Substitute', 'Delete lesson']],
  ['teacher', {}, ['Take roll']],
  ['teacher', { teacher_member_id: 'member-colleague' }, ['View roll']],
  ['teacher', { valid_from: '2027-02-26' }, []],
  ['official', {}, []],
  ['parent', {}, []],
])('offers the %s, for a slot with %j, the actions %j', async (role, overrides, expectedNames) => {
  await openLessonSheet(role, buildSlot(overrides));

  expect(ACTION_NAMES.filter((name) => screen.queryByRole('button', { name }))).toEqual(
    expectedNames,
  );
});

it('deletes a lesson after the admin confirms', async () => {
  mockApi.onDelete('/slots/slot-1').reply(204);
  const user = await openLessonSheet('admin');

  await pressButton(user, 'Delete lesson');
  await pressButton(user, 'Delete');

  await waitFor(() => expect(mockApi.history.delete).toHaveLength(1));
});

it('removes a substitute after the admin confirms', async () => {
  const substitution = { id: 'substitution-1', date: '2027-03-04', teacher_name: 'Paul Mendy' };
  mockApi.onGet(/^\/substitutions\?/).reply(200, buildPage([substitution]));
  mockApi.onDelete('/substitutions/substitution-1').reply(204);
  const user = await openLessonSheet('admin');

  await pressButton(user, /^Remove the substitute/);
  await pressButton(user, 'Remove');

  expect(await screen.findByText('Substitute removed')).toBeOnTheScreen();
});

it('shows an admin the next class in one tap', async () => {
  const { user } = renderTimetable(ClassTimetableScreen, 'admin');
  await screen.findByText('Math.');

  await user.press(screen.getByLabelText('Next class'));

  expect(await screen.findByText('Engl.')).toBeOnTheScreen();
});

it('sums a teacher’s weekly hours', async () => {
  renderTimetable(TimetableScreen, 'teacher', buildSlot({ end: '11:30' }));

  expect(await screen.findByText('Mathematics · 1 h 30 min a week')).toBeOnTheScreen();
});

it('omits an ended slot from the grid', async () => {
  renderTimetable(TimetableScreen, 'teacher', buildSlot({ valid_until: '2027-02-25' }));

  expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
});

it('shows a parent the class of the selected child', async () => {
  const children = [
    { id: 'pupil-1', first_name: 'Fatou', class_id: 'class-1', withdrawn: false },
    { id: 'pupil-2', first_name: 'Omar', class_id: 'class-2', withdrawn: false },
  ];
  mockApi.onGet(/^\/me\/children/).reply(200, buildPage(children));
  const { user } = renderTimetable(TimetableScreen, 'parent');

  await user.press(await screen.findByRole('radio', { name: 'Omar' }));

  expect(await screen.findByText('6e B · 1 hour a week')).toBeOnTheScreen();
});
