/** Which cached queries a server event makes stale. */

import type { Query } from '@tanstack/react-query';

import type { Options, QueryKey } from '@/services/api/generated';

// A tag is the name of a server blueprint, as it appears in the generated query keys.
const REPORT_TAGS = ['Dashboard', 'Analysis', 'Alerts', 'History', 'Children'];
const SCHEDULE_TAGS = ['Slots', 'Substitutions', 'Missing_Rolls'];
const ROSTER_TAGS = ['Classes', 'Pupils'];
const MEMBER_TAGS = ['Members', 'Invites', 'Parent_Links', 'Deletion_Requests'];
const ROLL_TAGS = ['Rolls', 'Roll_Submissions', 'Missing_Rolls'];

export const TAGS_BY_TOPIC: Partial<Record<string, string[]>> = {
  school: ['Accounts', 'Missing_Rolls', ...ROSTER_TAGS, ...REPORT_TAGS],
  calendar: ['Accounts', 'Calendar', 'Missing_Rolls', ...ROSTER_TAGS, ...REPORT_TAGS],
  members: ['Accounts', ...MEMBER_TAGS, ...SCHEDULE_TAGS, ...REPORT_TAGS],
  classes: [...ROSTER_TAGS, ...SCHEDULE_TAGS, ...REPORT_TAGS],
  pupils: ['Excuses', ...ROSTER_TAGS, ...MEMBER_TAGS, ...ROLL_TAGS, ...REPORT_TAGS],
  timetable: ['Classes', 'Members', ...SCHEDULE_TAGS, ...REPORT_TAGS],
  rolls: [...ROLL_TAGS, ...ROSTER_TAGS, ...REPORT_TAGS],
  excuses: ['Excuses', 'Rolls', ...REPORT_TAGS],
  alerts: [...ROSTER_TAGS, ...REPORT_TAGS],
  deliveries: ['Alerts'],
};

/** These change only the rates and risk in a roster, which an offline roll does not use. */
const FIGURE_TOPICS = ['rolls', 'alerts'];

export interface ChangeEvent {
  school_id: string;
  topic: string;
}

type GeneratedKey = Pick<QueryKey<Options>[0], 'tags'> & { query?: { school_id?: string } };

function isGeneratedKey(value: unknown): value is GeneratedKey {
  return typeof value === 'object' && value !== null && 'tags' in value;
}

export function isQueryAffected(query: Query, { school_id, topic }: ChangeEvent): boolean {
  const [key] = query.queryKey;
  if (!isGeneratedKey(key) || (key.query?.school_id ?? school_id) !== school_id) return false;

  const hasTag = (tag: string): boolean => key.tags?.includes(tag) ?? false;
  const isOfflineRoster = query.meta?.isRequiredOffline && ROSTER_TAGS.some(hasTag);
  if (isOfflineRoster && !query.isActive() && FIGURE_TOPICS.includes(topic)) return false;
  return TAGS_BY_TOPIC[topic]?.some(hasTag) ?? false;
}
