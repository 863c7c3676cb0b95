export function buildClass(overrides = {}) {
  return {
    id: 'class-1',
    school_id: 'school-1',
    name: '6e A',
    level: '6e',
    year: 2026,
    archived: false,
    is_own_class: false,
    pupil_count: 1,
    at_risk_count: 0,
    supervisors: [],
    attendance_rate: null,
    ...overrides,
  };
}

export function buildPupil(overrides = {}) {
  return {
    id: 'pupil-1',
    school_id: 'school-1',
    class_id: 'class-1',
    class_name: '6e A',
    first_name: 'Fatou',
    last_name: 'Diallo',
    gender: 'F',
    birth_date: '2014-04-03',
    is_birth_date_approximate: false,
    registration_number: null,
    age: 12,
    parent_phone: null,
    attendance_rate: null,
    risk: 'none',
    enrollment_start_date: null,
    withdrawn: false,
    withdrawal_date: null,
    withdrawal_reason: null,
    ...overrides,
  };
}
