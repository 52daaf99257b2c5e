import { numberProblem } from '../inputs';

const OWN_ERRORS = ['lowerBound', 'overWhole', 'compoundOverWhole', 'viscosityZero', 'phRange'];

/** The message for a field that `assessDraft` or `readConcentration` read, or undefined when it is valid. */
export const readingProblem = (t, reading) =>
    OWN_ERRORS.includes(reading.error) ? t(`hazard.errors.${reading.error}`) : numberProblem(t, reading);
