import type * as english from '../en/pupils';

export const pupils: typeof english.pupils = {};

export const pupilsErrors: typeof english.pupilsErrors = {};
