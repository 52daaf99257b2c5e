import { fragmentKeys, NEGATED, pairKey, STANCE } from '../domain/classifier/terms.js';
import { SETTINGS } from './settings.js';

export const isWord = (key) => /^[a-z0-9&]+$/.test(key);

export const pairsOf = (keys) => keys.slice(1).map((key, at) => pairKey(keys[at], key));

function tally(keys) {
    const counts = new Map();
    for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
    return counts;
}

const atLeast = (minimum, counts) => [...counts.keys()].filter((key) => counts.get(key) >= minimum);

/**
 * The terms that the model will know, each as a weighted sum of trainable parts. A word is made of itself, its runs of
 * letters and its concepts in the lexicon, so that what is learnt of one word passes to its kin in both languages.
 */
export function buildVocabulary(examples, lexicon) {
    const wordCounts = tally(examples.flatMap(({ keys }) => keys));
    const words = [...new Set([...wordCounts.keys(), ...lexicon.keys()])];
    const pairs = atLeast(SETTINGS.minimumPairCount, tally(examples.flatMap(({ keys }) => pairsOf(keys))));
    const fragments = new Set(
        atLeast(SETTINGS.minimumWordsPerFragment, tally(words.filter(isWord).flatMap(fragmentKeys))),
    );
    const { own, root, fragment, concept, pair } = SETTINGS.partWeights;

    function partsOfWord(key) {
        const sign = key.startsWith(NEGATED) ? NEGATED : '';
        const concepts = [...(lexicon.get(key.slice(sign.length)) ?? [])];
        const parts = [[key, own], ...concepts.map((name) => [`${sign}concept ${name}`, concept])];
        if (sign) return parts;
        return [
            ...parts,
            [`root ${key.replace(/(?:[aeio]|ing|ed)$/, '')}`, root],
            ...fragmentKeys(key)
                .filter((name) => fragments.has(name))
                .map((name) => [name, fragment]),
        ];
    }

    const recipes = [
        ...words.map((key) => [key, partsOfWord(key)]),
        ...pairs.map((key) => [key, [[key, pair]]]),
        ...[...fragments].map((key) => [key, [[key, fragment]]]),
        ...[...new Set(examples.map(({ stance }) => STANCE + stance))].map((key) => [key, [[key, own]]]),
    ];
    const partNumbers = new Map();
    const numberOf = (name) => partNumbers.get(name) ?? partNumbers.set(name, partNumbers.size).get(name);
    const terms = new Map(
        recipes.map(([key, parts]) => [
            key,
            { parts: parts.map(([name]) => numberOf(name)), weights: parts.map(([, weight]) => weight) },
        ]),
    );
    return { terms, partCount: partNumbers.size, wordCounts };
}
