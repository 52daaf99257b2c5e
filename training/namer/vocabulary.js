import { fragmentKeys, NEGATED, pairKey, rootOf, STANCE } from '../../domain/classifier/terms.js';
import { numberParts, tally } from '../parts.js';

export const isWord = (key) => /^[a-z0-9&]+$/.test(key);

export const pairsOf = (words) =>
    words.slice(1).map(({ key, weight }, at) => ({
        key: pairKey(words[at].key, key),
        weight: (words[at].weight + weight) / 2,
    }));

const keysOf = (words) => words.map(({ key }) => key);
const atLeast = (minimum, counts) => [...counts.keys()].filter((key) => counts.get(key) >= minimum);

/**
 * The terms that the model will know, each as a weighted sum of trainable parts. A word is made of itself, its runs of
 * letters and its concepts in the lexicon, so that what is learnt of one word passes to its kin in both languages.
 */
export function buildVocabulary(examples, lexicon, settings) {
    const wordCounts = tally(examples.flatMap(({ words }) => keysOf(words)));
    const isKept = (key) => isWord(key) || wordCounts.get(key) >= settings.minimumPairCount;
    const words = [...new Set([...[...wordCounts.keys()].filter(isKept), ...lexicon.keys()])];
    const pairs = atLeast(settings.minimumPairCount, tally(examples.flatMap(({ words }) => keysOf(pairsOf(words)))));
    const fragments = new Set(
        atLeast(settings.minimumWordsPerFragment, tally(words.filter(isWord).flatMap(fragmentKeys))),
    );
    const { own, root, fragment, concept, pair } = settings.partWeights;

    function partsOfWord(key) {
        const sign = key.startsWith(NEGATED) ? NEGATED : '';
        const concepts = [...(lexicon.get(key.slice(sign.length)) ?? [])];
        const parts = [[key, own], ...concepts.map((name) => [`${sign}concept ${name}`, concept])];
        if (sign) return parts;
        return [
            ...parts,
            [`root ${rootOf(key)}`, root],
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
    return { ...numberParts(recipes), wordCounts };
}
