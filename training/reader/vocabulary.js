import { piecesOf, readerKey, UNKNOWN } from '../../domain/classifier/reader.js';
import { tokenise } from '../../domain/classifier/tokens.js';
import { stem } from '../../domain/stem.js';
import { numberParts, tally } from '../parts.js';

/**
 * The words and pieces that the reader will know, each as a sum of trainable parts. A word is made of itself, its stem,
 * its first and last letters, and its concepts in the lexicon.
 */
export function buildVocabulary({ sentences, phrases, lexicon }, { minimumCount, phraseCountWeight }) {
    const keysIn = (texts) => texts.flatMap(({ text }) => tokenise(text).map(({ word }) => readerKey(word)));
    const counts = tally(keysIn(sentences));
    for (const [key, count] of tally(keysIn(phrases)))
        counts.set(key, (counts.get(key) ?? 0) + count * phraseCountWeight);
    const words = [...counts.keys()].filter((key) => counts.get(key) >= minimumCount || lexicon.has(stem(key)));
    const wordsByPiece = tally([...counts.keys()].flatMap(piecesOf));
    const knownPieces = new Set(words.flatMap(piecesOf).filter((piece) => wordsByPiece.get(piece) >= 4));

    const letterParts = (key) => piecesOf(key).filter((piece) => knownPieces.has(piece));
    const meaningParts = (key) => [
        key,
        `stem ${stem(key)}`,
        ...[...(lexicon.get(stem(key)) ?? [])].map((concept) => `concept ${concept}`),
    ];
    const { terms, partCount } = numberParts([
        ...words.map((key) => [key, [...meaningParts(key), ...letterParts(key)].map((part) => [part, 1])]),
        ...[UNKNOWN, ...knownPieces].map((piece) => [piece, [[piece, 1]]]),
    ]);

    const cached = (make) => {
        const made = new Map();
        return (word) => made.get(word) ?? made.set(word, make(word)).get(word);
    };
    const partsIfUnknown = cached((word) =>
        [UNKNOWN, ...letterParts(readerKey(word))].map((piece) => terms.get(piece).parts[0]),
    );
    const partsOf = cached((word) => terms.get(readerKey(word))?.parts ?? partsIfUnknown(word));
    return { terms, partCount, partsOf, partsIfUnknown, countOf: cached((word) => counts.get(readerKey(word)) ?? 0) };
}
