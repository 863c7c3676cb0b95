import { usePreferencesStore } from '@/stores/preferencesStore';
import { formatDate, formatDateRange } from '@/utils/formatting/dates';
import { formatGap, formatNumber, formatRate } from '@/utils/formatting/numbers';

it.each([
  ['en', '20.0%'],
  ['fr', '20,0\u00a0%'],
])('formats a rate in %s as %s', (language, expected) => {
  usePreferencesStore.setState({ language });

  expect(formatRate(20)).toBe(expected);
});

it('formats a missing rate as a dash', () => {
  expect(formatRate(null)).toBe('—');
});

it.each([
  [-10, '−10'],
  [1.2, '+1.2'],
  [0, '0'],
])('formats a gap of %d as %s', (gap, expected) => {
  expect(formatGap(gap)).toBe(expected);
});

it('groups French digits with a space that Poppins has', () => {
  usePreferencesStore.setState({ language: 'fr' });

  expect(formatNumber(1420)).toBe('1\u00a0420');
});

it.each([
  ['2027-02-01', '1er\u00a0février 2027'],
  ['2027-02-21', '21\u00a0février 2027'],
])('formats %s in French as %s', (date, expected) => {
  usePreferencesStore.setState({ language: 'fr' });

  expect(formatDate(date, 'full')).toBe(expected);
});

it.each([
  ['2027-02-23', 'Tue 23 Feb'],
  ['2027-02-24', '23–24 Feb'],
  ['2027-03-02', '23 Feb – 2 Mar'],
])('formats the range from 23 February to %s as %s', (endDate, expected) => {
  expect(formatDateRange('2027-02-23', endDate)).toBe(expected);
});
