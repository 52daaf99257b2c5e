/**
 * Words a validation problem, which is `{ error, ...values }` everywhere. The message is looked up under `scope`, and
 * then among those of `parseNumber`. Anything without an `error` gives undefined.
 */
export function problemText(t, problem, scope = 'common.number') {
    if (!problem?.error) return undefined;
    return t([`${scope}.${problem.error}`, `common.number.${problem.error}`], { replace: problem });
}
