/** Stores each submission and draft under its own AsyncStorage key, prefixed by its user's id. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import { reportError } from '@/services/errorReporting';
import { deleteStoredQueries } from '@/services/storage/queryStorage';
import type { LocalSubmission } from '@/stores/rollQueueStore';
import type { MarkedLesson } from '@/utils/domain/rolls';

interface EntryTypes {
  submission: LocalSubmission;
  draft: MarkedLesson;
}

type EntryKind = keyof EntryTypes;

function buildKey(userId: string, kind: EntryKind, entryId = ''): string {
  return `rolls:${userId}:${kind}:${entryId}`;
}

export async function readEntries<Kind extends EntryKind>(
  userId: string,
  kind: Kind,
): Promise<EntryTypes[Kind][]> {
  const prefix = buildKey(userId, kind);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = await AsyncStorage.multiGet(keys);
  return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json)]));
}

export async function writeEntry<Kind extends EntryKind>(
  userId: string,
  kind: Kind,
  entryId: string,
  entry: EntryTypes[Kind],
): Promise<void> {
  const key = buildKey(userId, kind, entryId);
  const json = JSON.stringify(entry);
  try {
    await AsyncStorage.setItem(key, json);
  } catch (error) {
    // The likely cause is full storage. Unlike a roll, the cache can be downloaded again.
    reportError(error);
    await deleteStoredQueries();
    await AsyncStorage.setItem(key, json);
  }
}

export function deleteEntry(userId: string, kind: EntryKind, entryId: string): Promise<void> {
  return AsyncStorage.removeItem(buildKey(userId, kind, entryId));
}
