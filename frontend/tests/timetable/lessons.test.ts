import {
  acceptsRollOn,
  findLatestLessonDate,
  hasLessonOn,
  listLessonDates,
} from '@/utils/domain/lessons';

import { TODAY } from '../support/accounts';
import { buildCalendarPeriod, buildSlot } from '../support/timetable';

const HOLIDAY = buildCalendarPeriod('Holiday', '2027-02-11', TODAY);

it.each([
  ['today for a slot taught today', {}, [], TODAY],
  ['last week for a slot taught tomorrow', { weekday: 5 }, [], '2027-02-19'],
  ['before the end of an ended slot', { valid_until: '2027-02-17' }, [], '2027-02-11'],
  ['before a closure', {}, [HOLIDAY], '2027-02-04'],
  ['undefined before a successor starts', { valid_from: '2027-02-26' }, [], undefined],
])('the latest lesson date is %s', (_, overrides, closures, expectedDate) => {
  expect(findLatestLessonDate(buildSlot(overrides), TODAY, closures)).toBe(expectedDate);
});

it('accepts the roll of a cancelled lesson without scheduling it', () => {
  const slot = buildSlot({ valid_until: TODAY, cancelled_date: TODAY });

  expect([acceptsRollOn(slot, TODAY, []), hasLessonOn(slot, TODAY, [])]).toEqual([true, false]);
});

it('lists the lesson dates outside closures', () => {
  const dates = listLessonDates(buildSlot(), '2027-02-01', '2027-03-04', [HOLIDAY]);

  expect(dates).toEqual(['2027-02-04', '2027-03-04']);
});
