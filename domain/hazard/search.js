import { allParameters, findParameter, searchParameters } from '../lab/parameters.js';
import { foldText } from '../text.js';
import { substanceById } from './library.js';

const newChoice = ({ id, kind, name, cas, partOf }) => ({
    id,
    name,
    cas,
    group: { element: 'metal', hydrocarbon: 'petroleum' }[kind] ?? substanceById(partOf ?? id)?.group ?? 'other',
    fields: { parameterId: id, substance: null },
    kind,
});

// A list redraws a row only when its choice is a new object.
const choices = new Map();
function choiceOfParameter(parameter) {
    if (!choices.has(parameter.id)) choices.set(parameter.id, newChoice(parameter));
    return choices.get(parameter.id);
}

const choiceOfCustom = (substance) => {
    const { id, name, cas = null, group } = substance;
    return { id, name, cas, group, fields: { parameterId: null, substance }, kind: 'custom' };
};

const isResult = ({ kind }) => kind !== 'condition';

/** What can be added as a row: `{ id, name, cas, group, kind, fields }`, where `fields` go into the row. */
export function searchChoices(customs, query) {
    const wanted = foldText(query.trim());
    const own = customs.filter(({ name, cas }) => foldText(`${name.it} ${cas ?? ''}`).includes(wanted));
    const parameters = wanted ? searchParameters(query) : allParameters();
    return [...own.map(choiceOfCustom), ...parameters.filter(isResult).map(choiceOfParameter)];
}

/** The choice that the query names in full, or null. Being the only one that holds the text is not enough. */
export function namedChoice(customs, query) {
    const custom = customs.find(({ name }) => foldText(name.it) === foldText(query.trim()));
    if (custom) return choiceOfCustom(custom);
    const parameter = findParameter(query);
    return parameter && isResult(parameter) ? choiceOfParameter(parameter) : null;
}

export const choiceIdOf = ({ parameterId, substance }) => parameterId ?? substance?.id;
