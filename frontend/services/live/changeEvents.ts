/** Which cached queries a server event makes stale. */

import type { QueryKey } from '@tanstack/react-query';

// A tag is the name of a server blueprint, as it appears in the generated query keys.
const REPORT_TAGS = ['Dashboard', 'Analysis', 'Alerts', 'History', 'Children', 'Exports'];
/** The responses that contain a rate or a risk level. */
const FIGURE_TAGS = ['Classes', 'Pupils', ...REPORT_TAGS];
const SCHEDULE_TAGS = ['Schedules', 'Slots', 'Substitutions', 'Missing_Rolls'];
const CALENDAR_TAGS = ['Schedules', 'Calendar', 'Missing_Rolls'];
const MEMBER_TAGS = ['Members', 'Invites', 'Sms_Parents', 'Deletion_Requests'];
const ROLL_TAGS = ['Rolls', 'Roll_Submissions', 'Missing_Rolls'];

export const TAGS_BY_TOPIC: Partial<Record<string, string[]>> = {
  school: ['Accounts', ...CALENDAR_TAGS, ...FIGURE_TAGS],
  calendar: ['Accounts', ...CALENDAR_TAGS, ...FIGURE_TAGS],
  members: ['Accounts', 'Excuses', ...MEMBER_TAGS, ...SCHEDULE_TAGS, ...FIGURE_TAGS],
  classes: ['Rosters', ...SCHEDULE_TAGS, ...FIGURE_TAGS],
  pupils: ['Rosters', 'Excuses', ...MEMBER_TAGS, ...ROLL_TAGS, ...FIGURE_TAGS],
  timetable: ['Rosters', 'Rolls', 'Members', ...SCHEDULE_TAGS, ...FIGURE_TAGS],
  rolls: [...ROLL_TAGS, ...FIGURE_TAGS],
  excuses: ['Rosters', 'Excuses', ...REPORT_TAGS],
  alerts: FIGURE_TAGS,
  deliveries: ['Alerts'],
};

export interface ChangeEvent {
  school_id: string;
  topic: string;
}

interface GeneratedKey {
  tags: string[];
  query?: { school_id?: string };
}

function isGeneratedKey(value: unknown): value is GeneratedKey {
  return typeof value === 'object' && value !== null && 'tags' in value;
}

export function hasQueryTag([key]: QueryKey, tag: string): boolean {
  return isGeneratedKey(key) && key.tags.includes(tag);
}

export function isQueryAffected([key]: QueryKey, { school_id, topic }: ChangeEvent): boolean {
  return (
    isGeneratedKey(key) &&
    (key.query?.school_id ?? school_id) === school_id &&
    key.tags.some((tag) => TAGS_BY_TOPIC[topic]?.includes(tag))
  );
}
