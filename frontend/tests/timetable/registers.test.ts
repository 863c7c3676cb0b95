import { act, renderHook } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';

import { useRegisterWording } from '@/hooks/timetable/registers/useRegisterWording';
import { i18n } from '@/i18n';
import { useSessionStore } from '@/stores/sessionStore';
import { findLatestLessonDate } from '@/utils/domain/lessons';
import { getRecordUnit } from '@/utils/domain/rollModes';
import { buildTeacherHome } from '@/utils/domain/teacherHome';

import { buildAccount, buildSchool, TODAY } from '../support/accounts';
import { buildSlot, TERMS } from '../support/timetable';

function buildPeriod(roll_mode, start_date, end_date) {
  return { roll_mode, start_date, end_date };
}

afterEach(() => i18n.setDefaultNamespace('translation'));

it.each([
  ['lesson', []],
  ['daily', [buildPeriod('lesson', null, '2027-01-03'), buildPeriod('daily', '2027-01-04', null)]],
  ['mixed', [buildPeriod('lesson', null, '2027-01-31'), buildPeriod('daily', '2027-02-01', null)]],
  ['lesson', [buildPeriod('lesson', null, TODAY), buildPeriod('daily', '2027-02-26', null)]],
])('gives the record unit %s to a term', (expectedUnit, roll_mode_periods) => {
  expect(getRecordUnit([buildSchool({ roll_mode_periods })], TODAY)).toBe(expectedUnit);
});

it('switches a mounted screen’s unit to days once the school marks a daily register', async () => {
  const { result } = renderHook(() => {
    useRegisterWording();
    return useTranslation().t('history.missedLessons', { count: 2, total: 30 });
  });
  const school = buildSchool({ roll_mode_periods: [buildPeriod('daily', null, null)] });

  await act(async () => useSessionStore.setState({ account: buildAccount('parent', school) }));

  expect(result.current).toBe('2 days missed out of 30.');
});

it.each([
  ['2027-02-15', '2027-02-11'],
  [null, undefined],
])('finds the last lesson before registers that start on %s', (start_date, expectedDate) => {
  const slot = buildSlot({ suspensions: [{ start_date, end_date: null }] });

  expect(findLatestLessonDate(slot, TODAY, [])).toBe(expectedDate);
});

it('features the overdue morning register before the afternoon’s', () => {
  const slots = [
    buildSlot({ id: 'morning', register_kind: 'morning', start: '08:00', end: '09:00' }),
    buildSlot({ id: 'afternoon', register_kind: 'afternoon', start: '14:00', end: '15:00' }),
  ];
  const schedule = { slots, substitutions: [], replacements: [], terms: TERMS, closures: [] };
  const now = { date: TODAY, time: '10:04' };
  const sources = {
    schedule,
    now,
    submissions: [],
    savedRolls: [],
    cancellations: [],
    rosters: [],
  };

  expect(buildTeacherHome(sources, TODAY).featuredLesson.slot.id).toBe('morning');
});
