/** Holds a socket while the app is in the foreground, and refreshes what its events name. */

import { io, type Socket } from 'socket.io-client';

import { getAccountQueryKey } from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { type ChangeEvent, invalidateAffectedQueries, refreshQueries } from '@/services/api/topics';
import { invalidateTopics } from '@/services/invalidation';
import { expireDownloads } from '@/services/offline/sync';
import { requestSync } from '@/services/offline/syncScheduler';
import type { ServerSession } from '@/stores/sessionStore';

import { setActiveSocket } from './activeSocket';
import { subscribeToActivity } from './activity';

const BATCH_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 60_000;

function createSocket({ serverUrl, token }: ServerSession): Socket {
  // Socket.IO would read a path in the address as a namespace.
  const { origin, pathname } = new URL(`${serverUrl.replace(/\/$/, '')}/socket.io`);
  return io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}

/** A batch waits for the previous one's refetch, which it would otherwise cancel. */
function createEventBatcher(): (event: ChangeEvent) => void {
  const events: ChangeEvent[] = [];
  let isScheduled = false;

  function scheduleBatch(): void {
    isScheduled = events.length > 0;
    if (isScheduled) setTimeout(invalidateBatch, BATCH_DELAY_MS);
  }

  function invalidateBatch(): void {
    void invalidateTopics(events.splice(0)).then(scheduleBatch);
  }

  return (event) => {
    events.push(event);
    if (!isScheduled) scheduleBatch();
  };
}

function refreshAfterMissedEvents(): void {
  // A socket that keeps reconnecting would otherwise cancel every slow refetch.
  void refreshQueries({}, { cancelRefetch: false });
  void requestSync();
}

function invalidateAccount(): void {
  void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() }, { cancelRefetch: false });
}

/** Returns a function that stops the updates. */
export function startLiveUpdates(session: ServerSession): () => void {
  const socket = createSocket(session);
  setActiveSocket(socket);

  let hasMissedEvents = false;
  function recordInterruption(): void {
    hasMissedEvents = true;
    expireDownloads();
  }
  socket.on('disconnect', recordInterruption);
  socket.on('connect_error', recordInterruption);
  socket.on('connect', () => {
    if (hasMissedEvents) refreshAfterMissedEvents();
    // Figures can change between Home's fetch and the first connection.
    else void invalidateAffectedQueries([{ topic: 'alerts' }]);
  });
  socket.on('change', createEventBatcher());

  const unsubscribe = subscribeToActivity((isActive) => {
    if (!isActive) {
      recordInterruption();
      socket.disconnect();
      return;
    }
    // A second connect() during the handshake would be refused, and would end the first.
    if (socket.active) return;
    // A revocation must also be detected on a network that blocks the socket.
    socket.off('connect_error', invalidateAccount).once('connect_error', invalidateAccount);
    socket.connect();
  });
  return () => {
    unsubscribe();
    socket.disconnect();
  };
}
