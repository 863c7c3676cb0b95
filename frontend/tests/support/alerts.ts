export function buildAlertPupil(overrides = {}) {
  return {
    id: 'pupil-1',
    first_name: 'Fatou',
    last_name: 'Diallo',
    gender: 'F',
    class_id: 'class-1',
    class_name: '6e A',
    risk: 'watch',
    ...overrides,
  };
}

export function buildCurrentAttendance(overrides = {}) {
  return {
    count_unit: 'lesson',
    window_days: 14,
    unexcused_count: 40,
    unexcused_lesson_count: 40,
    excused_lesson_count: 0,
    term_rate: 71.2,
    ...overrides,
  };
}

/** An open alert as an admin receives it, with the fields of its detail. */
export function buildAlert(overrides = {}) {
  return {
    id: 'alert-1',
    school_id: 'school-1',
    pupil_id: 'pupil-1',
    pupil: buildAlertPupil(),
    kind: 'repeated_absence',
    state: 'open',
    created_at: '2027-02-22T10:06:00Z',
    opened_date: '2027-02-22',
    absence_count: 3,
    count_unit: 'lesson',
    window_days: 14,
    attendance_rate: 82.4,
    current_attendance: buildCurrentAttendance(),
    acknowledged_at: null,
    resolved_at: null,
    resolved_by: null,
    resolution_reason: null,
    notes: [],
    next_follow_up: null,
    pupil_age: 13,
    term_rate: 71.2,
    window_absent_count: 20,
    consecutive_absent_day_count: 4,
    resolved_by_name: null,
    deliveries: [],
    parent_contacts: [{ name: 'Khady Sow', phone: '+221771234567' }],
    ...overrides,
  };
}
