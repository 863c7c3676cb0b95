import { expect, type Page } from '@playwright/test';

import { getVisibleText, navigateTo, openTab, pressButton } from '../support/device';
import {
  buildRollPayload,
  createClass,
  createPupils,
  createSchool,
  createSlot,
  createStaffedSchool,
  inviteMember,
} from '../support/factories';
import { captureLoadStates, captureScreen, test } from '../support/screenshots';
import { TODAY } from '../support/server';

const LONG_NAME = 'Lycée d’enseignement technique Cheikh Ahmadou Bamba de Thiès';
const MAX_BLANK_CANVAS_BYTE_COUNT = 600;

function scrollToText(page: Page, text: string | RegExp) {
  return getVisibleText(page, text).evaluate((element) => element.scrollIntoView());
}

/** Skia paints after layout, and a blank canvas already counts as a stable screenshot. */
async function captureChartScreen(page: Page, name: string) {
  const canvas = page.locator('canvas:visible').first();
  await expect
    .poll(async () => (await canvas.screenshot()).length)
    .toBeGreaterThan(MAX_BLANK_CANVAS_BYTE_COUNT);
  await captureScreen(page, name);
}

test('admin home', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.admin });
  await captureScreen(page, 'admin-home');
  await scrollToText(page, 'Waiting for you');
  await captureScreen(page, 'admin-home.scrolled');
  await captureLoadStates(page, 'admin-home');
});

test('attendance of the day', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.admin });
  await pressButton(page, /^Attendance today/);
  await captureScreen(page, 'day-attendance');
  await captureLoadStates(page, 'day-attendance');
});

test('absent today', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.admin });
  await pressButton(page, /^Absent today/);
  await captureScreen(page, 'absent-today');
  await captureLoadStates(page, 'absent-today');
});

test('gender analysis', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.admin });
  await openTab(page, 'Analysis');
  await captureChartScreen(page, 'analysis');
  await scrollToText(page, 'Week by week');
  await captureScreen(page, 'analysis.trend');
  await scrollToText(page, 'Risk and dropout');
  await captureScreen(page, 'analysis.outcomes');
  await scrollToText(page, 'Outcomes of cases');
  await captureScreen(page, 'analysis.cases');
  await captureLoadStates(page, 'analysis');
});

test('official tabs', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.official });
  await captureScreen(page, 'official-home');
  await pressButton(page, 'Switch school');
  await captureScreen(page, 'official-home.switch-school');
  await pressButton(page, 'Close');

  await openTab(page, 'Analysis');
  await captureChartScreen(page, 'official-analysis');

  await openTab(page, 'Schools');
  await captureScreen(page, 'schools');
  await pressButton(page, 'Sort schools');
  await captureScreen(page, 'schools.sort');
  await page.getByRole('radio', { name: 'Most cases first' }).click();
  await captureScreen(page, 'schools.cases');
  await captureLoadStates(page, 'schools');
});

test('school overview', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.official });
  await openTab(page, 'Schools');
  await pressButton(page, /^Lycée du Fleuve/);
  await captureScreen(page, 'school-overview');
  await captureLoadStates(page, 'school-overview');
});

test('school analysis', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.official });
  await pressButton(page, /^Gender gap/);
  await captureChartScreen(page, 'school-analysis');
  await scrollToText(page, 'Risk and dropout');
  await captureScreen(page, 'school-analysis.outcomes');
  await captureLoadStates(page, 'school-analysis');
});

test('class absences', async ({ openApp, demoUsers }) => {
  const { items } = await demoUsers.teacher.get('/dashboard/classes');
  const page = await openApp({ user: demoUsers.teacher });
  await navigateTo(page, 'ClassAbsences', { classId: items[0].class_id });
  await captureScreen(page, 'class-absences');
  await openTab(page, 'By pupil');
  await captureScreen(page, 'class-absences.by-pupil');
  await captureLoadStates(page, 'class-absences');
});

test('reports of a new school', async ({ openApp, server }) => {
  const { admin, school } = await createSchool(server);
  const adminPage = await openApp({ user: admin });
  await captureScreen(adminPage, 'admin-home.empty');
  await openTab(adminPage, 'Analysis');
  await captureScreen(adminPage, 'analysis.empty');

  const { user: official } = await inviteMember(admin, school, 'official', 'Rokhaya Thiam');
  const page = await openApp({ user: official });
  await captureScreen(page, 'official-home.empty');
  await openTab(page, 'Schools');
  await captureScreen(page, 'schools.empty');
  await navigateTo(page, 'SchoolOverview', { schoolId: school.id });
  await captureScreen(page, 'school-overview.empty');
  await navigateTo(page, 'DayAttendance', { schoolId: school.id });
  await captureScreen(page, 'day-attendance.empty');
});

test('reports of one class', async ({ openApp, server }) => {
  const { admin, classGroup, pupils, slot } = await createStaffedSchool(server, 6);
  const page = await openApp({ user: admin });
  await captureScreen(page, 'admin-home.ready');
  await navigateTo(page, 'ClassAbsences', { classId: classGroup.id });
  await captureScreen(page, 'class-absences.empty');
  await pressButton(page, 'Back');

  await admin.put('/rolls', buildRollPayload(slot, TODAY, pupils, [pupils[0]]));
  await openTab(page, 'Analysis');
  await captureChartScreen(page, 'analysis.one-class');
  await scrollToText(page, 'Week by week');
  await captureScreen(page, 'analysis.one-week');
});

test('reports of 50 classes', async ({ openApp, server }) => {
  const { admin, school } = await createSchool(server, { name: LONG_NAME });
  for (let index = 0; index < 50; index += 1) {
    const name = index === 1 ? LONG_NAME : `Form ${index}`;
    const classGroup = await createClass(admin, school, { name });
    const pupils = await createPupils(admin, classGroup, index < 3 ? 4 + 2 * index : 2);
    const teacher = { school_id: school.id, role: 'teacher', display_name: `Teacher ${index}` };
    const slot = await createSlot(admin, classGroup, await admin.post('/members', teacher));
    await admin.put('/rolls', buildRollPayload(slot, TODAY, pupils, pupils.slice(3, 4)));
  }
  const page = await openApp({ user: admin });
  await captureScreen(page, 'admin-home.long-name');
  await openTab(page, 'Analysis');
  await captureChartScreen(page, 'analysis.50-classes');
  await scrollToText(page, 'Classes 1–5 of 50');
  await captureScreen(page, 'analysis.50-classes-table');
});
