import { getOpenSession, offlineStore } from '@/services/offline/offlineStore';
import { enqueueRoll } from '@/services/offline/rollQueue';
import { selectSubmissions } from '@/services/offline/selectors';
import { syncOfflineData } from '@/services/offline/sync';

import { TODAY } from './accounts';
import { mockApi } from './mockApi';
import { createUploadHandler } from './rolls';
import { buildSlot } from './timetable';

export async function queueRolls(...slotIds) {
  for (const id of slotIds) {
    await enqueueRoll({ slot: buildSlot({ id }), date: TODAY, statuses: { Awa: 'late' } }, 0);
  }
}

export function runSync() {
  return syncOfflineData(getOpenSession());
}

export function listSubmissions() {
  return selectSubmissions(offlineStore.getState());
}

export function listQueueStates() {
  return listSubmissions().map(({ slot, state }) => `${slot.id} ${state}`);
}

export function failFirstUpload(status, body) {
  mockApi.onPut('/rolls').replyOnce(status, body).onPut('/rolls').reply(createUploadHandler());
}
