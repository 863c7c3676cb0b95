import { FlashList } from '@shopify/flash-list';
import { act, screen, within } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Dimensions, Platform } from 'react-native';

import { Text } from '@/components/ui/Text';

import { TODAY } from '../support/accounts';
import { getButton, pressButtons, selectRadio, setOnline } from '../support/interactions';
import { mockApi } from '../support/mockApi';
import {
  buildEnrollment,
  buildRollSummary,
  calculateDigest,
  LAST_WEEK,
  listUploads,
  mockRollData,
} from '../support/rolls';
import { openRoll, renderRoll, renderRollScreens } from '../support/rollScreens';
import { buildSlot } from '../support/timetable';

// Counts renders.
jest.mock('@/components/ui/Text', () => {
  const textModule = jest.requireActual('@/components/ui/Text');
  return { ...textModule, Text: jest.fn(textModule.Text) };
});

function listStatuses(...names) {
  return names.map((name) => getButton(new RegExp(name)).props.accessibilityValue.text);
}

it.each([
  [0, 'Present'],
  [1, 'Absent'],
  [2, 'Late'],
  [3, 'Present'],
])('marks a pupil after %i taps as %s', async (tapCount, expectedStatus) => {
  const { user } = await renderRoll();

  await pressButtons(user, ...Array(tapCount).fill(/Awa/));

  expect(getButton(/Awa/)).toHaveAccessibilityValue({ text: expectedStatus });
});

describe('on a 360-point phone', () => {
  const initialWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  it.each([
    [1, 0],
    [1.3, 1],
  ])(
    'at fontScale=%d, scrolls %i search field with the pupils',
    async (fontScale, expectedCount) => {
      Dimensions.set({ window: { ...initialWindow, width: 360, fontScale } });

      await renderRoll();

      const list = screen.UNSAFE_getByType(FlashList);
      expect(within(list).queryAllByRole('searchbox')).toHaveLength(expectedCount);
    },
  );
});

it('plays a haptic on each tap', async () => {
  const playHaptic = Platform.select({ android: performAndroidHapticsAsync, ios: selectionAsync });
  const { user } = await renderRoll();

  await pressButtons(user, /Awa/, /Binta/);

  expect(playHaptic).toHaveBeenCalledTimes(2);
});

it('re-renders only the tapped row and the counts in a class of 120', async () => {
  const enrollments = Array.from({ length: 120 }, (_, index) => buildEnrollment(`Awa${index}`));
  const { user } = await renderRoll({ enrollments, role: 'admin' });
  Text.mockClear();

  await pressButtons(user, 'BA Awa2');

  const countTexts = ['119', 'Present', '1', 'Absent', '0', 'Late'];
  const rowTexts = ['BA', 'BA Awa2', 'Absent'];
  expect(Text.mock.calls.map(([{ children }]) => children)).toEqual([...countTexts, ...rowTexts]);
});

it('submits the whole class while a search hides some pupils', async () => {
  const { user } = await renderRoll();
  await user.type(screen.getByRole('searchbox'), 'bínta');
  expect(screen.queryByRole('button', { name: /Awa/ })).toBeNull();

  await pressButtons(user, /Binta/, 'Submit roll');

  expect(listUploads()).toMatchObject([
    {
      date: TODAY,
      base_revision: 0,
      records: [{ pupil_id: 'Binta', status: 'absent' }],
      pupil_digest: calculateDigest('Awa,Binta,Coumba'),
    },
  ]);
});

it('resubmits a saved roll with its statuses and revision', async () => {
  const rolls = [buildRollSummary({ revision: 3, absent_pupil_ids: ['Awa'] })];
  const { user } = await renderRoll({ rolls });

  await pressButtons(user, /Binta/, 'Submit roll');

  expect(listUploads()).toMatchObject([
    { base_revision: 3, records: [{ pupil_id: 'Awa' }, { pupil_id: 'Binta' }] },
  ]);
});

it('keeps two queued absences when a third pupil is marked late offline', async () => {
  const { user } = await renderRoll();
  await setOnline(false);
  await pressButtons(user, /Awa/, /Binta/, 'Submit roll');

  await openRoll();
  await pressButtons(user, /Coumba/, /Coumba/, 'Submit roll');
  await setOnline(true);

  expect(listUploads().map(({ records }) => records.map(({ status }) => status))).toEqual([
    ['absent', 'absent'],
    ['absent', 'absent', 'late'],
  ]);
});

it('reopens an uploaded roll offline', async () => {
  const { user } = await renderRoll();
  mockApi.onGet(/^\/classes\/class-1\/rolls/).networkError();
  await pressButtons(user, /Awa/, 'Submit roll');
  await setOnline(false);

  await openRoll();

  expect(listStatuses('Awa', 'Binta')).toEqual(['Absent', 'Present']);
});

it('restores unsubmitted marks after a restart', async () => {
  const { user } = await renderRoll();
  await pressButtons(user, /Awa/);
  screen.unmount();

  await renderRoll();

  expect(listStatuses('Awa', 'Binta')).toEqual(['Absent', 'Present']);
});

it('lets a teacher submit a draft that has become more than 7 days old', async () => {
  const { user } = await renderRoll();
  await pressButtons(user, /Awa/);
  screen.unmount();
  jest.setSystemTime(new Date('2027-03-10T10:00:00Z'));

  await renderRoll({ params: { date: TODAY } });

  expect(getButton('Submit roll')).toBeEnabled();
});

it('opens on the latest lesson of a slot that is not taught today', async () => {
  await renderRoll({ slots: [buildSlot({ weekday: 5 })] });

  expect(screen.getByText('Fri 19 Feb · 10:00–11:00')).toBeOnTheScreen();
});

it('submits the date that the teacher picks', async () => {
  const { user } = await renderRoll();

  await pressButtons(user, 'Change the date');
  await selectRadio(user, 'Thursday 18 February');
  await pressButtons(user, 'Submit roll');

  expect(listUploads()).toMatchObject([{ date: LAST_WEEK }]);
});

it.each([
  [/another teacher’s lesson/, { slots: [buildSlot({ teacher_member_id: 'member-2' })] }],
  [/future date/, { params: { date: '2027-03-04' } }],
  [/not taught on that day/, { params: { date: '2027-02-24' } }],
  [/more than 7 days old/, { params: { date: '2027-02-11' } }],
  [
    /no class on that date: Strike/,
    { params: { date: TODAY }, closures: [{ name: 'Strike', start_date: TODAY, end_date: TODAY }] },
  ],
  [
    /not on the timetable/,
    { params: { date: TODAY }, slots: [buildSlot({ valid_until: LAST_WEEK })] },
  ],
])('disables Submit with the reason %s', async (reason, data) => {
  await renderRoll(data);

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(getButton('Submit roll')).toBeDisabled();
});

it('lets an admin submit a roll of any past date', async () => {
  await renderRoll({ role: 'admin', params: { date: '2026-11-05' } });

  expect(getButton('Submit roll')).toBeEnabled();
});

it('warns an offline admin that the lesson may have a saved roll', async () => {
  mockRollData();
  await renderRollScreens('admin');
  await setOnline(false);

  await openRoll({ date: LAST_WEEK });

  expect(screen.getByText(/your marks will be added to it/)).toBeOnTheScreen();
});

it('refuses an official', async () => {
  await renderRoll({ role: 'official' });

  expect(screen.getByText('You do not have access to this')).toBeOnTheScreen();
});

it('shows a hint for an absence in the previous lesson only', async () => {
  await renderRoll({
    rolls: [
      buildRollSummary({ slot_id: 'slot-9', start: '09:00', absent_pupil_ids: ['Awa'] }),
      buildRollSummary({ slot_id: 'slot-8', start: '08:00', absent_pupil_ids: ['Binta'] }),
    ],
  });

  expect(getButton('BA Awa, Absent at 09:00')).toBeOnTheScreen();
  expect(getButton('BA Binta')).toBeOnTheScreen();
});

it('shows a hint for an excuse for this lesson only', async () => {
  const dates = { start_date: TODAY, end_date: TODAY };
  await renderRoll({
    excuses: [
      { pupil_id: 'Awa', slot_id: null, ...dates },
      { pupil_id: 'Binta', slot_id: 'slot-9', ...dates },
    ],
  });

  expect(getButton('BA Awa, Already excused')).toBeOnTheScreen();
  expect(getButton('BA Binta')).toBeOnTheScreen();
});

it('submits a past roll with the pupils who were in the class on its date', async () => {
  const enrollments = [
    buildEnrollment('Awa', { end_date: TODAY }),
    buildEnrollment('Binta', { end_date: LAST_WEEK }),
    buildEnrollment('Coumba', { start_date: TODAY }),
  ];
  const { user } = await renderRoll({ enrollments, params: { date: LAST_WEEK } });

  await pressButtons(user, 'Submit roll');

  expect(listUploads()).toMatchObject([{ pupil_digest: calculateDigest('Awa') }]);
});

it('lists a later enrollment separately on a past roll', async () => {
  const enrollments = [buildEnrollment('Coumba', { start_date: TODAY })];

  await renderRoll({ enrollments, params: { date: LAST_WEEK } });

  expect(screen.getByText('In the class since 25 Feb')).toBeOnTheScreen();
});
