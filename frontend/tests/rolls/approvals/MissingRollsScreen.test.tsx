import { screen } from '@testing-library/react-native';

import { MissingRollsScreen } from '@/app/screens/rolls/approvals/MissingRollsScreen';

import { buildAccount, TODAY } from '../../support/accounts';
import { filterShownButtons, pressButton } from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { buildSlot } from '../../support/timetable';

const ROLLS = [
  buildSlot({ slot_id: 'slot-1', date: TODAY }),
  buildSlot({ slot_id: 'slot-2', date: TODAY, subject: 'English' }),
  buildSlot({ slot_id: 'slot-3', date: '2027-02-22', subject: 'History' }),
];

function renderMissingRolls(role) {
  const teacher = { teacher_member_id: 'paul', teacher_name: 'Paul Mendy', missing_count: 1 };
  mockApi.onGet(/missing-rolls\/teachers/).reply(200, buildPage([teacher]));
  mockApi.onGet(/missing-rolls\?.*teacher_member_id=paul/).reply(200, buildPage([ROLLS[1]]));
  mockApi.onGet(/missing-rolls\?/).reply(200, buildPage(ROLLS));
  return renderScreen(MissingRollsScreen, {
    params: { schoolId: 'school-1' },
    account: buildAccount(role),
  });
}

it('gives each day one heading', async () => {
  renderMissingRolls('admin');

  expect(await screen.findAllByRole('heading', { name: /Today|Mon 22 Feb/ })).toHaveLength(2);
});

it('lists the missing rolls of the selected teacher', async () => {
  const { user } = renderMissingRolls('admin');

  await user.press(screen.getByRole('tab', { name: 'By teacher' }));
  await pressButton(user, /Paul Mendy/);

  expect(await screen.findByText(/^6e A/)).toHaveTextContent('6e A · English');
});

it('gives an official no way to take a roll', async () => {
  renderMissingRolls('official');

  await screen.findByText('6e A · English');
  expect(screen.queryByRole('button', { name: /6e A/ })).toBeNull();
});

it.each([
  ['admin', ['approvals.missing.addClosure']],
  ['official', []],
])('offers an %s %j beside a date', async (role, expected) => {
  renderMissingRolls(role);

  await screen.findByText('6e A · English');
  expect(filterShownButtons('approvals.missing.addClosure')).toEqual(expected);
});
