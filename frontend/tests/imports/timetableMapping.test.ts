import { applyPeriodTimes, groupPeriods } from '@/utils/domain/timetableMapping';

const PERIODS = [
  { day: 'Mon', hour: 'P1', is_afternoon: false },
  { day: 'Fri', hour: 'P1', is_afternoon: false },
  { day: 'Mon', hour: 'P2', is_afternoon: false },
  { day: 'Mon pm', hour: 'P1', is_afternoon: true },
].map((period) => ({ ...period, weekday: 1, start: null, end: null }));

it.each([
  ['one hour on every day', {}, ['07:30', '07:30', null, null]],
  ['one hour on one day', { day: 'Fri' }, [null, '07:30', null, null]],
  ['the rest of the morning', { shiftsLaterHours: true }, ['07:30', '07:30', '08:10', null]],
])('sets the times of %s', (_, overrides, expectedStarts) => {
  const times = { start: '07:30', end: '08:10', day: '', shiftsLaterHours: false, ...overrides };

  const periods = applyPeriodTimes(PERIODS, groupPeriods(PERIODS)[0], times);

  expect(periods.map(({ start }) => start)).toEqual(expectedStarts);
});
