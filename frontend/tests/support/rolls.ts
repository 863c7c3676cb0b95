import { createHash } from 'node:crypto';

import { NOW, TODAY } from './accounts';
import { buildPage, listRequestBodies, mockApi } from './mockApi';
import { buildSlot, mockCalendar, TERMS } from './timetable';

export const LAST_WEEK = '2027-02-18';

/** The pupil's id is firstName. */
export function buildEnrollment(firstName, overrides = {}) {
  return {
    pupil_id: firstName,
    first_name: firstName,
    last_name: 'Ba',
    gender: 'F',
    start_date: null,
    end_date: null,
    ...overrides,
  };
}

/** The group's id is name. */
export function buildRosterGroup(name, pupilIds, overrides = {}) {
  const members = pupilIds.map((pupil_id) => ({ pupil_id, start_date: null, end_date: null }));
  return { id: name, name, members, overlapping_group_ids: [], ...overrides };
}

export function buildRollSummary(overrides = {}) {
  return {
    slot_id: 'slot-1',
    class_id: 'class-1',
    date: TODAY,
    start: '10:00',
    revision: 1,
    absent_pupil_ids: [],
    late_pupil_ids: [],
    ...overrides,
  };
}

function buildSavedRoll({ slot_id, date, base_revision, records }) {
  const listIds = (status) =>
    records.filter((record) => record.status === status).map(({ pupil_id }) => pupil_id);
  return buildRollSummary({
    slot_id,
    date,
    revision: base_revision + 1,
    absent_pupil_ids: listIds('absent'),
    late_pupil_ids: listIds('late'),
  });
}

/** Returns a PUT /rolls handler that echoes the client id and saves the roll as sent. */
export function createUploadHandler(overrides = {}) {
  return ({ data }) => {
    const upload = JSON.parse(data);
    const roll = buildSavedRoll(upload);
    const result = {
      client_id: upload.client_id,
      outcome: 'applied',
      submission_outcome: 'applied',
      approval_reason: null,
      revision: roll.revision,
      skipped_pupil_ids: [],
      roll,
    };
    return [200, { ...result, ...overrides }];
  };
}

export function listUploads() {
  return listRequestBodies('put');
}

export function calculateDigest(content) {
  return createHash('sha256').update(content).digest('hex').slice(0, 32);
}

export function mockRollData({
  slots = [buildSlot()],
  substitutions = [],
  closures = [],
  enrollments = ['Awa', 'Binta', 'Coumba'].map((name) => buildEnrollment(name)),
  excuses = [],
  rolls = [],
  awayPupils = [],
  groups = [],
  cancellations = [],
  pendingSlotIds = [],
} = {}) {
  const rosterVersion = {
    class_id: 'class-1',
    version: calculateDigest(JSON.stringify([enrollments, excuses])),
  };
  const roster = { ...rosterVersion, enrollments, excuses, groups, away_pupils: awayPupils };
  const ownSlots = slots.filter((slot) => slot.teacher_member_id === 'member-teacher');
  const schedule = { terms: TERMS, closures, slots: ownSlots, substitutions };
  const version = calculateDigest(JSON.stringify(schedule));
  mockApi
    .onGet(/^\/me\/schedule/)
    .reply(({ url }) => [200, { version, schedule: url.includes(version) ? null : schedule }]);
  for (const slot of slots) mockApi.onGet(`/slots/${slot.id}`).reply(200, slot);
  mockApi.onGet(/^\/slots\?/).reply(200, buildPage(ownSlots));
  mockApi.onGet(/^\/substitutions/).reply(200, buildPage(substitutions));
  mockCalendar({ closures });
  mockApi.onGet(/^\/classes\?/).reply(200, buildPage([{ id: 'class-1', archived: false }]));
  mockApi.onGet(/^\/roster-versions/).reply(200, buildPage([rosterVersion]));
  mockApi.onGet('/classes/class-1/roster').reply(200, roster);
  mockApi.onGet(/^\/classes\/class-1\/rolls/).reply(({ url }) => [
    200,
    {
      ...buildPage(rolls),
      cancellations,
      pending_slot_ids: pendingSlotIds,
      roster: url.includes(roster.version) ? null : roster,
    },
  ]);
  mockApi.onGet(/^\/rolls\/recent/).reply(({ url }) => [
    200,
    {
      ...buildPage(rolls),
      cancellations,
      synced_at: NOW,
      is_incremental: url.includes('synced_at'),
    },
  ]);
}
