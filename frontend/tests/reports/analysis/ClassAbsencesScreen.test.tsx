import { screen } from '@testing-library/react-native';

import { ClassAbsencesScreen } from '@/app/screens/reports/analysis/ClassAbsencesScreen';

import { buildAccount, TODAY } from '../../support/accounts';
import { buildErrorBody, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { FEBRUARY } from '../../support/reports';

const FATOU = { pupil_id: 'pupil-1', first_name: 'Fatou', last_name: 'Diallo' };
const ABSENCES = {
  ...FEBRUARY,
  school_id: 'school-1',
  class_name: '6e A',
  attendance_rate: 95,
  absent_count: 5,
  days: [
    {
      date: TODAY,
      attendance_rate: 90,
      pupils: [{ ...FATOU, absent_count: 2, excused_count: 0, late_count: 0 }],
    },
    { date: '2027-02-24', attendance_rate: 100, pupils: [] },
  ],
  pupils: [{ ...FATOU, absent_count: 5, excused_count: 3, late_count: 1 }],
};

function renderAbsences(status, body) {
  mockApi.onGet(/^\/classes\/class-1\/absences/).reply(status, body);
  const params = { classId: 'class-1' };
  return renderScreen(ClassAbsencesScreen, { params, account: buildAccount('teacher') });
}

it('shows a teacher each day’s absences', async () => {
  renderAbsences(200, ABSENCES);

  expect(await screen.findByText('2 lessons missed')).toBeVisible();
  expect(screen.getByText('Everyone was present.')).toBeVisible();
});

it('shows a teacher each pupil’s totals', async () => {
  const { user } = renderAbsences(200, ABSENCES);

  await user.press(await screen.findByRole('tab', { name: 'By pupil' }));

  expect(screen.getByText('5 lessons missed · 3 excused · 1 late arrival')).toBeVisible();
});

it('does not report a period without rolls as one without absences', async () => {
  renderAbsences(200, { ...ABSENCES, attendance_rate: null, days: [], pupils: [] });

  expect(await screen.findByText('No rolls in this period')).toBeVisible();
});

it('refuses another teacher’s class', async () => {
  renderAbsences(403, buildErrorBody('forbidden'));

  expect(await screen.findByText('You do not have access to this')).toBeVisible();
});

it('opens on the week of the requested date', async () => {
  mockApi.onGet(/^\/classes\/class-1\/absences.*date=2027-02-18/).reply(200, ABSENCES);

  renderScreen(ClassAbsencesScreen, {
    params: { classId: 'class-1', selection: { period: 'week', date: '2027-02-18' } },
  });

  expect(await screen.findByText('2 lessons missed')).toBeVisible();
});
