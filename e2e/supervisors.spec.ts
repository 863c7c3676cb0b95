import { getVisibleText, pressButton, setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import { getPupilRow, waitForOfflineData } from './support/rolls';
import { TODAY } from './support/server';
import { createSupervisedClass } from './support/supervisors';

test('a supervisor takes a colleague’s missing roll offline', async ({ server, openApp }) => {
  const { admin, supervisor } = await createSupervisedClass(server);
  const page = await openApp({ user: supervisor });
  await expect(getVisibleText(page, '1 missing')).toBeVisible();
  await waitForOfflineData(page);
  await setAirplaneMode(page, true);

  await pressButton(page, /^6e A/);
  await pressButton(page, /History/);
  await getPupilRow(page, 'BA Aïssatou').click();
  await pressButton(page, /^Submit/);
  await setAirplaneMode(page, false);

  await expect.poll(async () => (await admin.get('/analysis/missing-rolls')).items).toEqual([]);
});

test('a supervisor accepts a parent’s note from Home', async ({ server, openApp }) => {
  const { supervisor, parent, child } = await createSupervisedClass(server);
  await parent.post('/excuses', {
    pupil_id: child.id,
    start_date: TODAY,
    end_date: TODAY,
    note: 'Illness',
  });
  const page = await openApp({ user: supervisor });

  await pressButton(page, /^Excuse notes/);
  await pressButton(page, 'Accept');

  await expect(getVisibleText(page, 'No notes to review')).toBeVisible();
});
