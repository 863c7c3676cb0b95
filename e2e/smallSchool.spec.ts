/** A school with no group, register or supervisor. */

import { getVisibleText, pressButton, waitForFetches } from './support/device';
import { createClass, createPupil, createSchool, inviteMember } from './support/factories';
import { createFamily } from './support/families';
import { expect, test } from './support/fixtures';
import { LAST_WEEK, TODAY } from './support/server';

const UNUSED_FEATURE_PATTERN = /\b(?<!small )(group|register|supervis)/i;

for (const role of ['admin', 'teacher', 'official', 'parent']) {
  test(`no tab of the ${role} names an unused feature`, async ({ server, openApp }) => {
    const family = await createFamily(server, [LAST_WEEK, TODAY], { alert_absences: 2 });
    const { user: official } = await inviteMember(
      family.admin,
      family.school,
      'official',
      'Awa Sy',
    );
    const page = await openApp({ user: { ...family, official }[role] });
    const tabBar = page.getByRole('tablist').filter({ hasText: 'Settings' });
    await tabBar.waitFor();

    for (const tab of await tabBar.getByRole('tab').all()) {
      await tab.click();
      await waitForFetches(page);

      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(getVisibleText(page, UNUSED_FEATURE_PATTERN)).toBeHidden();
    }
  });
}

test('set-up opens the first class’s timetable in one tap', async ({ server, openApp }) => {
  const { admin, school } = await createSchool(server);
  await createPupil(admin, await createClass(admin, school));
  const page = await openApp({ user: admin });

  await pressButton(page, 'Add lessons one by one');

  await expect(page.getByRole('button', { name: 'Add a lesson', exact: true })).toBeVisible();
});
