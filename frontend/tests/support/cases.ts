import { buildAccount } from './accounts';
import { buildAlertPupil } from './alerts';

export function buildSupervisorAccount() {
  const account = buildAccount('teacher');
  const membership = { ...account.memberships[0], supervised_class_ids: ['class-1'] };
  return { ...account, memberships: [membership] };
}

export function buildCase(overrides = {}) {
  return {
    id: 'case-1',
    state: 'open',
    trigger: 'absence',
    assignee_member_id: null,
    assignee_name: null,
    opened_date: '2027-02-04',
    closed_date: null,
    ...overrides,
  };
}

export function buildPriorityItem(overrides = {}) {
  return {
    pupil_id: 'pupil-1',
    pupil: buildAlertPupil(),
    missed_day_count: 4,
    last_attended_date: null,
    recent_days: [],
    reasons: [{ code: 'consecutive_absence', day_count: 4 }],
    can_work_on_case: true,
    follow_up: { alert_id: null, last_note_at: null, next_follow_up: null },
    case: buildCase(),
    next_step: null,
    parent_contacts: [{ name: 'Khady Sow', phone: '+221771234567' }],
    ...overrides,
  };
}

export function buildNote(overrides = {}) {
  return {
    id: 'note-1',
    created_at: '2027-02-12T15:00:00Z',
    author_name: 'Paul Mendy',
    text: 'Her family plans a marriage',
    action: 'home_visit',
    cause: 'pregnancy_or_marriage',
    next_follow_up_date: null,
    next_action: null,
    is_confidential: true,
    is_concern: false,
    can_delete: true,
    ...overrides,
  };
}

export function buildTimeline(overrides = {}) {
  const note = buildNote();
  return {
    pupil: {
      ...buildAlertPupil(),
      school_id: 'school-1',
      missed_day_count: 5,
      consecutive_absent_day_count: 0,
      consecutive_attended_day_count: 4,
    },
    case: buildCase(),
    next_step: null,
    withdrawal: null,
    days: [{ date: '2027-02-24', lesson_count: 4, absent_count: 0, unexcused_count: 0 }],
    last_action: { date: '2027-02-12', action: 'home_visit', rate_before: 30, rate_since: 83.3 },
    events: [{ kind: 'note', occurred_at: note.created_at, note }],
    parent_contacts: [],
    assignees: [{ id: 'member-2', display_name: 'Abdou Sarr', role: 'admin' }],
    ...overrides,
  };
}
