import { getDeviceServices } from '@/services/device/deviceServices';

import { buildClass } from './classes';
import { pressButton } from './interactions';
import { buildPage, mockApi } from './mockApi';
import { renderScreen } from './renderScreen';

export function buildImportTable(overrides = {}) {
  return {
    available_columns: [],
    columns: {},
    missing_fields: [],
    sheet_names: [],
    skipped_sheet_names: [],
    ...overrides,
  };
}

export function buildImportRow(overrides) {
  return {
    sheet_name: null,
    line_number: 2,
    status: 'valid',
    errors: {},
    invalid_values: {},
    ...overrides,
  };
}

export async function pickImportFile(Screen, { params = {}, sizeBytes = 100 } = {}) {
  mockApi.onGet(/^\/classes/).reply(200, buildPage([buildClass()]));
  mockApi.onGet(/pupil-imports$/).reply(200, buildPage([]));
  const file = { name: 'list.csv', sizeBytes, appendTo: jest.fn() };
  jest.mocked(getDeviceServices().filePicker.pickFile).mockResolvedValue(file);
  const { user } = renderScreen(Screen, { params });
  await pressButton(user, 'Choose a file');
  return user;
}

export function getLastFormField(name) {
  return mockApi.history.post.at(-1).data.get(name);
}
