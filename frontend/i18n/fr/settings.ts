import type * as english from '../en/settings';

export const settings: typeof english.settings = {};

export const settingsErrors: typeof english.settingsErrors = {};
