import { describeAbsenceDay, groupAbsencesByDay } from '@/utils/domain/absenceDays';

import { TODAY } from '../../support/accounts';
import { buildAbsence, buildExcuse } from '../../support/history';

it('keeps days newest first and puts their lessons in timetable order', () => {
  const days = groupAbsencesByDay([
    buildAbsence({ start: '10:00' }),
    buildAbsence({ start: '08:00' }),
    buildAbsence({ date: '2027-02-24', start: '15:00' }),
  ]);

  expect(days.map(({ lessons }) => lessons.map(({ start }) => start))).toEqual([
    ['08:00', '10:00'],
    ['15:00'],
  ]);
});

it('lists once an excuse that covers several lessons', () => {
  const absence = buildAbsence({ excuses: [buildExcuse()] });

  expect(groupAbsencesByDay([absence, absence])[0].excuses).toHaveLength(1);
});

it('omits an excuse that an admin added and undid', () => {
  const excuses = [buildExcuse({ author_role: 'admin', state: 'declined' })];

  expect(groupAbsencesByDay([buildAbsence({ excuses })])[0].excuses).toEqual([]);
});

it.each([
  [['absent', 'absent'], 'All day · 2 lessons'],
  [['absent', 'late'], '1 of 2 lessons missed'],
  [['late'], 'Late for 1 lesson'],
])('describes the statuses %j on a day of two lessons', (statuses, expectedText) => {
  const [day] = groupAbsencesByDay(
    statuses.map((status) => buildAbsence({ status, day_record_count: 2 })),
  );

  expect(describeAbsenceDay(day, '2027-02-26')).toBe(expectedText);
});

it('does not describe today as a whole day', () => {
  const absence = buildAbsence({ date: TODAY, day_record_count: 2 });

  expect(describeAbsenceDay(groupAbsencesByDay([absence, absence])[0], TODAY)).toBe(
    '2 lessons missed',
  );
});
