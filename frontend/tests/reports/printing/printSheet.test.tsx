import { act, screen, waitFor } from '@testing-library/react-native';

import { DashboardPrintButton } from '@/components/reports/printing/DashboardPrintButton';
import { GenderPrintButton } from '@/components/reports/printing/GenderPrintButton';
import { RegisterPrintButton } from '@/components/reports/printing/RegisterPrintButton';
import { getDeviceServices } from '@/services/device/deviceServices';
import { DownloadError } from '@/services/device/downloadError';
import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount, buildSchool } from '../../support/accounts';
import { buildClass } from '../../support/classes';
import { getTranslation, pressButton } from '../../support/interactions';
import { buildErrorBody, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { buildClassRates, buildDashboard, buildGenderRates, FEBRUARY } from '../../support/reports';
import { buildEnrollment } from '../../support/rolls';

const ANALYSIS = {
  ...FEBRUARY,
  classes: [buildClassRates('3e C')],
  overall_rates: buildGenderRates(),
};

async function openSheet(button, role = 'admin') {
  const { user } = renderScreen(() => button, { account: buildAccount(role) });
  await pressButton(user, 'Print or share');
  return user;
}

async function startExport(shareDownload = async () => {}) {
  const { sharing } = getDeviceServices();
  sharing.shareDownload.mockImplementation(shareDownload);
  const user = await openSheet(
    <GenderPrintButton school={buildSchool()} period="month" query={{ data: ANALYSIS }} />,
  );
  await pressButton(user, /Export every roll/);
  return { user, download: sharing.shareDownload.mock.calls[0][0] };
}

function openRegisterSheet(role) {
  mockApi.onGet(/\/register/).reply(200, { ...FEBRUARY, roll_dates: [], pupils: [] });
  return openSheet(<RegisterPrintButton classGroup={buildClass()} />, role);
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new DownloadError())),
  );
}

it('exports the period on screen under the session token', async () => {
  const { download } = await startExport();

  expect(download).toMatchObject({
    url: '/exports/attendance?school_id=school-1&period=month&date=2027-02-01&granularity=record&language=en',
    headers: { Authorization: 'Bearer test-token' },
    fileName: 'Attendance records - Collège Baobab - February 2027.csv',
  });
});

it('shows how much of the export has been downloaded', async () => {
  const { download } = await startExport(waitForAbort);

  act(() => download.onProgress(12_340_000));

  expect(screen.getByText('Downloading… 12.3 MB')).toBeOnTheScreen();
});

it('starts no second task during a download', async () => {
  const { user } = await startExport(waitForAbort);

  await pressButton(user, /Share PDF/);

  expect(getDeviceServices().sharing.sharePdf).not.toHaveBeenCalled();
});

it('cancels the download without an error when the sheet closes', async () => {
  const { user, download } = await startExport(waitForAbort);

  await pressButton(user, 'Close');

  await waitFor(() => expect(download.signal.aborted).toBe(true));
  expect(screen.queryByText(/did not download/)).toBeNull();
});

it.each([
  [undefined, /The file did not download/],
  [403, 'You do not have access to this'],
])('explains a download that failed with status %s', async (status, message) => {
  await startExport(() => Promise.reject(new DownloadError(status)));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('shows a timeout for a stalled download', async () => {
  await startExport(() => Promise.reject(new DownloadError(undefined, true)));

  expect(await screen.findByText(getTranslation('errors.timeout'))).toBeOnTheScreen();
});

it('ends the session when the export returns 401', async () => {
  mockApi.onGet('/me').reply(401, buildErrorBody('unauthorized'));

  await startExport(() => Promise.reject(new DownloadError(401)));

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
});

it('omits a pupil who has left the class from the blank register', async () => {
  const enrollments = [
    buildEnrollment('Awa'),
    buildEnrollment('Binta', { end_date: '2027-02-20' }),
  ];
  mockApi.onGet(/\/roster$/).reply(200, { enrollments, excuses: [] });
  const user = await openRegisterSheet('admin');

  await user.press(await screen.findByRole('tab', { name: 'Blank' }));
  await pressButton(user, /Share PDF/);

  const [{ html }] = getDeviceServices().sharing.sharePdf.mock.calls[0];
  expect(html.match(/BA \w+/g)).toEqual(['BA Awa']);
});

it('offers an official no blank register', async () => {
  await openRegisterSheet('official');

  await screen.findByText('Share PDF');

  expect(
    screen.queryByRole('tab', { name: getTranslation('printing.registers.blankTab') }),
  ).toBeNull();
});

function openDashboardSheetWithFailedTables() {
  mockApi.onGet().reply(500, buildErrorBody('internal_error'));
  const query = { data: buildDashboard(), dataUpdatedAt: Date.now() };
  return openSheet(<DashboardPrintButton school={buildSchool()} query={query} />);
}

it('offers a retry instead of printing when the dashboard’s tables fail to load', async () => {
  await openDashboardSheetWithFailedTables();

  expect(await screen.findByText(getTranslation('common.retry'))).toBeOnTheScreen();
  expect(screen.queryByText(getTranslation('printing.sharePdf'))).toBeNull();
});

it('labels a dashboard that the user prints without its tables', async () => {
  const user = await openDashboardSheetWithFailedTables();

  await pressButton(user, 'Continue without the tables');
  await pressButton(user, /Share PDF/);

  const [{ html }] = getDeviceServices().sharing.sharePdf.mock.calls[0];
  expect(html).toContain('Summary, without the tables');
});
