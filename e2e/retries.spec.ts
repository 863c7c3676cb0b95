import { generateEmail } from './support/api';
import {
  dropNextResponse,
  fillField,
  getVisibleText,
  navigateTo,
  pressButton,
} from './support/device';
import { createClass, createPupil, createSchool } from './support/factories';
import { createFamily, createSharedPhoneFamily } from './support/families';
import { expect, test } from './support/fixtures';
import { LAST_WEEK, TODAY } from './support/server';
import { completeSignIn } from './support/signIn';

const NETWORK_ERROR = 'The server cannot be reached.';

for (const name of ['6e A', '6e B']) {
  test(`saving 6e A, then ${name} after a lost response, creates one class`, async ({
    server,
    openApp,
  }) => {
    const { admin } = await createSchool(server);
    const page = await openApp({ user: admin });
    await pressButton(page, 'Add your first class');
    await fillField(page, 'Name', '6e A');
    await fillField(page, 'Level', '6e');
    await dropNextResponse(page, '/classes');
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, NETWORK_ERROR)).toBeVisible();

    await fillField(page, 'Name', name);
    await pressButton(page, 'Save');

    await expect(getVisibleText(page, `${name} saved`)).toBeVisible();
    expect((await admin.get('/classes')).items).toMatchObject([{ name }]);
  });
}

for (const path of ['/auth/session', '/me']) {
  test(`a sign-in code works again after the response of ${path} is lost`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp();
    await dropNextResponse(page, path);
    await completeSignIn(page, server, generateEmail());
    await expect(getVisibleText(page, NETWORK_ERROR)).toBeVisible();

    await pressButton(page, 'Sign in');

    await expect(page.getByRole('textbox', { name: 'Invite code' })).toBeVisible();
  });
}

test('a stale pupil form keeps a colleague’s class move', async ({ server, openApp }) => {
  const { admin, school } = await createSchool(server);
  const pupil = await createPupil(admin, await createClass(admin, school));
  const otherClass = await createClass(admin, school, { name: '6e B' });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilForm', { pupilId: pupil.id });
  await fillField(page, 'First name', 'Fatoumata');
  await admin.patch(`/pupils/${pupil.id}`, { class_id: otherClass.id });

  await pressButton(page, 'Save');

  await expect
    .poll(() => admin.get(`/pupils/${pupil.id}`))
    .toMatchObject({ first_name: 'Fatoumata', class_name: '6e B' });
});

test('a form that a 401 closed reopens with its input after sign-in', async ({
  server,
  openApp,
}) => {
  const { admin } = await createSchool(server);
  const { email } = await admin.get('/me');
  const page = await openApp({ user: admin });
  await pressButton(page, 'Add your first class');
  await fillField(page, 'Name', '6e A');
  await fillField(page, 'Level', '6e');
  await admin.delete('/auth/session');
  await pressButton(page, 'Save');

  await completeSignIn(page, server, email);
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, '6e A saved')).toBeVisible();
});

test('a second tap on Accept does not accept the note that takes its position', async ({
  server,
  openApp,
}) => {
  const { admin, parent, child } = await createFamily(server, []);
  for (const date of [LAST_WEEK, TODAY]) {
    await parent.post('/excuses', { pupil_id: child.id, start_date: date, end_date: date });
  }
  const page = await openApp({ user: admin });
  await navigateTo(page, 'ExcuseReview');
  const button = page.getByRole('button', { name: 'Accept' }).first();
  await button.hover();

  // In the page, so that a slow machine cannot delay the second tap.
  await button.evaluate(async (element: HTMLElement) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    while (document.querySelectorAll('[aria-label="Accept"]').length > 1) {
      await new Promise((resolve) =>
        new MutationObserver(resolve).observe(document.body, { childList: true, subtree: true }),
      );
    }
    document
      .elementFromPoint(x + width / 2, y + height / 2)
      .dispatchEvent(new MouseEvent('click', { bubbles: true }));
  });

  await button.hover();
  expect((await admin.get('/excuses?state=pending')).items).toHaveLength(1);
});

test('dismissing the sibling question saves nothing', async ({ server, openApp }) => {
  const { admin, pupils } = await createSharedPhoneFamily(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilForm', { pupilId: pupils[0].id });
  await fillField(page, 'Parent’s phone', '77 765 43 21');
  await pressButton(page, 'Save');
  await page.getByRole('alertdialog').hover();

  await page.mouse.click(5, 5);
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Change for all' })).toBeVisible();
});
