import { likeliestOf } from './note.js';
import { ROLES } from './readings.js';
import { carriesMeaning } from './terms.js';

const SEPARATORS = [',', ';', '.', '+', '/', '-', ':', 'e', 'ed', 'and', 'piu', 'plus'];

const LINKS = ['di', 'del', 'della', 'dell', 'd', 'da', 'al', 'in', 'of'];
const ANDS = ['e', 'ed', 'and'];
const COMMAS = [',', ';'];
const LONGEST_BARE_NAME = 3;
// After a separator, a word with this much chance of starting a waste's name does so.
const START_CHANCE = 0.1;

const isSeparator = ({ word }) => SEPARATORS.includes(word);
const roleOf = ({ roles }) => likeliestOf(ROLES, roles);
const namesWaste = ({ roles }) => roles.wasteStart + roles.waste > 0.5;

/** True for three short names or more between commas, with no word on how they are kept: "carta, vetro, legno". */
export function isBareList(tokens) {
    const lengths = [0];
    for (const token of tokens) {
        if (COMMAS.includes(token.word)) lengths.push(0);
        else if (token.word === ':' || (carriesMeaning(token.word) && !namesWaste(token))) return false;
        else if (carriesMeaning(token.word)) lengths[lengths.length - 1]++;
    }
    return lengths.length > 2 && lengths.every((length) => length <= LONGEST_BARE_NAME);
}

/** The positions at which a waste's name starts. */
function startsIn(tokens) {
    const starts = [];
    const isBare = isBareList(tokens);
    let isBracketed = false;
    tokens.forEach((token, at) => {
        // Brackets after a name say more about that waste.
        if (token.word === '(' || token.word === ')') isBracketed = token.word === '(' && starts.length > 0;
        if (isBracketed || !namesWaste(token) || isSeparator(token)) return;
        if (at > 1 && LINKS.includes(tokens[at - 1].word) && namesWaste(tokens[at - 2])) return;
        if (LINKS.includes(token.word)) return;
        const since = tokens.slice(starts[starts.length - 1] ?? 0, at);
        const isParted = since.some((other) => isSeparator(other) && roleOf(other) !== 'waste');
        const isNew = roleOf(token) === 'wasteStart' ? since.some(({ word }) => carriesMeaning(word)) : isParted;
        const isNext = at > 0 && isSeparator(tokens[at - 1]) && token.roles.wasteStart >= START_CHANCE;
        const isListed = isBare && COMMAS.includes(tokens[at - 1]?.word);
        if (starts.length === 0 || isNew || isNext || isListed) starts.push(at);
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

/** Joins neighbouring items that are the same waste, unless a mark parts them: "stracci e guanti sporchi". */
export function joinItems(tokens, items, isSameAsLast) {
    const joined = [];
    items.forEach((item, at) => {
        const last = joined[joined.length - 1];
        const gap = last && tokens.slice(tokens.indexOf(last[last.length - 1]) + 1, tokens.indexOf(item[0]));
        const isJoined = gap?.every(({ word }) => ANDS.includes(word)) && isSameAsLast(at);
        joined.push(isJoined ? [...joined.pop(), ...gap, ...item] : item);
    });
    return joined;
}
