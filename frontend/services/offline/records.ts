/** The kinds of record that the phone keeps in order to work offline. */

import { array, mixed, number, object, type Schema, string } from 'yup';

import type {
  ClassGroup,
  ClassRoster,
  LessonCancellation,
  PupilTimeline,
  RollSummary,
  Schedule,
  TimetableSlot,
} from '@/services/api/generated';
import type { UnsentMessage } from '@/utils/domain/messages';
import type { RollDraft } from '@/utils/domain/rolls';
import type { LocalSubmission } from '@/utils/domain/submissions';

/** A copy of server data. It is deleted with the session, or with its school's membership. */
export interface Download<Data> {
  schoolId: string;
  updatedAt: number;
  data: Data;
}

export interface SavedRolls {
  items: RollSummary[];
  cancellations?: LessonCancellation[];
  /** Without it, the next download is complete. */
  synced_at?: string;
  /** When the last complete download started. A roll that it omitted did not exist then. */
  listedAt?: number;
}

export interface OfflineRecords {
  /** By client id. */
  submissions: LocalSubmission;
  /** By lesson key: the statuses changed since the lesson's last submission. */
  drafts: RollDraft;
  /** By message id. */
  unsentMessages: UnsentMessage;
  /** By member id. A member who teaches no lessons has only the calendar, with no version. */
  schedules: Download<Schedule & { version?: string }>;
  /** By class id. */
  rosters: Download<ClassRoster>;
  /** By school id. */
  savedRolls: Download<SavedRolls>;
  /** By school id, for a member who can take any roll. */
  classLists: Download<ClassGroup[]>;
  /** By class id, for a member who can take any roll. */
  timetables: Download<TimetableSlot[]>;
  /** By pupil id, once opened. */
  timelines: Download<PupilTimeline>;
}

export type RecordKind = keyof OfflineRecords;

interface RecordFormat {
  /** A stored record of another version is unreadable. */
  version: number;
  schema: Schema;
  /** False for the user's own work, which outlasts a sign-out and so holds no downloaded name. */
  isDownload: boolean;
}

const STATUSES: unknown[] = ['present', 'absent', 'late'];
const requiredString = string().required();
const requiredNumber = number().required();
/** Its items are not checked: that would delay the start of an app that holds 3,000 pupils. */
const requiredArray = array().required();

const markedLessonSchema = object({
  slot: object({
    id: requiredString,
    school_id: requiredString,
    class_id: requiredString,
    start: requiredString,
    end: requiredString,
  }).required(),
  date: requiredString,
  statuses: object()
    .required()
    .test((statuses) => Object.values(statuses).every((status) => STATUSES.includes(status))),
}).required();

const submissionSchema = markedLessonSchema.shape({
  clientId: requiredString,
  sequenceNumber: requiredNumber,
  baseRevision: requiredNumber,
  state: requiredString,
  refusal: mixed().when('state', { is: 'refused', then: (schema) => schema.required() }),
});

const unsentMessageSchema = object({
  id: requiredString,
  sequenceNumber: requiredNumber,
  address: object({
    school_id: requiredString,
    pupil_id: requiredString,
    parent_member_id: requiredString,
  }).required(),
  body: requiredString,
}).required();

function buildDownloadFormat(version: number, data: Schema): RecordFormat {
  const schema = object({ schoolId: requiredString, updatedAt: requiredNumber, data }).required();
  return { version, schema, isDownload: true };
}

function buildListsSchema(...names: string[]): Schema {
  return object(Object.fromEntries(names.map((name) => [name, requiredArray]))).required();
}

export const RECORD_FORMATS: Record<RecordKind, RecordFormat> = {
  submissions: { version: 1, schema: submissionSchema, isDownload: false },
  drafts: { version: 1, schema: markedLessonSchema, isDownload: false },
  unsentMessages: { version: 1, schema: unsentMessageSchema, isDownload: false },
  schedules: buildDownloadFormat(
    1,
    buildListsSchema('terms', 'closures', 'slots', 'substitutions'),
  ),
  rosters: buildDownloadFormat(1, buildListsSchema('enrollments', 'excuses')),
  savedRolls: buildDownloadFormat(1, buildListsSchema('items')),
  classLists: buildDownloadFormat(1, requiredArray),
  timelines: buildDownloadFormat(
    1,
    buildListsSchema('days', 'events', 'parent_contacts', 'assignees'),
  ),
  timetables: buildDownloadFormat(1, requiredArray),
};

export function isRecordKind(name: string): name is RecordKind {
  return name in RECORD_FORMATS;
}
