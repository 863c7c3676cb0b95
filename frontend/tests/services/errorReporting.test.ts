import { inspect } from 'node:util';

import { httpClient } from '@/services/api/httpClient';
import { getDeviceServices } from '@/services/device/deviceServices';
import { reportError } from '@/services/errorReporting';

import { buildErrorBody, mockApi } from '../support/mockApi';

const PERSONAL_DATA = /Fatou|771234567/;

function listReports() {
  const { calls } = getDeviceServices().crashReporter.recordError.mock;
  return calls.map((call) => inspect(call, { depth: null, showHidden: true }));
}

it('reports a failed request without the pupil’s name or phone', async () => {
  const pupil = { first_name: 'Fatou', parent_phone: '+221771234567' };
  mockApi.onPost().reply(500, buildErrorBody('server_error', { details: pupil }));

  await httpClient.post('/pupils?search=Fatou', pupil).catch(reportError);

  expect(listReports()).toEqual([expect.not.stringMatching(PERSONAL_DATA)]);
});

it('reports a library’s error without its message', () => {
  reportError(new TypeError('cannot open Fatou +221771234567.csv'));

  expect(listReports()).toEqual([expect.not.stringMatching(PERSONAL_DATA)]);
});

it('does not report a network failure', async () => {
  mockApi.onGet().networkError();

  await httpClient.get('/me').catch(reportError);

  expect(listReports()).toEqual([]);
});
