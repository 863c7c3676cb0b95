import { screen } from '@testing-library/react-native';

import { TODAY } from '../support/accounts';
import { getButton, pressButtons, receiveEvent, setOnline } from '../support/interactions';
import { buildRollSummary, mockRollData } from '../support/rolls';
import { renderRollScreens } from '../support/rollScreens';
import { buildSlot } from '../support/timetable';

const EARLIER_SLOT = buildSlot({ id: 'slot-8', start: '08:00', end: '09:00' });
const LATER_SLOT = buildSlot({ id: 'slot-15', start: '15:00', end: '16:00' });

function renderHome(data) {
  mockRollData(data);
  return renderRollScreens();
}

it.each([
  ['Now · 10:00–11:00', [EARLIER_SLOT, buildSlot(), LATER_SLOT]],
  ['Next · 15:00–16:00', [EARLIER_SLOT, LATER_SLOT]],
  ['Earlier · 08:00–09:00', [EARLIER_SLOT]],
])('features the lesson "%s"', async (expectedLabel, slots) => {
  await renderHome({ slots });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('marks each lesson done or pending', async () => {
  await renderHome({
    slots: [EARLIER_SLOT, buildSlot(), LATER_SLOT],
    rolls: [
      buildRollSummary({ slot_id: 'slot-8', absent_pupil_ids: ['Awa'], late_pupil_ids: ['Binta'] }),
    ],
  });

  expect(getButton(/^08:00/)).toHaveTextContent(/1 absent · 1 late.*Done/);
  expect(getButton(/^15:00/)).toHaveTextContent(/Roll pending/);
});

it('shows a roll taken offline as pending sync', async () => {
  const { user } = await renderHome();
  await setOnline(false);

  await pressButtons(user, 'Take roll', /Awa/, /Binta/, 'Submit roll');

  expect(getButton('1 pending sync')).toBeOnTheScreen();
  expect(getButton(/^10:00/)).toHaveTextContent(/2 absent.*Pending sync/);
});

it('lets a substitute take the assigned lesson', async () => {
  const slot = buildSlot({ teacher_member_id: 'member-2' });
  const substitutions = [
    { slot_id: slot.id, date: TODAY, slot, teacher_member_id: 'member-teacher' },
  ];
  const { user } = await renderHome({ slots: [], substitutions });
  expect(screen.getByText('Substitution · 3 pupils')).toBeOnTheScreen();

  await pressButtons(user, 'Take roll');

  expect(getButton('Submit roll')).toBeEnabled();
});

it('shows the substitute and features the teacher’s next own lesson', async () => {
  const slot = buildSlot();
  const substitute = { teacher_member_id: 'member-2', teacher_name: 'Paul Mendy' };
  const substitutions = [{ slot_id: slot.id, date: TODAY, slot, ...substitute }];

  await renderHome({ slots: [slot, LATER_SLOT], substitutions });

  expect(getButton(/^10:00/)).toHaveTextContent(/Covered by Paul Mendy/);
  expect(screen.getByText('Next · 15:00–16:00')).toBeOnTheScreen();
});

it('shows a closure', async () => {
  await renderHome({ closures: [{ name: 'Korité', start_date: TODAY, end_date: TODAY }] });

  expect(screen.getByText('The school is closed: Korité.')).toBeOnTheScreen();
});

it('offers the last school day on a day with no lessons', async () => {
  const { user } = await renderHome({ slots: [buildSlot({ weekday: 5 })] });
  expect(screen.getByText('No lessons today')).toBeOnTheScreen();

  await pressButtons(user, 'See the last school day');

  expect(screen.getByRole('heading', { name: 'Friday 19 February' })).toBeOnTheScreen();
});

it('counts an earlier roll as missing only since its slot was created', async () => {
  await renderHome({ slots: [EARLIER_SLOT, buildSlot({ created_date: TODAY })] });

  expect(getButton(/1 earlier roll to take/)).toHaveTextContent(/Thursday 18 February/);
});

it('counts no missing roll for a class without pupils', async () => {
  await renderHome({ enrollments: [] });

  expect(screen.queryByText(/earlier roll/)).toBeNull();
});

it('stops counting a missing roll when a later roster shows that the class was empty', async () => {
  await renderHome();
  expect(screen.getByText(/earlier roll/)).toBeOnTheScreen();
  mockRollData({ enrollments: [] });

  await receiveEvent('pupils');

  expect(screen.queryByText(/earlier roll/)).toBeNull();
});
