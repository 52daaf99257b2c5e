const SHORTEST = 4;

/** True if one letter added, dropped, changed or swapped with the next turns `typed` into `word`. */
function isOneSlipFrom(typed, word) {
    let at = 0;
    while (at < typed.length && typed[at] === word[at]) at++;
    if (typed.length > word.length) return typed.slice(at + 1) === word.slice(at);
    if (typed.length < word.length) return typed.slice(at) === word.slice(at + 1);
    if (typed.slice(at + 1) === word.slice(at + 1)) return true;
    return typed[at] === word[at + 1] && typed[at + 1] === word[at] && typed.slice(at + 2) === word.slice(at + 2);
}

/** Slips seldom hit the first letter, so words are shelved by it and by their length. */
export const shelfOf = (word, length = word.length) => word[0] + length;

/** The known word one slip away, if any. Each shelf of `spellings` lists its words, most frequent first. */
export function correctSpelling(typed, spellings) {
    if (typed.length < SHORTEST) return undefined;
    for (const length of [typed.length + 1, typed.length, typed.length - 1]) {
        const match = spellings[shelfOf(typed, length)]?.split(' ').find((word) => isOneSlipFrom(typed, word));
        if (match) return match;
    }
    return undefined;
}

/** Shelves for `correctSpelling`, from words in order of preference. */
export function shelveWords(words) {
    const shelves = {};
    for (const word of words) shelves[shelfOf(word)] = `${shelves[shelfOf(word)] ?? ''} ${word}`.trim();
    return shelves;
}
