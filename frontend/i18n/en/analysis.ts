export const analysis = {};

export const analysisErrors = {};
