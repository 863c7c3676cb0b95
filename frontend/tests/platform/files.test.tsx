import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { ImportPupilsScreen } from '@/app/screens/imports/ImportPupilsScreen';
import { GenderPrintButton } from '@/components/reports/printing/GenderPrintButton';
import { getDeviceServices, registerDeviceServices } from '@/services/device/deviceServices';
import { nativeFilePicker } from '@/services/device/nativeFilePicker';
import { nativeSharing } from '@/services/device/nativeSharing';

import { buildSchool } from '../support/accounts';
import { cachedFiles } from '../support/fileModules';
import { pressButton } from '../support/interactions';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { buildClassRates, buildGenderRates, FEBRUARY } from '../support/reports';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => jest.requireActual('../support/fileModules').fileSystem);
jest.mock('expo-print', () => jest.requireActual('../support/fileModules').print);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function selectReportAction(name) {
  const data = {
    ...FEBRUARY,
    classes: [buildClassRates('3e C')],
    overall_rates: buildGenderRates(),
  };
  const { user } = renderScreen(() => (
    <GenderPrintButton school={buildSchool()} period="month" query={{ data }} />
  ));
  await pressButton(user, 'Print or share');
  await user.press(await screen.findByText(name));
}

beforeEach(() => {
  cachedFiles.clear();
  registerDeviceServices({
    ...getDeviceServices(),
    filePicker: nativeFilePicker,
    sharing: nativeSharing,
  });
});

it('uploads a picked file from its cached copy', async () => {
  const file = { uri: 'file:///cache/DocumentPicker/1.csv', name: 'Élèves 6e A.csv' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...file, size: 120 }] });
  const append = jest.spyOn(FormData.prototype, 'append');
  mockApi.onGet().reply(200, buildPage([]));
  mockApi.onPost('/pupils/import').reply(() => new Promise(() => {}));
  const { user } = renderScreen(ImportPupilsScreen, { params: {} });

  await pressButton(user, 'Choose a file');

  expect(append).toHaveBeenCalledWith('file', expect.objectContaining(file));
  expect(mockApi.history.post[0].data).toBe(append.mock.contexts.at(-1));
});

it('sends a report’s PDF to the print dialog', async () => {
  await selectReportAction('Print');

  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(cachedFiles.get(printAsync.mock.lastCall[0].uri)).toMatch(/^%PDF.*3e C/s);
});

it('sends a report’s PDF to the share sheet', async () => {
  await selectReportAction('Share PDF');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(cachedFiles.get(shareAsync.mock.lastCall[0])).toMatch(/^%PDF.*3e C/s);
});
