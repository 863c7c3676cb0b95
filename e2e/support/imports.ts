import type { Page } from '@playwright/test';

import { pressButton } from './device';

export async function pickCsvFile(page: Page, buttonName: string, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'liste-6eA.csv', mimeType: 'text/csv', buffer });
}
