export function buildMember(overrides = {}) {
  return {
    id: 'member-1',
    school_id: 'school-1',
    role: 'teacher',
    display_name: 'Paul Mendy',
    active: true,
    user_id: 'user-1',
    phone: null,
    sms_enabled: true,
    notification_channel: null,
    has_deletion_request: false,
    class_count: 0,
    pupils: [],
    ...overrides,
  };
}

export function buildLinkedPupil(overrides = {}) {
  return {
    id: 'pupil-1',
    first_name: 'Fatou',
    last_name: 'Diallo',
    class_name: '6e A',
    parent_phone: '+221771234567',
    ...overrides,
  };
}

export function buildDeletionRequest(overrides = {}) {
  return {
    id: 'request-1',
    member_id: 'member-1',
    display_name: 'Paul Mendy',
    role: 'parent',
    pupils: [],
    created_at: '2027-01-25T09:00:00Z',
    due_date: '2027-02-25',
    ...overrides,
  };
}
