import type { Page } from '@playwright/test';

import type { ApiUser } from './api';
import { pressButton, waitForFetches } from './device';
import { TODAY } from './server';

/** name is as the roll lists it: "DIALLO Fatou". */
export function getPupilRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export async function submitTwoAbsencesInFourTaps(page: Page) {
  await pressButton(page, 'Take roll');
  await getPupilRow(page, 'BA Fatou').click();
  await getPupilRow(page, 'BA Khady').click();
  await pressButton(page, 'Submit roll');
}

export function getAttendanceGauge(page: Page) {
  return page.getByRole('button', { name: /^Attendance today/ });
}

/** The number of saved records of each status. */
export async function countSavedStatuses(user: ApiUser, slot, date = TODAY) {
  const { items } = await user.get(`/rolls?slot_id=${slot.id}&date=${date}`);
  const counts = {};
  for (const { status } of items.flatMap(({ records }) => records)) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** Waits until the app has stored the rosters of classCount classes. */
export async function waitForOfflineData(page: Page, classCount = 1) {
  await page.waitForFunction(
    (count) =>
      Object.keys(localStorage).filter((key) => key.includes('/rosters/')).length === count,
    classCount,
  );
  await waitForFetches(page);
}
