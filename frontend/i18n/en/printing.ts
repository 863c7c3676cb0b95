export const printing = {};

export const printingErrors = {};
