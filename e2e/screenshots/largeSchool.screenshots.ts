import { navigateTo, openTab, pressButton } from '../support/device';
import {
  buildRollPayload,
  createClass,
  createPupil,
  createStaffedSchool,
} from '../support/factories';
import { getPupilRow } from '../support/rolls';
import { captureScreen, test } from '../support/screenshots';
import { TODAY } from '../support/server';

const LEVELS = ['6e', '5e', '4e', '3e', '2nde', '1re', 'Terminale'];
const LONG_NAME = 'Abdourahmane Mouhamadou Moustapha Ndiaye-Diop de Saint-Louis';
const LONG_CLASS_NAME = '6e A bis sciences et technologies industrielles, bilingue 12';

test('50 classes and a class of 120', async ({ server, openApp }) => {
  test.slow();
  const { admin, school, classGroup, pupils, slot } = await createStaffedSchool(server, 119);
  const pupil = await createPupil(admin, classGroup, {
    last_name: LONG_NAME,
    parent_phone: '77 123 45 67',
  });
  await createClass(admin, school, { name: LONG_CLASS_NAME });
  for (let index = 0; index < 48; index += 1) {
    const level = LEVELS[index % LEVELS.length];
    const name = `${level} ${'BCDEFGH'[Math.floor(index / LEVELS.length)]}`;
    await createClass(admin, school, { name, level });
  }
  await admin.put('/rolls', buildRollPayload(slot, TODAY, [...pupils, pupil], [pupil]));
  const page = await openApp({ user: admin });

  await pressButton(page, /^Fatou Abdourahmane/);
  await captureScreen(page, 'largeSchool.pupil');
  await pressButton(page, 'Back');
  await openTab(page, 'Classes');
  await captureScreen(page, 'largeSchool.classes');
  await navigateTo(page, 'ClassDetail', { classId: classGroup.id });
  await captureScreen(page, 'largeSchool.class');
  await navigateTo(page, 'TakeRoll', { slotId: slot.id });
  await captureScreen(page, 'largeSchool.roll');
  await page.getByRole('searchbox').fill('wade');
  await getPupilRow(page, 'WADE Khady').click();
  await captureScreen(page, 'largeSchool.rollSearch');
  await navigateTo(page, 'PupilForm', { classId: classGroup.id });
  await pressButton(page, /^Class:/);
  await captureScreen(page, 'largeSchool.classPicker');
});
