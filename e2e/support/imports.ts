import { expect, type Page } from '@playwright/test';

import { getVisibleText, pressButton } from './device';

const NEXT_STEP_LABEL = /^(Continue|Review the \w+)$/;
const SUBMIT_LABEL = /^(Import|Save) [\d,]+ \w+$/;

export async function pickCsvFile(page: Page, buttonName: string, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'liste-2027.csv', mimeType: 'text/csv', buffer });
}

/** On an import's first screen, picks the file, accepts each step as proposed and saves. */
async function importFile(page: Page, title: string, lines: string[]) {
  const getButton = (name: RegExp) => page.getByRole('button', { name });
  await page.getByRole('heading', { name: title }).waitFor();
  await pickCsvFile(page, 'Choose a file', lines);
  await getButton(NEXT_STEP_LABEL).or(getButton(SUBMIT_LABEL)).waitFor();
  while (await getButton(NEXT_STEP_LABEL).isVisible()) await pressButton(page, NEXT_STEP_LABEL);
  await pressButton(page, SUBMIT_LABEL);
  await getVisibleText(page, /\d \w+ (imported|saved)/).waitFor();
  await expect(getButton(SUBMIT_LABEL)).toBeHidden();
}

export function importPupils(page: Page, lines: string[]) {
  return importFile(page, 'Import pupils', lines);
}

export function importStaff(page: Page, lines: string[]) {
  return importFile(page, 'Import teachers', lines);
}

/** The file's hours must be times, such as `08:00-09:00`. */
export function importTimetable(page: Page, lines: string[]) {
  return importFile(page, 'Import a timetable', lines);
}
