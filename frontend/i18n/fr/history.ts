import type * as english from '../en/history';

export const history: typeof english.history = {};

export const historyErrors: typeof english.historyErrors = {};
