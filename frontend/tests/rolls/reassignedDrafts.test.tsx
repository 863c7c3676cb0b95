import { getButton, pressButtons, receiveEvent } from '../support/interactions';
import { buildPage, mockApi } from '../support/mockApi';
import { buildRollSummary, calculateDigest, listUploads, mockRollData } from '../support/rolls';
import { renderRoll } from '../support/rollScreens';
import { buildSlot } from '../support/timetable';

const AWA_ABSENCE = { pupil_id: 'Awa', status: 'absent' };

async function openReassignedDraft({ isClassReadable = true, rolls = [] } = {}) {
  const { user } = await renderRoll();
  await pressButtons(user, /Awa/, 'Back');
  mockRollData({ slots: [buildSlot({ teacher_member_id: 'member-other' })], rolls });
  if (!isClassReadable) mockApi.onGet(/^\/roster-versions/).reply(200, buildPage([]));
  await receiveEvent('timetable');
  await pressButtons(user, /roll not submitted/);
  return user;
}

it('submits the whole roll while the class is readable', async () => {
  const user = await openReassignedDraft();

  await pressButtons(user, 'Submit roll');

  expect(listUploads()).toMatchObject([
    { records: [AWA_ABSENCE], pupil_digest: calculateDigest('Awa,Binta,Coumba') },
  ]);
});

it('submits the whole roll of a class that is no longer readable', async () => {
  const user = await openReassignedDraft({ isClassReadable: false });

  await pressButtons(user, 'Submit roll');

  expect(listUploads()).toMatchObject([
    { records: [AWA_ABSENCE], pupil_digest: calculateDigest('Awa,Binta,Coumba') },
  ]);
});

it('leaves out a pupil whom another member has marked since the draft’s last change', async () => {
  const rolls = [buildRollSummary({ absent_pupil_ids: ['Binta'] })];
  const user = await openReassignedDraft({ isClassReadable: false, rolls });

  await pressButtons(user, 'Submit roll');

  expect(listUploads()).toMatchObject([
    { base_revision: 1, records: [AWA_ABSENCE], pupil_digest: calculateDigest('Awa,Coumba') },
  ]);
});

it('stays editable after its only mark returns to Present', async () => {
  const user = await openReassignedDraft();

  await pressButtons(user, /Awa/, /Awa/);

  expect(getButton('Submit roll')).toBeEnabled();
});
