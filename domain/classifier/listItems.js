import { likeliestOf } from './note.js';
import { ROLES } from './readings.js';
import { carriesMeaning } from './terms.js';

const SEPARATORS = [',', ';', '.', '+', '/', '-', ':', 'e', 'ed', 'and', 'piu', 'plus'];

const isSeparator = ({ word }) => SEPARATORS.includes(word);
const roleOf = ({ roles }) => likeliestOf(ROLES, roles);
const namesWaste = ({ roles }) => roles.wasteStart + roles.waste > 0.5;

/** The positions at which a waste's name starts. */
function startsIn(tokens) {
    const starts = [];
    let isBracketed = false;
    tokens.forEach((token, at) => {
        // Brackets after a name say more about that waste.
        if (token.word === '(' || token.word === ')') isBracketed = token.word === '(' && starts.length > 0;
        if (isBracketed || !namesWaste(token) || isSeparator(token)) return;
        const since = tokens.slice(starts[starts.length - 1] ?? 0, at);
        const isParted = since.some((other) => isSeparator(other) && roleOf(other) !== 'waste');
        const isNew = roleOf(token) === 'wasteStart' ? since.some(({ word }) => carriesMeaning(word)) : isParted;
        if (starts.length === 0 || isNew) starts.push(at);
    });
    return starts;
}

/** An item takes what leads up to its name, such as "due fusti di", from the last separator on. */
function cutBefore(tokens, start, earliest) {
    for (let at = start - 1; at >= earliest; at--) {
        if (isSeparator(tokens[at])) return at + 1;
        if (namesWaste(tokens[at])) return start;
    }
    return earliest;
}

function trimmed(tokens) {
    let end = tokens.length;
    while (end > 1 && isSeparator(tokens[end - 1])) end--;
    return tokens.slice(0, end);
}

/** Splits a list of wastes into the tokens of each of its `items`, and those of the `heading` that they share. */
export function splitList(tokens) {
    const starts = startsIn(tokens);
    const cuts = starts.map((start, at) => cutBefore(tokens, start, at === 0 ? 0 : starts[at - 1] + 1));
    return {
        heading: tokens.slice(0, cuts[0]),
        items: cuts.map((cut, at) => trimmed(tokens.slice(cut, cuts[at + 1]))),
    };
}
