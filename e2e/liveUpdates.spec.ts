import { setAirplaneMode } from './support/device';
import { buildRollPayload, createStaffedSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import { getAttendanceGauge, waitForOfflineData } from './support/rolls';
import { TODAY } from './support/server';

/** Opens an admin's Home after a roll with nobody absent out of 30. */
async function openDashboard(server, openApp) {
  const { admin, teacher, pupils, slot } = await createStaffedSchool(server, 30);
  await teacher.put('/rolls', buildRollPayload(slot, TODAY, pupils));
  const page = await openApp({ user: admin });
  const gauge = getAttendanceGauge(page);
  await expect(gauge).toContainText('100.0%');
  await waitForOfflineData(page);
  const submitTwoAbsences = () =>
    teacher.put('/rolls', buildRollPayload(slot, TODAY, pupils, pupils.slice(0, 2)));
  return { page, gauge, submitTwoAbsences };
}

test('a roll shows on another open device', async ({ server, openApp }) => {
  const { gauge, submitTwoAbsences } = await openDashboard(server, openApp);

  await submitTwoAbsences();

  await expect(gauge).toContainText('93.3%');
});

test('a roll missed while offline shows after reconnection', async ({ server, openApp }) => {
  const { page, gauge, submitTwoAbsences } = await openDashboard(server, openApp);
  await setAirplaneMode(page, true);
  await page
    .getByText(/^Offline/)
    .first()
    .waitFor();
  await submitTwoAbsences();

  await setAirplaneMode(page, false);

  await expect(gauge).toContainText('93.3%');
});
