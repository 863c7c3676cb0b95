/** Stores each record under its own AsyncStorage key: `offline/<server>/<user>/<kind>/<id>`. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import { deletePersistedQueries } from '@/services/api/queryPersistence';
import { reportError } from '@/services/errorReporting';
import type { ServerSession } from '@/stores/sessionStore';
import { omitConfidentialNotes } from '@/utils/domain/confidentialNotes';

import { isRecordKind, type OfflineRecords, RECORD_FORMATS, type RecordKind } from './records';

const KEY_PATTERN = /^offline\/[^/]*\/[^/]+\/([^/]+)\/(.+)$/;

interface StoredRecord {
  kind: RecordKind;
  id: string;
  record: OfflineRecords[RecordKind];
}

function buildKeyPrefix({ serverUrl, userId }: ServerSession): string {
  return `offline/${encodeURIComponent(serverUrl)}/${userId}/`;
}

function buildKey(session: ServerSession, kind: RecordKind, id: string): string {
  return `${buildKeyPrefix(session)}${kind}/${id}`;
}

function parseRecord(key: string, json: string): StoredRecord {
  const [, kind = '', id = ''] = KEY_PATTERN.exec(key) ?? [];
  const { version, record } = JSON.parse(json);
  if (!isRecordKind(kind) || version !== RECORD_FORMATS[kind].version) {
    throw new RangeError(`unsupported record: kind=${kind}, version=${version}`);
  }
  return { kind, id, record: RECORD_FORMATS[kind].schema.validateSync(record, { strict: true }) };
}

/** An entry for which parseEntry throws is reported and skipped. It stays in storage. */
export async function readEntries<Entry>(
  keyPrefix: string,
  parseEntry: (key: string, json: string) => Entry,
): Promise<Entry[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return (await AsyncStorage.multiGet(keys)).flatMap(([key, json]) => {
    try {
      return [parseEntry(key, json ?? '')];
    } catch (error) {
      reportError(error);
      return [];
    }
  });
}

export async function removeEntries(matchesKey: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(matchesKey);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function readRecords(session: ServerSession): Promise<StoredRecord[]> {
  return readEntries(buildKeyPrefix(session), parseRecord);
}

export async function writeRecord(
  session: ServerSession,
  { kind, id, record }: StoredRecord,
): Promise<void> {
  const key = buildKey(session, kind, id);
  const replacer = kind === 'timelines' ? omitConfidentialNotes : undefined;
  const json = JSON.stringify({ version: RECORD_FORMATS[kind].version, record }, replacer);
  try {
    await AsyncStorage.setItem(key, json);
  } catch (error) {
    // The likely cause is full storage, and the query cache is disposable.
    reportError(error);
    await deletePersistedQueries();
    await AsyncStorage.setItem(key, json);
  }
}

export function removeRecord(session: ServerSession, kind: RecordKind, id: string): Promise<void> {
  return AsyncStorage.removeItem(buildKey(session, kind, id));
}

/** Of every server and user. */
export function removeAllDownloads(): Promise<void> {
  return removeEntries((key) => {
    const [, kind = ''] = KEY_PATTERN.exec(key) ?? [];
    return isRecordKind(kind) && RECORD_FORMATS[kind].isDownload;
  });
}
