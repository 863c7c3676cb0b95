/** Holds a socket while the app is in the foreground, and refreshes what its events name. */

import { io, type Socket } from 'socket.io-client';

import { getAccountQueryKey } from '@/services/api/generated';
import { httpClient } from '@/services/api/httpClient';
import { queryClient } from '@/services/api/queryClient';

import { subscribeToActivity } from './activity';
import { type ChangeEvent, hasQueryTag, isQueryAffected } from './changeEvents';

const BATCH_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 60_000;

let activeSocket: Socket | undefined;

/** Undefined while no socket is connected. */
export function getSocketId(): string | undefined {
  return activeSocket?.id;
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
    const batch = events.splice(0);
    void queryClient
      .invalidateQueries({
        predicate: ({ queryKey }) => batch.some((event) => isQueryAffected(queryKey, event)),
      })
      .then(scheduleBatch);
  }

  return (event) => {
    events.push(event);
    if (!isScheduled) scheduleBatch();
  };
}

/** The roll sync refreshes the other queries that are stored for offline use. */
function invalidateAfterMissedEvents(): void {
  void queryClient.invalidateQueries(
    {
      predicate: (query) =>
        query.isActive() ||
        !query.meta?.isRequiredOffline ||
        hasQueryTag(query.queryKey, 'Schedules'),
    },
    { cancelRefetch: false },
  );
}

function invalidateAccount(): void {
  void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() }, { cancelRefetch: false });
}

/** Returns a function that stops the updates. */
export function startLiveUpdates(token: string): () => void {
  // Socket.IO would read a path in the address as a namespace.
  const { origin, pathname } = new URL(httpClient.getUri({ url: '/socket.io' }));
  const socket = io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  activeSocket = socket;

  let hasMissedEvents = false;
  function recordInterruption(): void {
    hasMissedEvents = true;
  }
  socket.on('disconnect', recordInterruption);
  socket.on('connect_error', recordInterruption);
  socket.on('connect', () => hasMissedEvents && invalidateAfterMissedEvents());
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
