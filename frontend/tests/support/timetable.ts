import { buildPage, mockApi } from './mockApi';

/** By default, the lesson that the teacher account is giving at NOW. */
export function buildSlot(overrides = {}) {
  return {
    id: 'slot-1',
    school_id: 'school-1',
    class_id: 'class-1',
    class_name: '6e A',
    teacher_member_id: 'member-teacher',
    teacher_name: 'Mariama Ndiaye',
    subject: 'Mathematics',
    weekday: 4,
    start: '10:00',
    end: '11:00',
    room: null,
    created_date: '2027-01-04',
    valid_from: null,
    valid_until: null,
    cancelled_date: null,
    successor_id: null,
    ...overrides,
  };
}

export function buildCalendarPeriod(name, start_date, end_date) {
  return { id: name, school_id: 'school-1', name, start_date, end_date };
}

export const TERMS = [buildCalendarPeriod('Term 2', '2027-01-04', '2027-03-27')];

export function mockCalendar({ terms = TERMS, closures = [] } = {}) {
  mockApi.onGet(/^\/terms/).reply(200, buildPage(terms));
  mockApi.onGet(/^\/closures/).reply(200, buildPage(closures));
}

/** The slot's id, subject and group id are groupName. */
export function buildGroupSlot(groupName, overrides = {}) {
  return buildSlot({
    id: groupName,
    subject: groupName,
    group_id: groupName,
    group_name: groupName,
    ...overrides,
  });
}
