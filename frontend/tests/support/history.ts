import { TODAY } from './accounts';
import { buildPupil } from './classes';
import { buildPage, mockApi } from './mockApi';

const PUPIL = buildPupil();

export function buildAbsence(overrides = {}) {
  return {
    date: TODAY,
    slot_id: 'slot-1',
    subject: 'Mathematics',
    start: '08:00',
    end: '09:00',
    status: 'absent',
    excused: false,
    excuse_note: null,
    excuses: [],
    day_record_count: 6,
    ...overrides,
  };
}

export function buildExcuse(overrides = {}) {
  return {
    id: 'excuse-1',
    school_id: PUPIL.school_id,
    pupil_id: PUPIL.id,
    pupil_first_name: PUPIL.first_name,
    pupil_last_name: PUPIL.last_name,
    class_name: PUPIL.class_name,
    start_date: TODAY,
    end_date: TODAY,
    slot_id: null,
    slot_subject: null,
    slot_start: null,
    note: 'She has a fever.',
    state: 'pending',
    author_name: 'Khady Sow',
    author_role: 'parent',
    created_at: '2027-02-25T07:30:00Z',
    ...overrides,
  };
}

export function buildChild(overrides = {}) {
  return {
    ...PUPIL,
    week_start_date: '2027-02-22',
    week_days: [{ date: TODAY, status: 'present', absent_count: 0 }],
    week_absent_count: 0,
    open_alert_kinds: [],
    pending_excuse_count: 0,
    declined_excuses: [],
    ...overrides,
  };
}

/** Answers the requests for pupil-1 and her history. */
export function mockPupilHistory({
  pupil = {},
  summary = {},
  days = [],
  calendar = {},
  absences = [],
} = {}) {
  mockApi.onGet(/^\/pupils\/pupil-1\/summary/).reply(200, {
    term_record_count: 100,
    term_absent_count: 4,
    consecutive_absent_day_count: 0,
    open_alert_kinds: [],
    high_risk_rate_pct: 75,
    can_create_excuse: true,
    ...summary,
  });
  mockApi
    .onGet(/^\/pupils\/pupil-1\/calendar/)
    .reply(200, { days, first_record_date: '2027-01-04', excused_dates: [], ...calendar });
  mockApi.onGet(/^\/pupils\/pupil-1\/absences/).reply(200, buildPage(absences));
  mockApi
    .onGet('/pupils/pupil-1')
    .reply(200, { ...PUPIL, age: 12, attendance_rate: 96, risk: 'none', ...pupil });
}

export function listWriteRequests() {
  return [...mockApi.history.post, ...mockApi.history.patch].map(({ url, data }) => ({
    url,
    body: JSON.parse(data),
  }));
}
