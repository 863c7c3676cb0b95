import { screen } from '@testing-library/react-native';

import { AnalysisScreen } from '@/app/tabs/AnalysisScreen';

import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { buildClassRates, buildGenderRates, buildOutcomes, FEBRUARY } from '../../support/reports';

const FIFTY_CLASSES = Array.from({ length: 50 }, (_, index) =>
  buildClassRates(`Form ${index + 1}`),
);

function buildAnalysis(classes) {
  return { ...FEBRUARY, classes, overall_rates: buildGenderRates() };
}

function renderAnalysis({ classes = [buildClassRates('6e A')], weekdays = [], ...outcomes } = {}) {
  const weeks = [buildGenderRates({ start_date: '2027-02-22' })];
  mockApi.onGet(/^\/analysis\/gender/).reply(200, buildAnalysis(classes));
  mockApi.onGet(/^\/analysis\/trend/).reply(200, { ...FEBRUARY, weeks, weekdays });
  mockApi.onGet(/^\/analysis\/outcomes/).reply(200, buildOutcomes(outcomes));
  return renderScreen(AnalysisScreen);
}

it('shows n/a for a gender without pupils and a dash for pupils without records', async () => {
  const rates = { girls_rate: null, boys_rate: null, gender_gap: null, is_flagged: false };
  renderAnalysis({ classes: [buildClassRates('6e A', { ...rates, boys_count: 0 })] });

  expect(await screen.findByLabelText('6e A. 12 girls: —. 0 boys: n/a. Gap —')).toBeVisible();
});

it('shows the class where boys have the lower rate', async () => {
  renderAnalysis({ classes: [buildClassRates('3e C', { gender_gap: 7 })] });

  expect(await screen.findByText('Boys trail most in 3e C')).toBeVisible();
});

it('charts 50 classes five at a time, with a text alternative', async () => {
  const { user } = renderAnalysis({ classes: FIFTY_CLASSES });

  await user.press(await screen.findByLabelText('Next classes'));

  expect(screen.getByText('Classes 6–10 of 50')).toBeVisible();
  expect(screen.getByLabelText(/^Form 6: girls 80.0%, boys 90.0%. Form 7/)).toBeVisible();
});

it('shows all 50 classes in the table on request', async () => {
  const { user } = renderAnalysis({ classes: FIFTY_CLASSES });

  await user.press(await screen.findByText('Show all 50 classes'));

  expect(screen.getByText('Form 50')).toBeVisible();
});

it('opens the previous month', async () => {
  const january = { ...buildAnalysis([]), start_date: '2027-01-01', end_date: '2027-01-31' };
  mockApi.onGet(/^\/analysis\/gender.*period=month&date=2027-01-31/).reply(200, january);
  const { user } = renderAnalysis();

  await user.press(await screen.findByLabelText('Previous month'));

  expect(await screen.findByText('January 2027')).toBeVisible();
});

it('disables the step to a month that has not started', async () => {
  renderAnalysis();

  expect(await screen.findByLabelText('Next month')).toBeDisabled();
});

it('shows the weekday with the lowest attendance', async () => {
  const weekdays = [92, 71.5, 90].map((attendance_rate, index) =>
    buildGenderRates({ weekday: index + 1, attendance_rate }),
  );
  renderAnalysis({ weekdays });

  expect(await screen.findByText('Tuesday is the term’s lowest, at 71.5%')).toBeVisible();
});

it('shows a suppressed cause count as under 5, with the reason', async () => {
  renderAnalysis({ causes: [{ cause: 'illness', girls_count: 7, boys_count: null }] });

  expect(await screen.findByLabelText('Illness: girls 7, boys <5')).toBeVisible();
  expect(screen.getByText(/counts under 5 are not shown/)).toBeVisible();
});

it.each([[[100, 100, 100]], [[80]]])('names no lowest weekday for the rates %j', async (rates) => {
  const weekdays = rates.map((attendance_rate, index) =>
    buildGenderRates({ weekday: index + 1, attendance_rate }),
  );
  renderAnalysis({ weekdays });

  expect(await screen.findByText('No single day is the term’s lowest')).toBeVisible();
});

it('gives the year of classes from different school years', async () => {
  const lastYearClass = buildClassRates('6e A', { class_id: 'class-2025', class_year: 2025 });
  renderAnalysis({ classes: [lastYearClass, buildClassRates('6e A')] });

  expect(await screen.findByRole('button', { name: /^6e A \(2025–2026\)/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^6e A \(2026–2027\)/ })).toBeVisible();
});

it('shows the outcomes of cases, with a suppressed count as under 5', async () => {
  const returned = { girls_count: 6, boys_count: null };
  renderAnalysis({ cases: { ...buildOutcomes().cases, returned } });

  expect(await screen.findByLabelText('Returned: girls 6, boys <5')).toBeVisible();
});
