import type * as english from '../en/imports';

export const imports: typeof english.imports = {};

export const importsErrors: typeof english.importsErrors = {};
