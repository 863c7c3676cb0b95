import { navigateTo, pressButton } from '../support/device';
import { captureLoadStates, captureScreen, test } from '../support/screenshots';
import { TODAY } from '../support/server';
import { createSupervisedClass } from '../support/supervisors';

test('a supervisor’s Home and rolls', async ({ server, openApp }) => {
  const { supervisor, parent, child } = await createSupervisedClass(server);
  await parent.post('/excuses', { pupil_id: child.id, start_date: TODAY, end_date: TODAY });
  const page = await openApp({ user: supervisor });
  await captureScreen(page, 'teacher-home.supervisor');
  await pressButton(page, /^6e A/);
  await captureScreen(page, 'class-rolls');
  await captureLoadStates(page, 'class-rolls');
});

test('a class’s supervisors', async ({ server, openApp }) => {
  const { admin, classGroup } = await createSupervisedClass(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'ClassDetail', { classId: classGroup.id });
  await pressButton(page, /^Ibrahima Fall/);
  await captureScreen(page, 'class.supervisors');
});
