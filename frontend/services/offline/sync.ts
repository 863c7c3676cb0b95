/** One exchange with the server: the uploads, then the downloads that are due. */

import { onlineManager } from '@tanstack/react-query';

import type { Membership } from '@/services/api/generated';
import { type ChangeEvent, isTagAffected } from '@/services/api/topics';
import { reportError } from '@/services/errorReporting';
import type { ServerSession } from '@/stores/sessionStore';

import { downloadApprovals } from './approvals';
import {
  downloadRecentRolls,
  downloadRosters,
  downloadSchedule,
  listRollMemberships,
} from './downloads';
import { uploadMessages } from './messageQueue';
import { isSessionOpen, offlineStore, retryFailedWrites, updateOfflineStore } from './offlineStore';
import { selectQueuedSubmissions } from './selectors';
import { uploadRolls } from './uploads';

/** A change of a topic that has a download's API tag makes that download due. */
const DOWNLOADS = [
  { tag: 'Schedules', download: downloadSchedule },
  { tag: 'Rosters', download: downloadRosters },
  { tag: 'Rolls', download: downloadRecentRolls },
  { tag: 'Roll_Submissions', download: downloadApprovals },
];

interface CurrentDownload {
  session: ServerSession;
  membership: Membership;
  tag: string;
}

/** Resolves to whether it left nothing to retry. It does not reject. */
type SyncStep = (session: ServerSession) => Promise<boolean>;

/** The downloads that started since the last change that concerns them, and have not failed. */
let currentDownloads: CurrentDownload[] = [];

/** Makes the downloads that changes affect due at the next sync; by default, all of them. */
export function expireDownloads(changes?: ChangeEvent[]): void {
  currentDownloads = currentDownloads.filter(
    ({ tag, membership }) => changes && !isTagAffected(tag, membership.school_id, changes),
  );
}

async function downloadMembershipData(
  session: ServerSession,
  membership: Membership,
): Promise<boolean> {
  const currentTags = currentDownloads
    .filter((item) => item.session === session && item.membership.id === membership.id)
    .map(({ tag }) => tag);
  const errors: unknown[] = [];
  await Promise.all(
    DOWNLOADS.filter(({ tag }) => !currentTags.includes(tag)).map(async ({ tag, download }) => {
      const currentDownload = { session, membership, tag };
      currentDownloads.push(currentDownload);
      try {
        await download(session, membership);
      } catch (error) {
        reportError(error);
        errors.push(error);
        currentDownloads = currentDownloads.filter((item) => item !== currentDownload);
      }
    }),
  );
  const { downloadErrors } = offlineStore.getState();
  updateOfflineStore(session, {
    downloadErrors: { ...downloadErrors, [membership.school_id]: errors[0] },
  });
  return errors.length === 0;
}

async function downloadDueData(session: ServerSession): Promise<boolean> {
  const results = await Promise.all(
    listRollMemberships().map((membership) => downloadMembershipData(session, membership)),
  );
  return results.every(Boolean);
}

async function uploadQueues(session: ServerSession): Promise<boolean> {
  const areRollsUploaded = await uploadRolls(session);
  const areMessagesUploaded = await uploadMessages(session);
  return areRollsUploaded && areMessagesUploaded;
}

/** The returned step waits for the session's previous run, and sets flag while it runs. */
function serializeStep(runStep: SyncStep, flag: 'isUploading' | 'isDownloading'): SyncStep {
  const latestRuns = new WeakMap<ServerSession, Promise<boolean>>();

  async function runAfterPrevious(session: ServerSession): Promise<boolean> {
    await latestRuns.get(session);
    if (!isSessionOpen(session)) return true;
    updateOfflineStore(session, { [flag]: true });
    const isComplete = await runStep(session);
    updateOfflineStore(session, { [flag]: false });
    return isComplete;
  }

  return (session) => {
    const run = runAfterPrevious(session);
    latestRuns.set(session, run);
    return run;
  };
}

// Separately, so that a roll does not wait for a download in progress.
const runUploads = serializeStep(uploadQueues, 'isUploading');
const runDownloads = serializeStep(downloadDueData, 'isDownloading');

/** Resolves to whether it left nothing to retry. With nothing queued or due, it sends nothing. */
export async function syncOfflineData(session: ServerSession): Promise<boolean> {
  await retryFailedWrites(session);
  if (!onlineManager.isOnline()) return false;
  const isUploaded = await runUploads(session);
  const isDownloaded = await runDownloads(session);
  // A download can queue a submission again.
  const isQueueEmpty = selectQueuedSubmissions(offlineStore.getState()).length === 0;
  return isUploaded && isDownloaded && isQueueEmpty;
}
