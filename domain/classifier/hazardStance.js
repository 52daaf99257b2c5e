import { HAZARD_PHRASES, NAMED_SUBSTANCES } from './hazardPhrases.js';

const MENTIONS = Object.entries(NAMED_SUBSTANCES).map(([name, { written }]) => ({
    name,
    pattern: new RegExp(` ${written}(?= )`, 'g'),
}));

// A verdict on the whole waste outranks a doubt, and a doubt outranks what is said of one substance.
const STANCE_BY_KIND = [
    ['condemned', 'stated'],
    ['cleared', 'denied'],
    ['open', 'open'],
    ['present', 'stated'],
    ['absent', 'denied'],
    ['clean', 'denied'],
];

export const isDenial = (kind) => kind === 'cleared' || kind === 'absent';

function tokensMatching(pattern, { tokens, line }) {
    const spans = [];
    pattern.lastIndex = 0;
    for (let match = pattern.exec(line); match; match = pattern.exec(line)) {
        const [from, to] = [match.index, pattern.lastIndex];
        spans.push(tokens.filter(({ start }) => start > from && start < to));
    }
    return spans;
}

/**
 * What a tokenised text says about hazard.
 * `stance` is stated, denied, open or silent; `kind` and `quote` give the phrase that decided it;
 * `mentioned` and `excluded` list the named substances; `kindOf` maps each token of a hazard phrase to its kind.
 */
export function readHazard(text) {
    const kindOf = new Map();
    const quotes = {};
    for (const { kind, pattern } of HAZARD_PHRASES) {
        for (const span of tokensMatching(pattern, text)) {
            if (span.some((token) => kindOf.has(token))) continue;
            span.forEach((token) => kindOf.set(token, kind));
            quotes[kind] ??= span.map(({ typed }) => typed).join(' ');
        }
    }

    const mentioned = [];
    const excluded = [];
    for (const { name, pattern } of MENTIONS) {
        const spans = tokensMatching(pattern, text);
        if (spans.length > 0) (spans.some(([token]) => isDenial(kindOf.get(token))) ? excluded : mentioned).push(name);
    }

    const [kind, stance] = STANCE_BY_KIND.find(([candidate]) => candidate in quotes) ?? [null, 'silent'];
    return { stance, kind, quote: quotes[kind], mentioned, excluded, kindOf };
}
