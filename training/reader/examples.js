// An example is { words, kinds, roles }. `kinds`, and each word's entry in `roles`, hold the outputs that may be right.
import { findEntry } from '../../domain/catalogue/entries.js';
import { NO_WASTE, NOTE_KINDS, ROLES, STANCES } from '../../domain/classifier/readings.js';
import { tokenise } from '../../domain/classifier/tokens.js';

const JOINERS = [',', ',', ',', ',', ';', '+', '/', '-', '.'];
const LAST_JOINERS = ['e', 'and'];
const PAUSES = [',', ';', '.', ':'];
const LONGEST_NAME = 7;
const LONGEST_LISTED_NAME = 4;
const FURTHER_REMARK = 0.4;
const DICTATED_LIST = 0.3;

const isJoiner = (word) => JOINERS.includes(word) || LAST_JOINERS.includes(word) || PAUSES.includes(word);
const bitsOf = (all, names) => names.reduce((bits, name) => bits | (1 << all.indexOf(name)), 0);
const kindsOf = (...names) => bitsOf(NOTE_KINDS, names);
const rolesOf = (...names) => bitsOf(ROLES, names);
const ROLE_BITS = {
    context: rolesOf('context'),
    aside: rolesOf('aside'),
    clause: rolesOf('clause'),
    unknown: rolesOf(...ROLES),
};

function rolesIn({ role, words }) {
    if (role === 'waste') return words.map((_, at) => rolesOf(at === 0 ? 'wasteStart' : 'waste'));
    // A corpus phrase starts with its waste, and may go on to its origin or its hazard.
    if (role === 'name') return words.map((_, at) => rolesOf('context', at === 0 ? 'wasteStart' : 'waste'));
    if (role === 'phrase') return words.map(() => rolesOf('context', 'wasteStart', 'waste', 'clause'));
    return words.map(() => ROLE_BITS[role]);
}

const unpunctuated = (spans) =>
    spans.map((span) => ({ ...span, words: span.words.filter((word) => !PAUSES.includes(word)) }));

const exampleOf = (kinds, spans) => ({
    kinds,
    words: spans.flatMap(({ words }) => words),
    roles: spans.flatMap(rolesIn),
});

/** The words that sentences use mostly to speak of hazard. A phrase with none of them is silent on it. */
function hazardWords(sentences) {
    const balance = new Map();
    for (const { role, words } of sentences.filter(({ codes }) => codes.length > 0).flatMap(({ spans }) => spans)) {
        for (const word of words) balance.set(word, (balance.get(word) ?? 0) + (role === 'clause' ? 1 : -2));
    }
    return new Set([...balance.keys()].filter((word) => balance.get(word) > 0));
}

/**
 * Returns a function that makes one pass's examples. Each pass varies the sentences afresh, and borrows names of
 * wastes from the corpus, so that the reader learns the shape of a note rather than its nouns.
 */
export function exampleMaker(sentences, corpusPhrases, shares, random) {
    const hazardous = hazardWords(sentences);
    const phrases = corpusPhrases.map(({ text, label }) => {
        const words = tokenise(text).map(({ word }) => word);
        return { words, label, isPlain: label !== NO_WASTE && !words.some((word) => hazardous.has(word)) };
    });
    const names = phrases.filter(
        ({ words, isPlain }) => isPlain && words.length <= LONGEST_NAME && !words.some((word) => PAUSES.includes(word)),
    );
    const shortNames = names.filter(({ words }) => words.length <= LONGEST_LISTED_NAME && !words.some(isJoiner));
    const shortNotes = sentences.filter(({ codes, spans }) => {
        const words = spans.flatMap((span) => span.words);
        const isPlain = spans.every(({ role }) => role !== 'aside') && !words.some(isJoiner);
        return codes.length === 1 && isPlain && spans[0].role === 'waste' && words.length <= LONGEST_NAME;
    });
    const chatter = phrases.filter(({ label }) => label === NO_WASTE);
    const remarks = [...chatter, ...sentences.filter(({ kind }) => kind === NO_WASTE).map(({ spans }) => spans[0])];
    const chance = (share) => random.next() < share;

    /** Some spans between remarks that have nothing to do with them, as in a message. */
    function amidChatter(spans) {
        const [remark, stop] = [random.pick(remarks).words, random.pick(PAUSES)];
        const longer = chance(0.5)
            ? [{ role: 'aside', words: [...remark, stop] }, ...spans]
            : [...spans, { role: 'aside', words: [stop, ...remark] }];
        return chance(FURTHER_REMARK) ? amidChatter(longer) : longer;
    }

    function fromSentence({ kind, codes, spans }) {
        const isMarked = codes.length > 0 || spans.length > 1;
        if (!isMarked) {
            // Unmarked sentences do not tell a verdict from a partial denial.
            return exampleOf(kind === 'no' ? kindsOf('no', 'part') : kindsOf(kind), [{ ...spans[0], role: 'unknown' }]);
        }
        const isRenamed = chance(shares.renamed);
        let varied = spans.map((span) => {
            if (span.role !== 'waste' || !isRenamed) return span;
            if (kind === 'several') return { role: 'waste', words: random.pick(shortNames).words };
            return { role: 'name', words: random.pick(names).words };
        });
        if (chance(shares.chatty)) varied = amidChatter(varied);
        if (chance(shares.unpunctuated)) varied = unpunctuated(varied);
        return exampleOf(kindsOf(kind), varied);
    }

    function fromPhrase({ words, label, isPlain }) {
        if (label === NO_WASTE) return exampleOf(kindsOf(NO_WASTE), [{ role: 'unknown', words }]);
        const contrary = findEntry(label).hazardous ? 'no' : 'yes';
        const stances = isPlain ? ['silent'] : STANCES.filter((stance) => stance !== contrary);
        const spans = [{ role: 'phrase', words }];
        return exampleOf(kindsOf(...stances), chance(shares.chatty) ? amidChatter(spans) : spans);
    }

    function list() {
        const joiner = random.pick(JOINERS);
        const count = 2 + Math.floor(random.next() * random.next() * 7);
        const spans = Array.from({ length: count }, (_, at) => [
            { role: 'context', words: [at === count - 1 && chance(0.5) ? random.pick(LAST_JOINERS) : joiner] },
            ...(chance(0.5)
                ? random.pick(shortNotes).spans
                : [{ role: 'waste', words: random.pick(shortNames).words }]),
        ]);
        const listed = spans.flat().slice(1);
        return exampleOf(kindsOf('several'), count > 2 && chance(DICTATED_LIST) ? unpunctuated(listed) : listed);
    }

    const some = (share, make) => Array.from({ length: Math.round(share * sentences.length) }, make);
    return () =>
        [
            ...sentences.map((sentence) => ({ ...fromSentence(sentence), sentence })),
            ...some(shares.phrases, () => fromPhrase(random.pick(phrases))),
            ...some(shares.chatter, () => fromPhrase(random.pick(chatter))),
            ...some(shares.lists, list),
        ].filter(({ words }) => words.length > 0);
}
