import { allPassages } from './passages.js';
import { openVocabulary } from './vocabulary.js';

// How much one occurrence of a term counts, by where it stands in a passage.
const IN_PHRASING = 1;
const IN_TEXT = 0.35;
const IN_CONTEXT = 0.5;
const IN_ARTICLE_NUMBER = 8;
const SATURATION = 0.9;

// A word that has a concept counts mostly through it. Its own stem only tells close passages apart.
const STEM_SHARE = 0.25;
const KIND_WEIGHTS = { reference: 2, wasteLaw: 1.3, subjects: 1.3, aspects: 1, plain: 0.7 };
const PHRASING_BONUS = 0.5;
const UNASKED_DEFINITION = 0.65;
const UNASKED_PENALTY = 0.8;
const UNASKED_SUBJECT = 0.7;
const SECONDARY = 0.9;
const SHORTLIST = 25;

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const meaningsOf = ({ stem, concepts, inPhrase }) => (concepts.length > 0 || inPhrase ? concepts : [stem]);

function indexPassage(passage, vocabulary, postings) {
    const counts = new Map();
    const add = (term, weight) => counts.set(term, (counts.get(term) ?? 0) + weight);
    function read(text, weight) {
        const units = vocabulary.readLibrary(text);
        for (const { stem, concepts } of units) {
            if (stem) add(stem, weight);
            for (const concept of concepts) add(concept, weight);
        }
        return units;
    }

    const phrasings = passage.phrasings.map((phrasing) => read(phrasing, IN_PHRASING));
    const heading = [...phrasings.slice(0, 2).flat(), ...read(passage.context, IN_CONTEXT)].flatMap(meaningsOf);
    const indexed = { passage, phrasings, heading };
    read(`${passage.text.it} ${passage.text.en}`, IN_TEXT);
    const { article, paragraph = '' } = passage.place;
    read(/^\d/.test(article) ? `art ${article}` : `${article} ${paragraph.match(/HP\d+/g) ?? ''}`, IN_ARTICLE_NUMBER);

    counts.forEach((count, term) => {
        if (!postings.has(term)) postings.set(term, new Map());
        postings.get(term).set(indexed, count / (count + SATURATION));
    });
}

/** Indexes the library. Terms are weighted by rarity, as in BM25, with a bonus for echoing one phrasing closely. */
export function openRanker() {
    const vocabulary = openVocabulary();
    const passages = allPassages();
    const postings = new Map();
    for (const passage of passages) indexPassage(passage, vocabulary, postings);

    // A passing mention makes a term less common than a passage about it does.
    const spread = (term) => sum([...(postings.get(term)?.values() ?? [])]);
    const rarities = new Map(
        [...postings.keys()].map((term) => [term, Math.log(passages.length / (1 + spread(term)))]),
    );
    const rarity = (term) => rarities.get(term) ?? 0;
    const weightOf = (meaning) => rarity(meaning) * KIND_WEIGHTS[vocabulary.kindOf(meaning)];

    function phrasingEcho({ phrasings }, meanings) {
        const echoes = phrasings.map((units) => {
            const own = [...new Set(units.flatMap(meaningsOf))];
            const shared = sum(own.filter((meaning) => meanings.has(meaning)).map(weightOf));
            return shared && (shared * shared) / sum(own.map(weightOf));
        });
        return Math.max(...echoes);
    }

    /** Marks down a passage about something that was not asked: a definition, a penalty, or one kind of waste. */
    function fitness({ passage, heading }, meanings) {
        const lacks = (concept) => !meanings.has(concept);
        const narrowSubjects = heading.filter(vocabulary.isNarrow);
        return (
            (passage.isDefinition && lacks('#definition') ? UNASKED_DEFINITION : 1) *
            (heading.includes('#penalty') && lacks('#penalty') ? UNASKED_PENALTY : 1) *
            (narrowSubjects.length > 0 && narrowSubjects.every(lacks) ? UNASKED_SUBJECT : 1) *
            (passage.isSecondary ? SECONDARY : 1)
        );
    }

    /** The question's `units` and its `matches`, best first. `holds` tells whether a match's passage has a term. */
    function rank(question) {
        const units = vocabulary.readQuestion(question);
        const meanings = new Set(units.flatMap(meaningsOf));
        const scores = new Map();
        const credit = (term, weight) =>
            postings
                .get(term)
                ?.forEach((strength, indexed) => scores.set(indexed, (scores.get(indexed) ?? 0) + weight * strength));

        for (const meaning of meanings) credit(meaning, weightOf(meaning));
        for (const stem of new Set(units.map((unit) => unit.stem))) {
            if (!meanings.has(stem)) credit(stem, STEM_SHARE * rarity(stem));
        }

        const matches = [...scores]
            .sort(([, a], [, b]) => b - a)
            .slice(0, SHORTLIST)
            .map(([indexed, score]) => ({
                ...indexed,
                score: (score + PHRASING_BONUS * phrasingEcho(indexed, meanings)) * fitness(indexed, meanings),
                holds: (term) => postings.get(term)?.has(indexed) ?? false,
            }));
        return { units, matches: matches.sort((a, b) => b.score - a.score) };
    }

    return { rank, weightOf, kindOf: vocabulary.kindOf, languageOf: vocabulary.languageOf };
}
