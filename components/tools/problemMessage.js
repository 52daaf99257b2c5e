import { numberProblem } from '../inputs';

/** Words a tool's `{ refusal }` or an error of `parseNumber`. Gives undefined for anything else. */
export const problemMessage = (t, problem) =>
    problem?.refusal ? t(`tools.refusals.${problem.refusal}`) : numberProblem(t, problem ?? {});
