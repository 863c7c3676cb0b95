import type * as english from '../en/approvals';

export const approvals: typeof english.approvals = {};

export const approvalsErrors: typeof english.approvalsErrors = {};
