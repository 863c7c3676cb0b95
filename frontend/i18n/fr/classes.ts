import type * as english from '../en/classes';

export const classes: typeof english.classes = {};

export const classesErrors: typeof english.classesErrors = {};
