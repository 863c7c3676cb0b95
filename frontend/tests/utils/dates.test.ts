import { getLocalDateTime, getWeekStart } from '@/utils/domain/dates';

it('converts Monday 22:30 UTC to Tuesday in Nairobi', () => {
  expect(getLocalDateTime('2027-02-22T22:30:00Z', 'Africa/Nairobi')).toEqual({
    date: '2027-02-23',
    time: '01:30',
  });
});

it('puts a Sunday in the week of the preceding Monday', () => {
  expect(getWeekStart('2027-02-28')).toBe('2027-02-22');
});
