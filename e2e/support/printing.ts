import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton } from './device';

export async function downloadFile(page: Page, actionName: RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, actionName),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** Returns a page that shows the printed document. */
export async function printDocument(page: Page) {
  const content = await downloadFile(page, /^Print\s*On A4/);
  const documentPage = await page.context().newPage();
  await documentPage.setContent(content);
  return documentPage;
}
