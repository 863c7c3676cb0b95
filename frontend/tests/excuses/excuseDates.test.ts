import { findUncoveredDate } from '@/utils/domain/excuseProposals';
import { formatExcuseDates } from '@/utils/formatting/excuses';

import { TODAY } from '../support/accounts';
import { buildExcuse } from '../support/history';

it.each([
  ['2027-02-24', '2027-02-25', '24–25 Feb'],
  ['2026-02-25', '2026-02-25', 'Wed 25 Feb 2026'],
  ['2027-02-25', '2028-02-24', '25 Feb 2027 – 24 Feb 2028 (365 days)'],
])('formats the excuse from %s to %s', (start_date, end_date, expected) => {
  expect(formatExcuseDates({ start_date, end_date }, TODAY)).toBe(expected);
});

it.each([
  [{}, '2027-02-26'],
  [{ end_date: '2027-02-27' }, '2027-03-01'],
  [{ state: 'declined' }, TODAY],
  [{ slot_id: 'slot-1' }, TODAY],
])('finds the first day that today’s note with %j leaves uncovered', (overrides, expected) => {
  expect(findUncoveredDate([buildExcuse(overrides)], TODAY)).toBe(expected);
});
