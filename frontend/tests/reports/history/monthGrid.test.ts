import { buildMonthGrid } from '@/utils/domain/monthGrid';

it('pads the first row of a month that starts on a Friday', () => {
  expect(buildMonthGrid('2027-01-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
  ]);
});

it('has no empty row for a month that starts on a Sunday', () => {
  expect(buildMonthGrid('2026-11-01')[0][0]).toBe('2026-11-02');
});

it('has a last row for a month that ends on a Monday', () => {
  expect(buildMonthGrid('2026-11-01').at(-1)).toEqual(['2026-11-30', null, null, null, null, null]);
});
