import { getDeviceServices } from '@/services/device/deviceServices';
import { clearSession } from '@/services/session';
import { requestConfirmation, useConfirmationStore } from '@/stores/confirmationStore';

it('deletes the cached files when the session ends', async () => {
  const { deleteCachedFiles } = getDeviceServices().sharing;
  deleteCachedFiles.mockClear();

  await clearSession();

  expect(deleteCachedFiles).toHaveBeenCalledTimes(1);
});

it('cancels an open confirmation when the session ends', async () => {
  const answer = requestConfirmation({ title: 'Unlink Fatou Diallo?' });

  await clearSession();

  expect(useConfirmationStore.getState().confirmation).toBeNull();
  expect(await answer).toBe(false);
});
