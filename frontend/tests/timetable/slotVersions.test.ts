import {
  findSuccessorLesson,
  listLatestLessons,
  listSlotVersions,
  listVersionLessons,
} from '@/utils/domain/slotVersions';

import { TODAY } from '../support/accounts';
import { buildSlot } from '../support/timetable';

const MONDAY_SLOT = buildSlot({
  id: 'monday',
  weekday: 1,
  valid_until: '2027-02-16',
  successor_id: 'thursday',
});
const THURSDAY_SLOT = buildSlot({ id: 'thursday', valid_from: '2027-02-17' });
const VERSIONS = [MONDAY_SLOT, THURSDAY_SLOT];

function describeLessons(lessons) {
  return lessons.map(({ slot, date }) => `${slot.id} ${date}`);
}

it.each(['monday', 'thursday'])('finds every version from the %s slot', (slotId) => {
  expect(listSlotVersions([THURSDAY_SLOT, buildSlot(), MONDAY_SLOT], slotId)).toEqual(VERSIONS);
});

it('lists each lesson under the version that held it', () => {
  const lessons = listVersionLessons(VERSIONS, '2027-02-10', '2027-02-23', []);

  expect(describeLessons(lessons)).toEqual(['monday 2027-02-15', 'thursday 2027-02-18']);
});

it('finds no successor lesson on a weekday that the slot has left', () => {
  expect(
    findSuccessorLesson(VERSIONS, { slot: MONDAY_SLOT, date: '2027-02-22' }, []),
  ).toBeUndefined();
});

it.each([
  ['omits a slot that ended over a week earlier', VERSIONS, ['thursday 2027-02-25']],
  ['keeps the last week of a class with no current slot', [MONDAY_SLOT], ['monday 2027-02-15']],
  [
    'skips the lesson that a deletion cancelled',
    [buildSlot({ valid_until: TODAY, cancelled_date: TODAY })],
    ['slot-1 2027-02-18'],
  ],
])('listLatestLessons %s', (_, slots, expected) => {
  expect(describeLessons(listLatestLessons(slots, TODAY, []))).toEqual(expected);
});
