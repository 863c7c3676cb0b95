/** What a change makes stale. Live events and mutations name their changes by the same topics. */

import type { QueryFilters } from '@tanstack/react-query';

import type { Topic } from '@/services/api/generated';

import { queryClient } from './queryClient';

// A tag is the name of a server blueprint, as it appears in the generated query keys.
const REPORT_TAGS = ['Dashboard', 'Analysis', 'Alerts', 'Cases', 'History', 'Children', 'Exports'];
/** The responses that contain a rate or a risk level. */
const FIGURE_TAGS = ['Classes', 'Pupils', 'Pupil_Imports', ...REPORT_TAGS];
const SCHEDULE_TAGS = ['Schedules', 'Slots', 'Pupil_Groups', 'Substitutions', 'Missing_Rolls'];
const CALENDAR_TAGS = ['Schedules', 'Calendar', 'Missing_Rolls'];
const MESSAGE_TAGS = ['Messages', 'Announcements', 'Sms_Usage'];
const MEMBER_TAGS = [
  'Members',
  'Invites',
  'Invite_Batches',
  'Sms_Parents',
  'Deletion_Requests',
  ...MESSAGE_TAGS,
];
const ROLL_TAGS = ['Rolls', 'Roll_Submissions', 'Missing_Rolls', 'Lesson_Cancellations'];

/** An operation id selects one route of its tag. */
export const TAGS_BY_TOPIC: Record<Topic, string[]> = {
  school: ['Accounts', ...CALENDAR_TAGS, ...FIGURE_TAGS],
  calendar: ['Accounts', ...CALENDAR_TAGS, ...FIGURE_TAGS],
  members: ['Accounts', 'Excuses', ...MEMBER_TAGS, ...SCHEDULE_TAGS, ...FIGURE_TAGS],
  classes: [
    'Accounts',
    'Rosters',
    'Excuses',
    'Roll_Submissions',
    ...MEMBER_TAGS,
    ...SCHEDULE_TAGS,
    ...FIGURE_TAGS,
  ],
  pupils: [
    'Accounts',
    'Rosters',
    'Pupil_Groups',
    'Excuses',
    ...MEMBER_TAGS,
    ...ROLL_TAGS,
    ...FIGURE_TAGS,
  ],
  timetable: ['Rosters', 'Excuses', 'Members', ...ROLL_TAGS, ...SCHEDULE_TAGS, ...FIGURE_TAGS],
  rolls: [...ROLL_TAGS, ...FIGURE_TAGS],
  excuses: ['Rosters', 'Excuses', 'Messages', ...REPORT_TAGS],
  alerts: FIGURE_TAGS,
  cases: ['Cases', 'Notes', 'Alerts', 'Analysis'],
  messages: ['Accounts', ...MESSAGE_TAGS, 'Alerts', 'Cases'],
  deliveries: [
    'Invites',
    'Invite_Batches',
    'Sms_Parents',
    'listConversations',
    'listMessages',
    'Announcements',
    'Sms_Usage',
    'Alerts',
    'Cases',
  ],
};

export interface ChangeEvent {
  topic: Topic;
  /** Undefined for a change that can concern any school. */
  school_id?: string;
}

interface GeneratedKey {
  _id: string;
  tags: string[];
  query?: { school_id?: string };
}

function isGeneratedKey(value: unknown): value is GeneratedKey {
  return typeof value === 'object' && value !== null && 'tags' in value;
}

/** schoolId is undefined for data whose school is not known. */
export function isTagAffected(
  tag: string,
  schoolId: string | undefined,
  changes: ChangeEvent[],
): boolean {
  return changes
    .filter(({ school_id }) => !school_id || !schoolId || school_id === schoolId)
    .some(({ topic }) => topic in TAGS_BY_TOPIC && TAGS_BY_TOPIC[topic].includes(tag));
}

/** Resolves after the focused screen's refetch. Other screens refetch when they regain focus. */
export async function refreshQueries(
  filters: QueryFilters,
  { cancelRefetch = true } = {},
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll(filters);
  // A fetch that continues, as a first fetch always does, can return data that precedes a change.
  const continuingQueries = queries.filter(
    ({ state }) => state.fetchStatus === 'fetching' && (!cancelRefetch || state.data === undefined),
  );
  for (const staleQueries of [queries, continuingQueries]) {
    await queryClient.invalidateQueries(
      { predicate: (query) => staleQueries.includes(query) },
      { cancelRefetch },
    );
  }
}

export function invalidateAffectedQueries(changes: ChangeEvent[]): Promise<void> {
  return refreshQueries({
    predicate: ({ queryKey: [key] }) =>
      isGeneratedKey(key) &&
      [key._id, ...key.tags].some((tag) => isTagAffected(tag, key.query?.school_id, changes)),
  });
}
