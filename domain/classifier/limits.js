export const SHORTEST_DESCRIPTION = 10;
export const LONGEST_DESCRIPTION = 1000;

/** Null, or why a description of this length cannot be classified. */
export function lengthProblem({ length }) {
    if (length < SHORTEST_DESCRIPTION) return { error: 'tooShort', length, limit: SHORTEST_DESCRIPTION };
    if (length > LONGEST_DESCRIPTION) return { error: 'tooLong', length, limit: LONGEST_DESCRIPTION };
    return null;
}
