import { deletePupil } from '@/services/api/generated';
import { configureApiClient } from '@/services/api/httpClient';

import { buildErrorBody, mockApi } from '../support/mockApi';

function sendDeletion(pupil_id) {
  return deletePupil({ path: { pupil_id } });
}

beforeEach(async () => {
  configureApiClient('https://nipo.example/api');
  mockApi.onDelete().timeoutOnce().onDelete().reply(403, buildErrorBody('forbidden'));
  await Promise.allSettled([sendDeletion('pupil-1')]);
});

it('succeeds when the id is missing after an unanswered deletion', async () => {
  await expect(sendDeletion('pupil-1')).resolves.toMatchObject({ status: 204 });
});

it('reports a 403 for the first deletion of an id', async () => {
  await expect(sendDeletion('pupil-2')).rejects.toMatchObject({ code: 'forbidden' });
});
