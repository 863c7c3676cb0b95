import { TODAY } from './accounts';

export const FEBRUARY = {
  start_date: '2027-02-01',
  end_date: '2027-02-28',
  previous_date: '2027-01-31',
  next_date: null,
};

export function buildDashboard(overrides = {}) {
  return {
    date: TODAY,
    last_roll_date: TODAY,
    has_enrolled_pupils: true,
    attendance_rate: 93.3,
    absent_pupil_count: 2,
    taken_roll_count: 1,
    expected_roll_count: 3,
    open_alert_count: 14,
    at_risk_count: 11,
    gender_gap: -2.4,
    is_gap_flagged: false,
    pending_decisions: { roll_count: 0, excuse_count: 0, deletion_request_count: 0 },
    setup: null,
    ...overrides,
  };
}

export function buildGenderRates(overrides = {}) {
  const rates = { attendance_rate: 85, girls_rate: 80, boys_rate: 90 };
  return { ...rates, gender_gap: -10, is_flagged: true, ...overrides };
}

export function buildClassRates(name, overrides = {}) {
  const sizes = { girls_count: 12, boys_count: 9 };
  return buildGenderRates({
    class_id: name,
    class_name: name,
    class_year: 2026,
    ...sizes,
    ...overrides,
  });
}

export function buildSchoolSummary(name, overrides = {}) {
  return buildGenderRates({
    school_id: name,
    name,
    city: 'Thiès',
    start_date: '2027-01-04',
    end_date: '2027-03-27',
    pupil_count: 1080,
    girls_count: 500,
    boys_count: 580,
    at_risk_count: 11,
    high_risk_count: 0,
    taken_roll_count: 96,
    expected_roll_count: 100,
    taken_roll_rate: 96,
    ...overrides,
  });
}

export function buildSchoolReturn(name, overrides = {}) {
  const counts = { girls_count: 3, boys_count: 1 };
  return {
    school_id: name,
    name,
    emis_code: '10470021',
    enrolled: { girls_count: 1500, boys_count: 1580 },
    girls_rate: 91.5,
    boys_rate: 100,
    chronically_absent: counts,
    cases: { girls_count: null, boys_count: null },
    dropouts: counts,
    returned: counts,
    taken_roll_count: 6096,
    expected_roll_count: 6600,
    cancelled_lesson_count: 12,
    ...overrides,
  };
}

export function buildOutcomes(overrides = {}) {
  const counts = { girls_count: 3, boys_count: 1 };
  const cases = { opened: counts, followed_up: counts, returned: counts, left: counts };
  return {
    ...FEBRUARY,
    at_risk: counts,
    chronically_absent: counts,
    dropouts: counts,
    causes: [],
    cases,
    ...overrides,
  };
}
