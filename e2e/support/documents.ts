/** The largest data that each printed document must lay out. */

import { buildSchool, NOW } from '../../frontend/tests/support/accounts';
import { buildPriorityItem } from '../../frontend/tests/support/cases';
import {
  buildClassRates,
  buildDashboard,
  buildGenderRates,
  buildOutcomes,
  buildSchoolReturn,
  buildSchoolSummary,
  FEBRUARY,
} from '../../frontend/tests/support/reports';
import { buildBlankRegisterDocument } from '../../frontend/utils/documents/blankRegisterDocument';
import { buildCallListDocument } from '../../frontend/utils/documents/callListDocument';
import { buildComparisonDocument } from '../../frontend/utils/documents/comparisonDocument';
import { buildDashboardDocument } from '../../frontend/utils/documents/dashboardDocument';
import { buildGenderDocument } from '../../frontend/utils/documents/genderDocument';
import { buildInviteSlipsDocument } from '../../frontend/utils/documents/inviteSlipsDocument';
import { buildMonthlyRegisterDocument } from '../../frontend/utils/documents/monthlyRegisterDocument';
import { buildMonthlyReturnDocument } from '../../frontend/utils/documents/monthlyReturnDocument';
import { buildTimetableDocument } from '../../frontend/utils/documents/timetableDocument';
import { addDays, getWeekday, SCHOOL_WEEKDAYS } from '../../frontend/utils/domain/dates';

// It has 27 school days, the most that a month can have.
const MARCH = { start_date: '2027-03-01', end_date: '2027-03-31' };
const STATUSES = ['absent', 'late', 'partly_absent', 'excused'];
const LESSON_TIMES = [
  ['08:00', '09:00'],
  ['09:00', '10:00'],
  ['10:15', '11:15'],
  ['11:15', '12:15'],
  ['15:00', '17:00'],
];
const REASONS = [
  { code: 'missed_days', day_count: 7.3 },
  { code: 'low_window_rate', rate: 37.8, window_days: 14 },
  { code: 'rate_drop', points: 48 },
  { code: 'partial_days', day_count: 3 },
  { code: 'over_age', year_count: 2 },
];

function buildList(length: number, buildItem: (index: number) => unknown) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

function buildRates(index: number) {
  const gap = Math.min(0, index * 1.5 - 12.5);
  const boysRate = 100 - (index % 9) * 1.3;
  return {
    girls_rate: boysRate + gap,
    boys_rate: boysRate,
    gender_gap: gap,
    is_flagged: gap <= -5,
  };
}

/** Uses name for the school, and for one row in nameInterval. */
export function buildLargeDocuments(name: string, nameInterval: number) {
  const selectName = (index: number, defaultName: string) =>
    index % nameInterval === 0 ? name : defaultName;
  const shared = {
    school: buildSchool({ name }),
    className: '6e A',
    period: 'month',
    updatedAt: Date.parse(NOW),
  };
  const report = { ...FEBRUARY, overall_rates: buildGenderRates(), at_risk_count: 1214 };
  const dashboard = buildDashboard();
  const classes = buildList(50, (index) =>
    buildClassRates(selectName(index, `6e ${index}`), {
      ...buildRates(index),
      absent_pupil_count: index,
    }),
  );
  const schools = buildList(40, (index) =>
    buildSchoolSummary(selectName(index, `Collège des Dunes ${index}`), buildRates(index)),
  );
  const rollDates = buildList(25, (index) => addDays(MARCH.start_date, index)).filter(
    (date) => getWeekday(date) <= 5,
  );
  const pupils = buildList(120, (index) => ({
    first_name: 'Aïssatou',
    last_name: selectName(index, 'Diallo'),
    gender: index % 2 ? 'M' : 'F',
    day_statuses: rollDates.map(
      (_, dateIndex) => STATUSES[(index * 7 + dateIndex * 11) % 53] ?? 'present',
    ),
    partly_excused_dates: index % 5 ? [] : [rollDates[3]],
    exit_date: index % 10 ? null : '2027-03-26',
    has_left_school: index % 20 === 0,
    absent_count: index,
    excused_count: index % 7,
    late_count: index % 3,
    attendance_rate: 100 - index / 2,
  }));
  const slots = SCHOOL_WEEKDAYS.flatMap((weekday) => {
    const times = weekday % 2 ? [['08:00', '10:00'], ...LESSON_TIMES.slice(2, 4)] : LESSON_TIMES;
    return times.map(([start, end]) => ({ weekday, start, end }));
  }).map((slot, index) => ({
    ...slot,
    class_name: '6e A',
    subject: selectName(index, 'Mathématiques'),
    teacher_name: selectName(index + 1, 'Mariama Ndiaye'),
    room: '12',
  }));

  return {
    dashboard: buildDashboardDocument({
      ...shared,
      dashboard,
      tables: { classDays: { items: classes }, outcomes: buildOutcomes() },
    }),
    gender: buildGenderDocument({ ...shared, analysis: { ...report, classes } }),
    genderOneClass: buildGenderDocument({
      ...shared,
      analysis: { ...report, classes: classes.slice(1, 2) },
    }),
    comparison: buildComparisonDocument({
      ...shared,
      period: 'term',
      order: 'gap',
      comparison: { ...report, items: schools },
    }),
    monthlyReturn: buildMonthlyReturnDocument(
      { ...FEBRUARY, items: schools.map((school) => buildSchoolReturn(school.name)) },
      shared.updatedAt,
    ),
    classTimetable: buildTimetableDocument({ ...shared, slots, owner: 'class' }),
    teacherTimetable: buildTimetableDocument({ ...shared, slots, owner: 'teacher' }),
    monthlyRegister: buildMonthlyRegisterDocument({
      ...shared,
      register: { ...MARCH, attendance_rate: 92.7, roll_dates: rollDates, pupils },
    }),
    blankRegister: buildBlankRegisterDocument({ ...shared, pupils }),
    callList: buildCallListDocument({
      ...shared,
      today: MARCH.start_date,
      items: pupils.map((pupil, index) =>
        buildPriorityItem({
          pupil: { ...pupil, class_name: shared.className },
          reasons: REASONS.slice(0, 1 + (index % REASONS.length)),
          parent_contacts: [{ name: selectName(index + 1, 'Khady Sow'), phone: '+221771234567' }],
        }),
      ),
    }),
    inviteSlips: buildInviteSlipsDocument({
      ...shared,
      serverUrl: 'https://nipo.example.org',
      invites: pupils.slice(0, 25).map((pupil) => ({
        code: 'K7M4XR',
        expires_at: NOW,
        pupils: [{ ...pupil, class_name: shared.className }],
      })),
    }),
  };
}
