import { getVisibleText, setAirplaneMode } from './support/device';
import { buildRollPayload, createStaffedSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import {
  countSavedStatuses,
  submitTwoAbsencesInFourTaps,
  waitForOfflineData,
} from './support/rolls';
import { TODAY } from './support/server';

test('an offline roll keeps the absence that an admin entered meanwhile', async ({
  server,
  openApp,
}) => {
  const { admin, teacher, slot, pupils } = await createStaffedSchool(server, 12);
  const page = await openApp({ user: teacher });
  await waitForOfflineData(page);
  await setAirplaneMode(page, true);
  await submitTwoAbsencesInFourTaps(page);
  const otherPupil = pupils.find(({ first_name }) => !['Fatou', 'Khady'].includes(first_name));
  await admin.put('/rolls', buildRollPayload(slot, TODAY, pupils, [otherPupil]));

  await setAirplaneMode(page, false);

  await expect.poll(() => countSavedStatuses(admin, slot)).toEqual({ absent: 3, present: 9 });
});

test('a revoked teacher is told of her unsent roll', async ({ server, openApp }) => {
  const { admin, teacher, teacherMember } = await createStaffedSchool(server, 12);
  const page = await openApp({ user: teacher });
  await waitForOfflineData(page);
  await setAirplaneMode(page, true);
  await submitTwoAbsencesInFourTaps(page);
  await admin.patch(`/members/${teacherMember.id}`, { active: false });

  await setAirplaneMode(page, false);

  await expect(getVisibleText(page, 'One roll was not sent.')).toBeVisible();
});
