import type { ExitReason, Gender } from '@/services/api/generated';

export const GENDERS: Gender[] = ['F', 'M'];

export const EXIT_REASONS: ExitReason[] = ['dropout', 'transfer', 'graduation', 'other'];
