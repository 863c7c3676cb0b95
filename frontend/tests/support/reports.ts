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
  return buildGenderRates({ class_id: name, class_name: name, ...sizes, ...overrides });
}

export function buildSchoolSummary(name, overrides = {}) {
  return buildGenderRates({
    school_id: name,
    name,
    city: 'Thiès',
    pupil_count: 1080,
    at_risk_count: 11,
    high_risk_count: 0,
    taken_roll_count: 96,
    expected_roll_count: 100,
    taken_roll_rate: 96,
    ...overrides,
  });
}
