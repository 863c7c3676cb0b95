import type * as english from '../en/sync';

export const sync: typeof english.sync = {};

export const syncErrors: typeof english.syncErrors = {};
