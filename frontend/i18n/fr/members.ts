import type * as english from '../en/members';

export const members: typeof english.members = {};

export const membersErrors: typeof english.membersErrors = {};
