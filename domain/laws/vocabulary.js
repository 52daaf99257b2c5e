import load from '../../data/laws/load.cjs';
import { correctSpelling, shelveWords } from '../spelling.js';
import { foldedWords, foldText } from '../text.js';
import { sharedForm } from '../wordSearch.js';

const STEM_LENGTH = 6;
const SHORTEST_PREFIX = 3;
const SHORTEST_CORRECTED = 6;
const NONE = [];
// An act, an article, a hazard property, a hazard statement, or a recovery or disposal operation.
const REFERENCE = /^(?:act|art|hp|h|euh|r|d)\d/;

// Cut short, one stem also serves a verb and its noun: "compilare" and "compilazione".
const stemOf = (word) => (/\d/.test(word) ? word : sharedForm(word).slice(0, STEM_LENGTH));

/** Folded words, with "152/2006", "art. 185-bis" and "HP 7" each made one word. */
const wordsOf = (text) =>
    foldedWords(
        foldText(text)
            .replace(/\b(\d{1,4})(?:\/| del | of )(?:19|20)?(\d{2,4})\b/g, 'act$1of$2')
            .replace(/\b(?:art\w*\W*)?(\d+)\W?(bis|ter|quater|quinquies|septies|undecies)\b/g, 'art$1$2')
            .replace(/\bart(?:t|s|icol[oi]|icles?)?\W*(?=\d)/g, 'art')
            .replace(/\bhp\W?0?(?=\d)/g, 'hp')
            .replace(/m³/g, ' m3'),
    );

const fits = (pattern, word = '') => (pattern.endsWith('*') ? word.startsWith(pattern.slice(0, -1)) : pattern === word);

const append = (map, key, value) => map.set(key, [...(map.get(key) ?? NONE), value]);

/**
 * Reads text as units of meaning. A unit is `{ stem?, concepts }`: "eternit", "amianto" and "asbestos" have different
 * stems and one concept. In the vocabulary, a final * stands for any ending.
 */
export function openVocabulary() {
    const { ignored, narrow, ...kinds } = load.vocabulary();
    const ignoredIn = { it: new Set(ignored.it.split(' ')), en: new Set(ignored.en.split(' ')) };
    const narrowConcepts = new Set(narrow.split(' ').map((name) => `#${name}`));
    const kindOf = new Map();
    const entriesByFirstWord = new Map();
    for (const [kind, concepts] of Object.entries(kinds)) {
        for (const [name, entries] of Object.entries(concepts)) {
            const concept = `#${name}`;
            kindOf.set(concept, kind);
            for (const entry of entries.split(', ')) {
                const [first, ...rest] = entry.split(' ');
                append(entriesByFirstWord, first, { concept, rest });
            }
        }
    }

    function describe(word) {
        const entries = [...(entriesByFirstWord.get(word) ?? NONE)];
        for (let length = word.length; length >= SHORTEST_PREFIX; length--) {
            entries.push(...(entriesByFirstWord.get(`${word.slice(0, length)}*`) ?? NONE));
        }
        const isIgnored = ignoredIn.it.has(word) || ignoredIn.en.has(word);
        return {
            phrases: entries.filter(({ rest }) => rest.length > 0).sort((a, b) => b.rest.length - a.rest.length),
            stem: isIgnored ? undefined : stemOf(word),
            concepts: [...new Set(entries.filter(({ rest }) => rest.length === 0).map(({ concept }) => concept))],
        };
    }

    const libraryWords = new Map();
    function remember(word) {
        if (!libraryWords.has(word)) libraryWords.set(word, describe(word));
        return libraryWords.get(word);
    }

    function unitsOf(words, lookUp) {
        const units = [];
        for (let at = 0; at < words.length; at++) {
            const unit = lookUp(words[at]);
            const phrase = unit.phrases.find(({ rest }) => rest.every((part, i) => fits(part, words[at + 1 + i])));
            if (phrase) {
                const inPhrase = words.slice(at, at + 1 + phrase.rest.length);
                units.push(...inPhrase.map((word) => ({ stem: lookUp(word).stem, concepts: NONE, inPhrase: true })));
                units.push({ concepts: [phrase.concept] });
                at += phrase.rest.length;
            } else if (unit.stem || unit.concepts.length > 0) units.push(unit);
        }
        return units;
    }

    let spellings;
    /** Only towards a word with a concept, so that an unrelated word is not bent into the library's. */
    function corrected(word) {
        const { stem, concepts } = describe(word);
        if (word.length < SHORTEST_CORRECTED || !stem || concepts.length > 0 || libraryWords.has(word)) return word;
        spellings ??= shelveWords(
            [...libraryWords.keys()].filter((known) => libraryWords.get(known).concepts.length > 0),
        );
        return correctSpelling(word, spellings) ?? word;
    }

    return {
        /** The vocabulary's section for a concept; `reference` or `plain` for any other word. */
        kindOf: (meaning) => kindOf.get(meaning) ?? (REFERENCE.test(meaning) ? 'reference' : 'plain'),
        isNarrow: (meaning) => narrowConcepts.has(meaning),
        readLibrary: (text) => unitsOf(wordsOf(text), remember),
        readQuestion: (text) => unitsOf(wordsOf(text).map(corrected), describe),

        /** The language whose small words the text uses more; Italian when nothing tells. */
        languageOf(text) {
            const count = (language) => foldedWords(text).filter((word) => ignoredIn[language].has(word)).length;
            return count('en') > count('it') ? 'en' : 'it';
        },
    };
}
