import { screen } from '@testing-library/react-native';

import { SchoolsScreen } from '@/app/tabs/SchoolsScreen';

import { buildAccount } from '../../support/accounts';
import { selectRadio } from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import {
  buildGenderRates,
  buildSchoolReturn,
  buildSchoolSummary,
  FEBRUARY,
} from '../../support/reports';

const NO_FIGURES = { attendance_rate: null, gender_gap: null, taken_roll_rate: null };
const SCHOOLS = [
  buildSchoolSummary('A', { ...NO_FIGURES, at_risk_count: 0 }),
  buildSchoolSummary('B', { gender_gap: -2, taken_roll_rate: 71 }),
  buildSchoolSummary('C', { gender_gap: -4, attendance_rate: 70, emis_code: '4217' }),
  buildSchoolSummary('D', { gender_gap: 9, at_risk_count: 64 }),
];

function renderSchools(schools) {
  const totals = { overall_rates: buildGenderRates(), at_risk_count: 86 };
  mockApi
    .onGet(/^\/analysis\/schools/)
    .reply(200, { ...FEBRUARY, ...buildPage(schools), ...totals });
  return renderScreen(SchoolsScreen, { account: buildAccount('official') });
}

function readSchoolNames() {
  return screen
    .getAllByText(/^[A-D]$/)
    .map((element) => element.props.children)
    .join('');
}

it.each([
  ['Widest gap first', 'DCBA'],
  ['Lowest attendance first', 'CBDA'],
  ['Most pupils at risk first', 'DBCA'],
  ['Fewest rolls taken first', 'BCDA'],
  ['By name', 'ABCD'],
])('sorts an official’s schools: %s', async (name, expectedOrder) => {
  const { user } = renderSchools(SCHOOLS);

  await user.press(await screen.findByLabelText('Sort schools'));
  await selectRadio(user, name);

  expect(readSchoolNames()).toBe(expectedOrder);
});

it('shows each school’s term dates, or a notice when it has no such term', async () => {
  renderSchools([
    buildSchoolSummary('A'),
    buildSchoolSummary('B', { ...NO_FIGURES, start_date: null, end_date: null }),
  ]);

  expect(await screen.findByText('4 Jan – 27 Mar 2027')).toBeVisible();
  expect(screen.getByText('No term in this period')).toBeVisible();
});

it('sorts by a figure of the return, and shows it', async () => {
  const items = [
    buildSchoolReturn('B'),
    buildSchoolReturn('C', { cases: { girls_count: 7, boys_count: null } }),
  ];
  mockApi.onGet(/^\/analysis\/district-return/).reply(200, { ...FEBRUARY, ...buildPage(items) });
  const { user } = renderSchools(SCHOOLS);

  await user.press(await screen.findByLabelText('Sort schools'));
  await selectRadio(user, 'Most cases first');

  expect(await screen.findByText('Cases: girls 7, boys <5')).toBeVisible();
  expect(readSchoolNames()).toBe('CBAD');
});

it('finds a school by its EMIS code', async () => {
  const { user } = renderSchools(SCHOOLS);

  await user.paste(await screen.findByLabelText('Name, city or EMIS code'), '4217');

  expect(readSchoolNames()).toBe('C');
});
