import type { Page } from '@playwright/test';

import { readSignInCode } from './api';
import { fillField, openTab, pressButton } from './device';
import type { Server } from './server';

export async function completeSignIn(page: Page, server: Server, email: string) {
  await pressButton(page, 'Continue with account');
  await openTab(page, 'Email');
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Sign-in code' }).waitFor();
  await fillField(page, 'Sign-in code', await readSignInCode(server, email));
}
