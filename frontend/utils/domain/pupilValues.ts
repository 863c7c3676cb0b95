import type { ExitReason, Gender } from '@/services/api/generated';

export const GENDERS: Gender[] = ['F', 'M'];

/** A leave has its own form, because it needs a return date. */
export type FinalExitReason = Exclude<ExitReason, 'leave'>;
export const EXIT_REASONS: FinalExitReason[] = ['dropout', 'transfer', 'graduation', 'other'];
