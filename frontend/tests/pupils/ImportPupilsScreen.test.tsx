import { screen } from '@testing-library/react-native';

import { ImportPupilsScreen } from '@/app/screens/pupils/ImportPupilsScreen';
import { getDeviceServices } from '@/services/device/deviceServices';

import { buildClass } from '../support/classes';
import { pressButton, selectRadio } from '../support/interactions';
import { buildErrorBody, buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const MEGABYTE = 1024 * 1024;

function buildPreview(dateOrder = 'day_first', birthDate = '2014-04-03') {
  const pupil = { last_name: 'Ba', first_name: 'Awa', gender: 'F', birth_date: birthDate };
  return {
    created_count: 0,
    sheet_name: null,
    has_phone_column: true,
    date_order: dateOrder,
    is_date_order_ambiguous: true,
    rows: [{ line_number: 2, status: 'valid', ...pupil, errors: {}, invalid_values: {} }],
  };
}

async function pickFile(sizeBytes = 100) {
  mockApi.onGet(/^\/classes/).reply(200, buildPage([buildClass()]));
  const file = { name: 'list.csv', sizeBytes, appendTo: jest.fn() };
  jest.mocked(getDeviceServices().filePicker.pickFile).mockResolvedValue(file);
  const { user } = renderScreen(ImportPupilsScreen, { params: { classId: 'class-1' } });
  await pressButton(user, 'Choose a file');
  return { user };
}

it('saves with the date order that the admin switched to', async () => {
  mockApi.onPost('/pupils/import').replyOnce(200, buildPreview());
  mockApi.onPost('/pupils/import').replyOnce(200, buildPreview('month_first', '2014-03-04'));
  const { user } = await pickFile();

  await selectRadio(user, 'Month first');
  await screen.findByText('Girl · 4 March 2014');
  await pressButton(user, 'Import 1 pupil');

  const body = mockApi.history.post[2].data;
  expect([body.get('dry_run'), body.get('date_order')]).toEqual(['false', 'month_first']);
});

it('lists the missing columns by their translated names', async () => {
  const details = { columns: 'gender,birth_date' };
  mockApi.onPost('/pupils/import').reply(422, buildErrorBody('columns_missing', { details }));

  await pickFile();

  expect(await screen.findByText(/not found: Gender, Date of birth\./)).toBeOnTheScreen();
});

it('refuses a file over 2 MB without uploading it', async () => {
  await pickFile(2 * MEGABYTE + 1);

  await screen.findAllByText(/larger than 2 MB/);
  expect(mockApi.history.post).toEqual([]);
});

it('allows a 2 MB upload more than five minutes', async () => {
  mockApi.onPost('/pupils/import').reply(200, buildPreview());

  await pickFile(2 * MEGABYTE);

  await screen.findByText('BA Awa');
  expect(mockApi.history.post[0].timeout).toBeGreaterThan(5 * 60_000);
});

it('retries the same file after a network failure', async () => {
  mockApi.onPost('/pupils/import').networkErrorOnce();
  mockApi.onPost('/pupils/import').reply(200, buildPreview());
  const { user } = await pickFile();

  await pressButton(user, 'Retry');

  expect(await screen.findByText('BA Awa')).toBeOnTheScreen();
});
