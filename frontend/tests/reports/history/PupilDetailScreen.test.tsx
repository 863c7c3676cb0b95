import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PupilDetailScreen } from '@/app/screens/reports/history/PupilDetailScreen';
import { getDeviceServices } from '@/services/device/deviceServices';

import { buildAccount, TODAY } from '../../support/accounts';
import { buildSupervisorAccount } from '../../support/cases';
import {
  buildAbsence,
  buildExcuse,
  listWriteRequests,
  mockPupilHistory,
} from '../../support/history';
import {
  advanceTime,
  filterShownButtons,
  getTranslation,
  pressButton,
} from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

const HIGH_RISK_HISTORY = {
  pupil: { risk: 'high', attendance_rate: 71.2 },
  summary: { consecutive_absent_day_count: 4, open_alert_kinds: ['repeated_absence'] },
};

function renderPupilDetail(role, history = {}) {
  mockPupilHistory(history);
  mockApi.onPost('/excuses').reply(201, buildExcuse({ state: 'accepted' }));
  mockApi.onPatch('/excuses/excuse-1').reply(200, buildExcuse());
  return renderScreen(PupilDetailScreen, {
    params: { pupilId: 'pupil-1' },
    account: buildAccount(role),
  });
}

it('shows a teacher the risk level with its reasons', async () => {
  renderPupilDetail('teacher', HIGH_RISK_HISTORY);

  expect(await screen.findByText(/Absent 4 school days in a row/)).toHaveTextContent(/under 75%/);
  expect(screen.getByText('High risk')).toBeOnTheScreen();
});

it('hides the risk level from a staff member who acts as a parent', async () => {
  renderPupilDetail('parent', HIGH_RISK_HISTORY);

  await screen.findByText('4 lessons missed out of 100.');
  expect(screen.queryByText(getTranslation('common.risk.high'))).toBeNull();
});

it('lets an admin call the family of a pupil who has no alert', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { user } = renderPupilDetail('admin', {
    summary: { parent_contacts: [{ name: null, phone: '+221781112233' }] },
  });

  await pressButton(user, 'Call parent');

  expect(openUrl).toHaveBeenCalledWith('tel:+221781112233');
});

it('gives each calendar day a text alternative', async () => {
  renderPupilDetail('official', { days: [{ date: '2027-02-03', status: 'excused' }] });

  expect(await screen.findByLabelText('Wednesday 3 February: Excused')).toBeOnTheScreen();
  expect(screen.getByLabelText('Thursday 4 February: No roll')).toBeOnTheScreen();
});

it('shows no roll on a day whose status only a newer server knows', async () => {
  renderPupilDetail('official', { days: [{ date: '2027-02-03', status: 'suspended' }] });

  expect(await screen.findByLabelText('Wednesday 3 February: No roll')).toBeOnTheScreen();
});

it.each([
  ['an admin', buildAccount('admin'), ['members.parents.add']],
  ['a supervisor', buildSupervisorAccount(), []],
])('offers to add a parent only with the permission: %s', async (_name, account, expected) => {
  mockPupilHistory();
  mockApi.onGet(/^\/(members|excuses)/).reply(200, buildPage([]));
  const { user } = renderScreen(PupilDetailScreen, { params: { pupilId: 'pupil-1' }, account });

  await user.press(await screen.findByRole('tab', { name: 'Family' }));
  await advanceTime();

  expect(filterShownButtons('members.parents.add')).toEqual(expected);
});

it('stops the calendar at the month of the first record', async () => {
  const { user } = renderPupilDetail('official');
  await screen.findByLabelText(/^Monday 1 February/);

  await pressButton(user, 'Previous month');

  await screen.findByLabelText(/^Monday 4 January/);
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

it('shows a notice for a withdrawn pupil', async () => {
  renderPupilDetail('official', {
    pupil: { withdrawn: true, withdrawal_date: '2027-02-15', withdrawal_reason: 'transfer' },
  });

  expect(await screen.findByText('Left the school on 15 February 2027.')).toBeOnTheScreen();
});

it('lets an admin excuse a day with one tap', async () => {
  const { user } = renderPupilDetail('admin', { absences: [buildAbsence()] });

  await user.press(await screen.findByText('Mark day as excused'));

  await screen.findByText('Absence excused.');
  expect(listWriteRequests()).toEqual([
    {
      url: '/excuses',
      body: { id: expect.any(String), pupil_id: 'pupil-1', start_date: TODAY, end_date: TODAY },
    },
  ]);
});

it('ignores a second tap until the excused day has reloaded', async () => {
  const { user } = renderPupilDetail('admin', { absences: [buildAbsence()] });
  const button = await screen.findByText('Mark day as excused');
  mockApi.onGet(/^\/pupils\/pupil-1\/absences/).reply(() => new Promise(() => {}));
  await user.press(button);
  await advanceTime();

  await user.press(button);

  expect(listWriteRequests()).toHaveLength(1);
});

it.each([
  ['accepts a pending note for the same day', {}, '/excuses/excuse-1'],
  ['leaves a note for several days pending', { end_date: '2027-03-05' }, '/excuses'],
])('%s when an admin excuses the day', async (_name, noteOverrides, expectedUrl) => {
  const absences = [buildAbsence({ excuses: [buildExcuse(noteOverrides)] })];
  const { user } = renderPupilDetail('admin', { absences });

  await user.press(await screen.findByText('Mark day as excused'));

  await screen.findByText('Absence excused.');
  expect(listWriteRequests().map(({ url }) => url)).toEqual([expectedUrl]);
});

it('asks an admin before undoing an excuse that covers other days too', async () => {
  const excuses = [buildExcuse({ state: 'accepted', start_date: '2027-02-22' })];
  const absences = [buildAbsence({ excused: true, excuses })];
  const { user } = renderPupilDetail('admin', { absences });

  await user.press(await screen.findByText('Undo excuse'));

  expect(await screen.findByText(/It covers 22–25 Feb/)).toBeOnTheScreen();
  expect(listWriteRequests()).toEqual([]);
});

it.each(['teacher', 'official', 'parent'])(
  'offers no excuse control to a %s who is not linked to the pupil',
  async (role) => {
    renderPupilDetail(role, { absences: [buildAbsence()], summary: { can_create_excuse: false } });

    await screen.findByText('1 of 6 lessons missed');
    expect(
      filterShownButtons(
        'history.excuseDay',
        'history.explainDay',
        'excuses.form.admin.open',
        'excuses.form.parent.open',
      ),
    ).toEqual([]);
  },
);

it('does not ask a parent to explain a day whose note awaits review', async () => {
  renderPupilDetail('parent', { absences: [buildAbsence({ excuses: [buildExcuse()] })] });

  await screen.findByText('Your note · Waiting');
  expect(screen.queryByText(getTranslation('history.explainDay'))).toBeNull();
});

it('shares a link that does not name the pupil', async () => {
  const { user } = renderPupilDetail('teacher');

  await user.press(await screen.findByLabelText('Share link'));

  expect(getDeviceServices().sharing.shareText).toHaveBeenCalledWith(
    'Open this pupil’s attendance in Nipo: nipo://pupils/pupil-1',
  );
});

it('lets an admin excuse one lesson from the sheet of its day', async () => {
  const { user } = renderPupilDetail('admin', { absences: [buildAbsence()] });
  await user.press(await screen.findByText('Thu 25 Feb'));

  await user.press(await screen.findByLabelText('Excuse Mathematics at 08:00'));

  await screen.findByText('Absence excused.');
  expect(listWriteRequests()[0].body).toMatchObject({ start_date: TODAY, slot_id: 'slot-1' });
});
