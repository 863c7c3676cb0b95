import {
  fillField,
  getVisibleText,
  navigateTo,
  pressButton,
  pressDialogButton,
  pressSheetButton,
} from './support/device';
import { createSharedPhoneFamily } from './support/families';
import { expect, test } from './support/fixtures';

test('revoking a parent also revokes the record with the same number', async ({
  server,
  openApp,
}) => {
  const { admin, parents } = await createSharedPhoneFamily(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'MemberDetail', { memberId: parents[0].id });

  await pressButton(page, 'More actions');
  await pressButton(page, 'Revoke access');
  await pressSheetButton(page, 'Revoke access?', 'Revoke access');

  await expect(getVisibleText(page, 'Restore access')).toBeVisible();
  expect(await admin.get(`/members/${parents[1].id}`)).toMatchObject({ active: false });
});

test('a corrected parent phone also applies to a sibling', async ({ server, openApp }) => {
  const { admin, pupils } = await createSharedPhoneFamily(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilForm', { pupilId: pupils[0].id });

  await fillField(page, 'Parent’s phone', '77 765 43 21');
  await pressButton(page, 'Save');
  await pressDialogButton(page, 'Change for all');

  await expect
    .poll(() => admin.get(`/pupils/${pupils[1].id}`))
    .toMatchObject({ parent_phone: '+221777654321' });
});
