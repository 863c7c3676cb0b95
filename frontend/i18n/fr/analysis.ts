import type * as english from '../en/analysis';

export const analysis: typeof english.analysis = {};

export const analysisErrors: typeof english.analysisErrors = {};
