import { act } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/stack';

import { TODAY } from '../../support/accounts';
import { advanceTime, pressButtons, setOnline } from '../../support/interactions';
import { listSubmissions } from '../../support/rollQueue';
import { buildRollSummary, buildRosterGroup, mockRollData } from '../../support/rolls';
import { renderRollScreens } from '../../support/rollScreens';
import { buildGroupSlot, buildSlot } from '../../support/timetable';

const SLOTS = [
  buildSlot({ id: 'first', start: '08:00', end: '09:00' }),
  buildGroupSlot('Spanish', { start: '09:00', end: '10:00' }),
  buildSlot({ id: 'upcoming', start: '15:00', end: '16:00' }),
];

async function renderDaySheet(data = {}) {
  mockRollData({ slots: SLOTS, groups: [buildRosterGroup('Spanish', ['Awa'])], ...data });
  const { user } = await renderRollScreens('admin');
  act(() => navigationRef.navigate('DaySheet', { classId: 'class-1', date: TODAY }));
  await advanceTime();
  await setOnline(false);
  return { user };
}

function getQueuedStatuses() {
  return Object.fromEntries(listSubmissions().map(({ slot, statuses }) => [slot.id, statuses]));
}

it('marks a pupil absent in each of her lessons that has started', async () => {
  const { user } = await renderDaySheet();

  await pressButtons(user, 'BA Awa', 'BA Binta', 'Submit 2 rolls');

  expect(getQueuedStatuses()).toEqual({
    first: { Awa: 'absent', Binta: 'absent', Coumba: 'present' },
    Spanish: { Awa: 'absent' },
  });
});

it('marks a single lesson from the expanded row', async () => {
  const { user } = await renderDaySheet();

  await pressButtons(
    user,
    'Show each roll of Awa Ba',
    '09:00 · Spanish · Awa Ba',
    'Submit 2 rolls',
  );

  expect(getQueuedStatuses()).toMatchObject({
    first: { Awa: 'present' },
    Spanish: { Awa: 'absent' },
  });
});

it.each([
  ['that has a roll', { rolls: [buildRollSummary({ slot_id: 'first', start: '08:00' })] }],
  [
    'that was not held',
    { cancellations: [{ id: 'id', slot_id: 'first', date: TODAY, reason: 'exam' }] },
  ],
])('omits a lesson %s', async (_, data) => {
  const { user } = await renderDaySheet(data);

  await pressButtons(user, 'Submit 1 roll');

  expect(getQueuedStatuses()).toEqual({ Spanish: { Awa: 'present' } });
});
