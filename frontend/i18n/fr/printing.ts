import type * as english from '../en/printing';

export const printing: typeof english.printing = {};

export const printingErrors: typeof english.printingErrors = {};
