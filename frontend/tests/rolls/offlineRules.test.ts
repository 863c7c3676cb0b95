/** The server's tests run the same cases. */

import { i18n } from '@/i18n';
import { sendRoll } from '@/services/offline/sendRoll';
import { listEnrollmentsOn } from '@/utils/domain/groups';
import { getDateRefusalMessage } from '@/utils/domain/rollAccess';
import { getEarliestTeacherRollDate } from '@/utils/domain/rolls';

import cases from '../../../backend/tests/contract/offline_rules.json';
import { mockApi } from '../support/mockApi';
import { buildEnrollment, createUploadHandler, listUploads } from '../support/rolls';
import { openStoredSession } from '../support/session';
import { buildSlot } from '../support/timetable';

it.each(cases.roll_dates)(
  'validates a roll date: $name',
  ({ date, today, closure, expected_code, ...slotDates }) => {
    const closures = closure ? [{ ...closure, name: 'Strike' }] : [];

    const message = getDateRefusalMessage({ slot: buildSlot(slotDates), date }, today, closures);

    expect(message ?? null).toBe(
      expected_code && i18n.t(`errors.${expected_code}`, { closure_name: 'Strike' }),
    );
  },
);

it.each(cases.enrollments)(
  'lists an enrollment by date: $name',
  ({ date, expected_enrolled, ...dates }) => {
    const roster = { enrollments: [buildEnrollment('Awa', dates)] };

    expect(listEnrollmentsOn(roster, date).length > 0).toBe(expected_enrolled);
  },
);

it.each(cases.roll_ages)(
  'limits the age of a teacher’s roll: $name',
  ({ date, today, expected_late }) => {
    expect(date < getEarliestTeacherRollDate(today)).toBe(expected_late);
  },
);

it.each(cases.pupil_digests)(
  'calculates the pupil digest: $name',
  async ({ pupil_ids, expected_digest }) => {
    mockApi.onPut('/rolls').reply(createUploadHandler());
    const statuses = Object.fromEntries(pupil_ids.map((id) => [id, 'present']));

    await sendRoll(await openStoredSession(), { slot: buildSlot(), statuses });

    expect(listUploads()).toMatchObject([{ pupil_digest: expected_digest }]);
  },
);
