import { inCurrentShape } from '../hazard/formatOne.js';
import { parameterById } from '../lab/parameters.js';

// What a calculation, if there is one, shows to be present, whatever the amount. A "<" result shows nothing.

const isOf = (id, { parameterId, substance }) =>
    [parameterId, substance?.id, parameterById(parameterId)?.partOf].includes(id);

const isAsbestos = (row) => isOf('asbestos', row);

const isPresent = ({ sign, value }) => sign === '>' || (sign === '=' && value > 0);

const rowsOf = (assessment) => (assessment ? inCurrentShape(assessment).rows.filter(isPresent) : []);

export const asbestosRows = (assessment) => rowsOf(assessment).filter(isAsbestos);

export const findsAsbestos = (assessment) => asbestosRows(assessment).length > 0;

/** Whether the waste itself was analysed for a substance, whatever the result. */
export const hasResultFor = (assessment, id) =>
    Boolean(assessment) && inCurrentShape(assessment).rows.some((row) => row.basis !== 'eluate' && isOf(id, row));

/** Whether a line of the report that found asbestos was left out. */
export const leavesOutAsbestos = (assessment) =>
    inCurrentShape(assessment).points.some(
        ({ kind, substanceIds: [parameterId] }) => kind === 'excluded' && isAsbestos({ parameterId }),
    );

/** The names of the POPs, each in both languages. Format 1 kept no list of POP checks, so its rows stand in. */
export function popsFound(assessment) {
    if (assessment?.pops) return assessment.pops.filter(({ lowMgKg }) => lowMgKg > 0).map(({ name }) => name);
    return rowsOf(assessment).flatMap(({ substance, label }) => (substance?.pop ? [label] : []));
}
