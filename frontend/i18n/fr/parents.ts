import type * as english from '../en/parents';

export const parents: typeof english.parents = {};

export const parentsErrors: typeof english.parentsErrors = {};
