import { openGru } from './gru.js';
import { openMatrix } from './matrix.js';
import { NOTE_KINDS, ROLES } from './readings.js';
import { openTermTable } from './termTable.js';

const PREFIX_LENGTHS = [3, 4, 5, 7];
const SUFFIX_LENGTH = 3;
const MOST_RECENT_WORDS = 300;
/** The piece that stands for a word of which the reader knows only letters. */
export const UNKNOWN = '_';

/** Digits are told apart only by their place: "hp14" and "hp7" are one word to the reader. */
export const readerKey = (word) => word.replace(/\d+/g, '0');

/** A word's first and last letters, from which the vector of an unknown one is built. */
export const piecesOf = (key) => [
    ...PREFIX_LENGTHS.filter((length) => length <= key.length).map((length) => `${key.slice(0, length)}_`),
    ...(key.length > SUFFIX_LENGTH ? [`_${key.slice(-SUFFIX_LENGTH)}`] : []),
];

// Engines may differ in the last digit of Math.exp; rounding keeps their answers the same.
export const rounded = (chance) => Math.round(chance * 1e9) / 1e9;

function chancesOf(scores) {
    const best = Math.max(...scores);
    const odds = scores.map((score) => Math.exp(score - best));
    const total = odds.reduce((sum, own) => sum + own);
    return odds.map((own) => own / total);
}

function meanChances(names, lists) {
    const means = {};
    names.forEach((name, at) => (means[name] = rounded(lists.reduce((sum, list) => sum + list[at], 0) / lists.length)));
    return means;
}

const backwards = (list) => [...list].reverse();

/** One network: it reads the words in both directions, then judges each word and the whole note. */
function openMember(weights, { word, state, feature }) {
    const [forward, backward] = [weights.forward, weights.backward].map((gru) => openGru(gru, word, state));
    const features = openMatrix(weights.features, 2 * state);
    const roles = openMatrix(weights.roles, feature);
    const kinds = openMatrix(weights.kinds, feature + 2 * state);

    return (vectors) => {
        const ahead = forward(vectors);
        const behind = backwards(backward(backwards(vectors)));
        const found = ahead.map((own, at) => features(own.concat(behind[at])).map((value) => (value > 0 ? value : 0)));
        const strongest = found.reduce((best, own) => best.map((value, at) => (value > own[at] ? value : own[at])));
        return {
            kinds: chancesOf(kinds(strongest.concat(ahead[ahead.length - 1], behind[0]))),
            roles: found.map((own) => chancesOf(roles(own))),
        };
    };
}

/**
 * Opens the reader's weights, or throws if they are damaged. The function returned takes one token or more, and gives:
 * - `kinds`, the chance of each of NOTE_KINDS, averaged over networks that were trained apart;
 * - `leastKinds`, the lowest chance that any of them gives to each;
 * - `roles`, for each token, the chance of each of ROLES.
 */
export function openReader({ sizes, terms, members }) {
    const table = openTermTable(terms, members.length * sizes.word);
    const networks = members.map((member) => openMember(member, sizes));

    // Common words recur, and a list is read twice. A network does not multiply the same vector again.
    const recent = new Map();

    function vectorsOf({ word }) {
        const key = readerKey(word);
        if (recent.has(key)) return recent.get(key);
        const all = new Array(members.length * sizes.word).fill(0);
        if (!table.add(all, key, 1)) for (const piece of [UNKNOWN, ...piecesOf(key)]) table.add(all, piece, 1);
        const vectors = members.map((_, at) => all.slice(at * sizes.word, (at + 1) * sizes.word));
        if (recent.size === MOST_RECENT_WORDS) recent.clear();
        recent.set(key, vectors);
        return vectors;
    }

    return (tokens) => {
        const vectors = tokens.map(vectorsOf);
        const results = networks.map((network, at) => network(vectors.map((own) => own[at])));
        const kinds = results.map((result) => result.kinds);
        return {
            kinds: meanChances(NOTE_KINDS, kinds),
            leastKinds: meanChances(NOTE_KINDS, [kinds[0].map((_, at) => Math.min(...kinds.map((own) => own[at])))]),
            roles: tokens.map((_, at) =>
                meanChances(
                    ROLES,
                    results.map(({ roles }) => roles[at]),
                ),
            ),
        };
    };
}
