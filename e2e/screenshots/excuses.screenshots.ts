import { pressButton } from '../support/device';
import { createFamily } from '../support/families';
import { captureScreen, test } from '../support/screenshots';
import { LAST_WEEK, TODAY } from '../support/server';

test('a declined note, unexplained days and a future excuse', async ({ server, openApp }) => {
  const { admin, parent, child } = await createFamily(server, ['2027-02-11', LAST_WEEK, TODAY]);
  const pupil_id = child.id;
  const note = await parent.post('/excuses', { pupil_id, start_date: TODAY, end_date: TODAY });
  await admin.patch(`/excuses/${note.id}`, { state: 'declined' });
  await admin.post('/excuses', { pupil_id, start_date: '2027-02-26', end_date: '2027-03-03' });
  const page = await openApp({ user: parent });
  await captureScreen(page, 'parent-home.declined-note');
  await pressButton(page, /^Aïssatou/);
  await captureScreen(page, 'pupil.future-excuse');
  await pressButton(page, 'Send a note');
  await captureScreen(page, 'excuse-form.unexplained');
});
