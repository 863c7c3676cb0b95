/** The fake clock's initial time: a Thursday. */
export const NOW = '2027-02-25T10:04:00Z';
export const TODAY = '2027-02-25';

export function buildSchool(overrides = {}) {
  return {
    id: 'school-1',
    name: 'Collège Baobab',
    country: 'SN',
    city: 'Thiès',
    timezone: 'Africa/Dakar',
    language: 'fr',
    term_start: '2027-01-04',
    term_end: '2027-03-27',
    alert_absences: 3,
    alert_window_days: 14,
    alert_count_unit: 'lesson',
    risk_rate_pct: 85,
    gap_flag_pts: 5,
    ...overrides,
  };
}

export function buildAccount(role, school = buildSchool()) {
  const membership = {
    id: `member-${role}`,
    school_id: school.id,
    role,
    display_name: 'Mariama Ndiaye',
    phone: null,
    sms_enabled: true,
    school,
  };
  return {
    id: `user-${role}`,
    email: `${role}@example.org`,
    language: 'en',
    has_push_token: false,
    can_create_school: true,
    memberships: [membership],
  };
}

export function addMembership(account, role, school = buildSchool()) {
  const membership = { ...buildAccount(role, school).memberships[0], id: 'second-member' };
  return { ...account, memberships: [...account.memberships, membership] };
}
