import { expect, type Page, test } from '@playwright/test';

import { buildLargeDocuments } from './support/documents';
import { i18n } from '../frontend/i18n';

const LONG_NAME = 'Lycée d’enseignement technique Cheikh Ahmadou Bamba de Thiès';
const LAYOUT_CASES = [
  { title: 'some long names in French', language: 'fr', name: LONG_NAME, nameInterval: 17 },
  { title: 'only long names in English', language: 'en', name: LONG_NAME, nameInterval: 1 },
  {
    title: 'names without spaces',
    language: 'fr',
    name: 'ANDRIAMAMONJY'.repeat(4),
    nameInterval: 1,
  },
];

function listOverflowingElements(page: Page) {
  return page
    .locator('.page, .metric, th, td')
    .evaluateAll((elements) =>
      elements
        .filter((element) =>
          element.matches('.page')
            ? element.clientHeight > parseFloat(getComputedStyle(element).minHeight) + 1
            : element.scrollWidth > element.clientWidth + 1,
        )
        .map((element) => `${element.className}: ${element.textContent.trim().slice(0, 30)}`),
    );
}

async function countPdfPages(page: Page, path: string) {
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

for (const { title, language, name, nameInterval } of LAYOUT_CASES) {
  test(`each page of each document fits one sheet of A4, with ${title}`, async ({
    page,
  }, testInfo) => {
    await i18n.changeLanguage(language);

    for (const [kind, { html }] of Object.entries(buildLargeDocuments(name, nameInterval))) {
      await page.setContent(html);
      const sheetCount = await countPdfPages(page, testInfo.outputPath(`${kind}.pdf`));

      expect.soft(await page.locator('.page:has(thead, .slip)').count(), kind).toBe(sheetCount);
      expect.soft(await listOverflowingElements(page), kind).toEqual([]);
    }
  });
}

test('a name with markup prints as text in each document', async ({ page }) => {
  const name = '</title><img src="x">&amp;';

  for (const { html } of Object.values(buildLargeDocuments(name, 1))) {
    await page.setContent(html);

    await expect(page.locator('img')).toHaveCount(0);
    await expect(page.locator('body')).toContainText(name);
  }
});
