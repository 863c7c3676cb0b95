import type * as english from '../en/excuses';

export const excuses: typeof english.excuses = {};

export const excusesErrors: typeof english.excusesErrors = {};
