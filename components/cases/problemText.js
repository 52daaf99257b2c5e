import { numberProblem } from '../inputs';

/** The message for a problem from `domain/cases/signing`, or undefined for none. */
export function problemText(t, problem) {
    if (!problem) return undefined;
    const { key, parsed, ...values } = problem;
    return parsed ? numberProblem(t, parsed) : t(`cases.problems.${key}`, values);
}
