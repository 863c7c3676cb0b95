import { screen, waitFor } from '@testing-library/react-native';

import {
  getButton,
  pressButtons,
  pressCheckboxes,
  receiveEvent,
  setOnline,
} from '../support/interactions';
import { buildPage, mockApi } from '../support/mockApi';
import { listSubmissions } from '../support/rollQueue';
import { buildRollSummary, buildRosterGroup, createUploadHandler } from '../support/rolls';
import { openRoll, renderRoll } from '../support/rollScreens';
import { buildGroupSlot } from '../support/timetable';

const SPANISH_SLOT = buildGroupSlot('Spanish');
const LATER_SLOT = buildGroupSlot('Spanish', { id: 'later', start: '11:00', end: '12:00' });

function listShownPupils() {
  return ['Awa', 'Binta', 'Coumba'].filter((name) =>
    screen.queryByRole('button', { name: new RegExp(name) }),
  );
}

function renderEmptyGroup(slots = [SPANISH_SLOT], params = {}) {
  const groups = [
    buildRosterGroup('Spanish', [], { overlapping_group_ids: ['German'] }),
    buildRosterGroup('German', ['Coumba']),
  ];
  return renderRoll({ slots, groups, params: { slotId: 'Spanish', ...params } });
}

it('lists only the group’s pupils', async () => {
  const groups = [buildRosterGroup('Spanish', ['Binta'])];

  await renderRoll({ slots: [SPANISH_SLOT], groups, params: { slotId: 'Spanish' } });

  expect(listShownPupils()).toEqual(['Binta']);
});

it('names a pupil who is in none of the simultaneous groups', async () => {
  const groups = [
    buildRosterGroup('Spanish', ['Binta'], { overlapping_group_ids: ['German'] }),
    buildRosterGroup('German', ['Coumba']),
  ];

  await renderRoll({ slots: [SPANISH_SLOT], groups, params: { slotId: 'Spanish' } });

  expect(screen.getByText(/Awa Ba\. The office can add/)).toBeVisible();
});

it('queues the first roll of an empty group with the pupils that its teacher picks', async () => {
  const { user } = await renderEmptyGroup();
  await setOnline(false);

  await pressCheckboxes(user, /Awa/, /Binta/);
  await pressButtons(user, 'Continue', /Awa/, 'Submit roll');

  expect(listSubmissions()[0].statuses).toEqual({ Awa: 'absent', Binta: 'present' });
});

it('selects in one tap the pupils who are in no simultaneous group', async () => {
  const { user } = await renderEmptyGroup();

  await pressButtons(user, 'Tick all the others', 'Continue');

  expect(listShownPupils()).toEqual(['Awa', 'Binta']);
});

it('keeps the picked pupils when a mark is cycled back to present', async () => {
  const { user } = await renderEmptyGroup();

  await pressButtons(user, 'Tick all the others', 'Continue', /Awa/, /Awa/, /Awa/);

  expect(listShownPupils()).toEqual(['Awa', 'Binta']);
});

it('says that the group is empty in a lesson that is too old to take', async () => {
  await renderEmptyGroup([SPANISH_SLOT], { date: '2027-02-11' });

  expect(screen.getByText('No pupils picked yet')).toBeVisible();
});

it('gives a second offline roll the pupils of the first', async () => {
  const { user } = await renderEmptyGroup([SPANISH_SLOT, LATER_SLOT]);
  await setOnline(false);
  await pressCheckboxes(user, /Binta/);
  await pressButtons(user, 'Continue', 'Submit roll');

  await openRoll({ slotId: 'later' });

  expect(listShownPupils()).toEqual(['Binta']);
});

describe('after a first roll that awaits approval', () => {
  async function submitPendingRoll() {
    const { user } = await renderEmptyGroup([SPANISH_SLOT, LATER_SLOT]);
    mockApi.onPut('/rolls').reply(
      createUploadHandler({
        outcome: 'pending_approval',
        submission_outcome: 'pending_approval',
        approval_reason: 'late',
        revision: 0,
        roll: null,
      }),
    );
    await pressCheckboxes(user, /Binta/);
    await pressButtons(user, 'Continue', 'Submit roll');
    await waitFor(() => expect(listSubmissions()[0].state).toBe('pending_approval'));
    return { user };
  }

  it('reopens that roll without asking for its pupils again', async () => {
    await submitPendingRoll();

    await openRoll({ slotId: 'Spanish' });

    expect(listShownPupils()).toEqual(['Binta']);
  });

  it('proposes the same pupils for the group’s next lesson', async () => {
    const { user } = await submitPendingRoll();

    await openRoll({ slotId: 'later' });
    await pressButtons(user, 'Continue');

    expect(listShownPupils()).toEqual(['Binta']);
  });

  it('unticks the last proposed pupil', async () => {
    const { user } = await submitPendingRoll();
    await openRoll({ slotId: 'later' });

    await pressCheckboxes(user, /Binta/);

    expect(screen.getByRole('checkbox', { name: /Binta/ })).not.toBeChecked();
  });

  it('keeps the next lesson’s marks when the first roll is rejected meanwhile', async () => {
    const { user } = await submitPendingRoll();
    await openRoll({ slotId: 'later' });
    await pressButtons(user, 'Continue', /Binta/);
    mockApi.onGet(/^\/roll-submissions/).reply(200, buildPage([{ outcome: 'rejected' }]));

    await receiveEvent('rolls');

    expect(listSubmissions()[0].state).toBe('rejected');
    expect(getButton(/Binta/)).toHaveAccessibilityValue({ text: 'Absent' });
  });
});

it('opens a combined lesson’s second roll after its first', async () => {
  const { user } = await renderRoll({
    slots: ['Spanish', 'German'].map((name) => buildGroupSlot(name, { is_combined: true })),
    groups: [buildRosterGroup('Spanish', ['Awa']), buildRosterGroup('German', ['Coumba'])],
    params: { slotId: 'Spanish' },
  });
  await setOnline(false);

  await pressButtons(user, 'Submit, then 6e A · German', 'Submit roll');

  expect(listSubmissions().map(({ slot }) => slot.id)).toEqual(['Spanish', 'German']);
});

it('still asks about an away pupil after the roll of another group', async () => {
  await renderRoll({
    groups: [buildRosterGroup('German', ['Coumba'])],
    rolls: [buildRollSummary({ slot_id: 'German', group_id: 'German', start: '08:00' })],
    awayPupils: [{ pupil_id: 'Awa', last_attended_date: '2027-02-12' }],
  });

  expect(getButton('BA Awa, Away for 5 days or more')).toBeVisible();
});
