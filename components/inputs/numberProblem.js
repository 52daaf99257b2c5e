/** The message for a result of `parseNumber`, or undefined when it holds a value. */
export const numberProblem = (t, { error, readings = [] }) =>
    error && t(`common.number.${error}`, { large: readings[0], small: readings[1] });
