import type * as english from '../en/rolls';

export const rolls: typeof english.rolls = {};

export const rollsErrors: typeof english.rollsErrors = {};
