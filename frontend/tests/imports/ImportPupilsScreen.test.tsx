import { screen } from '@testing-library/react-native';

import { ImportPupilsScreen } from '@/app/screens/imports/ImportPupilsScreen';

import {
  buildImportRow,
  buildImportTable,
  getLastFormField,
  pickImportFile,
} from '../support/imports';
import { getButton, pressButton, pressButtons, selectRadio } from '../support/interactions';
import { buildErrorBody, buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const MEGABYTE = 1024 * 1024;
const PATH = '/pupils/import';
const UNDO_PATH = /pupil-imports\/import-1$/;

function buildPreview(rowOverrides = {}, overrides = {}) {
  const pupil = { last_name: 'Ba', first_name: 'Awa', gender: 'F', birth_date: '2014-04-03' };
  return {
    created_count: 0,
    updated_count: 0,
    table: buildImportTable(),
    has_phone_column: true,
    date_order: 'day_first',
    new_class_names: [],
    rows: [buildImportRow({ ...pupil, class_name: '6e A', ...rowOverrides })],
    ...overrides,
  };
}

function pickFile(sizeBytes = 100) {
  return pickImportFile(ImportPupilsScreen, { sizeBytes });
}

function openPreview(rowOverrides = {}, overrides = {}) {
  mockApi.onPost(PATH).reply(200, buildPreview(rowOverrides, overrides));
  return pickFile();
}

it('saves with the date order that the admin switched to', async () => {
  mockApi.onPost(PATH).replyOnce(200, buildPreview());
  const user = await openPreview({ birth_date: '2014-03-04' }, { date_order: 'month_first' });
  await selectRadio(user, 'Month first');
  await screen.findByText(/Girl · 4 March 2014/);

  await pressButton(user, 'Import 1 pupil');

  expect(['dry_run', 'date_order'].map(getLastFormField)).toEqual(['false', 'month_first']);
});

it('asks before saving dates that were detected as month first', async () => {
  const user = await openPreview({}, { date_order: 'month_first' });

  await pressButton(user, 'Import 1 pupil');

  await screen.findByText('Does the month come first?');
  expect(getLastFormField('dry_run')).toBe('true');
});

it('sends the column that the admin picks for a missing field', async () => {
  const available_columns = [{ header: 'Jinsia', sample: 'F' }];
  const table = buildImportTable({ available_columns, missing_fields: ['gender'] });
  const user = await openPreview({}, { table, rows: [] });
  await pressButton(user, 'Gender: Choose a column');

  await selectRadio(user, /Jinsia/);

  expect(JSON.parse(getLastFormField('columns'))).toEqual({ gender: ['Jinsia'] });
  expect(getButton('Review the pupils')).toBeDisabled();
});

it('sends only the corrected field of a row', async () => {
  const user = await openPreview({
    status: 'invalid',
    errors: { parent_phone: 'phone_invalid' },
    invalid_values: { parent_phone: '77 12' },
  });

  await pressButtons(user, /BA Awa/, 'Leave the phone empty', 'Apply');

  expect(JSON.parse(getLastFormField('corrections'))).toEqual([
    { sheet_name: null, line_number: 2, values: { parent_phone: '' } },
  ]);
});

it('shows what an update changes', async () => {
  await openPreview({ status: 'update', previous_values: { class_name: '6e B' } });

  expect(await screen.findByText('Class: 6e B becomes 6e A')).toBeOnTheScreen();
  expect(getButton('Save 1 update')).toBeEnabled();
});

it('names the class of a pupil who is already here', async () => {
  await openPreview({ status: 'duplicate', existing_pupil: { class_name: '5e C' } });

  expect(await screen.findByText(/Already in 5e C/)).toBeOnTheScreen();
});

async function undoRecentImport() {
  const item = {
    id: 'import-1',
    imported_at: '2027-02-24T10:00:00Z',
    pupil_count: 3,
    deletable_count: 2,
  };
  mockApi.onGet(/^\/classes/).reply(200, buildPage([]));
  mockApi.onGet(/pupil-imports$/).reply(200, buildPage([item]));
  const { user } = renderScreen(ImportPupilsScreen, { params: {} });
  await screen.findByText('Recent imports');
  await pressButtons(user, 'Undo', 'Undo the import');
  return user;
}

it('undoes a recent import after a confirmation', async () => {
  mockApi.onDelete(UNDO_PATH).reply(200, { deleted_count: 2, kept_count: 1 });

  await undoRecentImport();

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
});

it('completes an undo that is repeated after a lost response', async () => {
  mockApi.onDelete(UNDO_PATH).timeoutOnce();
  mockApi.onDelete(UNDO_PATH).reply(403, buildErrorBody('forbidden'));
  const user = await undoRecentImport();

  await pressButtons(user, 'Undo', 'Undo the import');

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
});

it('refuses a file over 2 MB without uploading it', async () => {
  await pickFile(2 * MEGABYTE + 1);

  await screen.findAllByText(/larger than 2 MB/);
  expect(mockApi.history.post).toEqual([]);
});

it('allows a 2 MB upload more than five minutes', async () => {
  mockApi.onPost(PATH).reply(200, buildPreview());

  await pickFile(2 * MEGABYTE);

  await screen.findByText('BA Awa');
  expect(mockApi.history.post[0].timeout).toBeGreaterThan(5 * 60_000);
});

it('retries the same file after a network failure', async () => {
  mockApi.onPost(PATH).networkErrorOnce();
  const user = await openPreview();

  await pressButton(user, 'Retry');

  expect(await screen.findByText('BA Awa')).toBeOnTheScreen();
});
