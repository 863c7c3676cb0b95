import { generateEmail } from '../support/api';
import { fillField, getVisibleText, pressButton } from '../support/device';
import { captureScreen, test } from '../support/screenshots';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'sign-in');

  await pressButton(page, 'Continue with account');
  await fillField(page, 'Email address', generateEmail());
  await captureScreen(page, 'sign-in-email');

  await pressButton(page, 'Send code');
  await getVisibleText(page, 'Check your email').waitFor();
  await captureScreen(page, 'sign-in-code');
  await fillField(page, 'Sign-in code', '123');
  await pressButton(page, 'Sign in');
  await getVisibleText(page, 'Enter the 6 digits.').waitFor();
  await captureScreen(page, 'sign-in-code.invalid');
});
