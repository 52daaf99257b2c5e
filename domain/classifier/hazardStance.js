import { HAZARD_PHRASES, markSubstances, wholeWords } from './hazardPhrases.js';
import { NAMED_SUBSTANCES, OTHER_SUBSTANCE } from './hazardWords.js';

const MENTIONS = Object.entries(NAMED_SUBSTANCES).map(([name, { written }]) => [name, wholeWords(written)]);
const OTHER_MENTION = wholeWords(OTHER_SUBSTANCE);

// The first kind found decides. A verdict on the whole waste outranks a doubt, and a doubt outranks a suspicion.
const STANCES = {
    exceeded: 'stated',
    excepted: 'stated',
    cleared: 'denied',
    open: 'open',
    declared: 'stated',
    below: 'denied',
    present: 'stated',
    absent: 'denied',
    clean: 'denied',
};
// These settle nothing while another substance stands undenied: "no asbestos, strong diesel smell".
export const isPartialDenial = (kind) => kind === 'below' || kind === 'absent' || kind === 'clean';

/** Naming one of these keeps the hazard in play, whatever else the text says of the waste as a whole. */
export const GRAVE_SUBSTANCES = ['asbestos', 'pcb'];

export const isDenial = (kind) => kind === 'cleared' || kind === 'below' || kind === 'absent';

function tokensMatching(pattern, { tokens, line }) {
    const spans = [];
    pattern.lastIndex = 0;
    for (let match = pattern.exec(line); match; match = pattern.exec(line)) {
        const [from, to] = [match.index, pattern.lastIndex];
        spans.push(tokens.filter(({ start }) => start > from && start < to));
    }
    return spans;
}

function findPhrases({ tokens, line, quoteOf }) {
    const text = { tokens, line: markSubstances(line) };
    const phraseOf = new Map();
    const quotes = {};
    for (const { kind, pattern } of HAZARD_PHRASES) {
        for (const span of tokensMatching(pattern, text)) {
            if (span.some((token) => phraseOf.has(token))) continue;
            const quote = quoteOf(span);
            span.forEach((token) => phraseOf.set(token, { kind, quote }));
            quotes[kind] ??= quote;
        }
    }
    return { phraseOf, quotes };
}

function findSubstances(text, phraseOf) {
    const isDenied = ([token]) => isDenial(phraseOf.get(token)?.kind);
    const mentioned = [];
    const excluded = [];
    for (const [name, pattern] of MENTIONS) {
        const spans = tokensMatching(pattern, text);
        if (spans.length > 0) (spans.some(isDenied) ? excluded : mentioned).push(name);
    }
    if (!tokensMatching(OTHER_MENTION, text).every(isDenied)) mentioned.push('other');
    return { mentioned, excluded };
}

/**
 * What a tokenised text says about hazard.
 * - `stance` is stated, denied, open or silent; `kind` and `quote` give the phrase that decided it.
 * - `contested` is true of a denial that another phrase puts in doubt.
 * - `mentioned` and `excluded` list the substances that it names without and with a denial.
 * - `phraseOf` maps each token of a hazard phrase to that phrase's `kind` and `quote`.
 */
export function readHazard(text) {
    const { phraseOf, quotes } = findPhrases(text);
    const { mentioned, excluded } = findSubstances(text, phraseOf);
    const kind = Object.keys(STANCES).find(
        (found) => found in quotes && (mentioned.length === 0 || !isPartialDenial(found)),
    );
    const stance = STANCES[kind] ?? 'silent';
    const isDoubted = ['open', 'declared', 'present'].some((other) => other in quotes);
    const contested = stance === 'denied' && (isDoubted || GRAVE_SUBSTANCES.some((name) => mentioned.includes(name)));
    return { stance, kind, quote: quotes[kind], contested, mentioned, excluded, phraseOf };
}
