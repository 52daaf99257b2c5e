import { citationLabel } from './citations.js';
import { openRanker } from './ranker.js';

export const LONGEST_QUESTION = 500;

const MOST_CITATIONS = 3;
// The less a question sounds like waste law, the better a passage must match it.
const LEAST_CONFIDENCE = { reference: 2.5, wasteLaw: 2.5, subjects: 4.5, other: 5 };
const LEAST_SHARE_OF_BEST = 0.45;

let ranker;

/** Builds the index, once. The chat calls it on opening, so that the first answer is as quick as the rest. */
export const prepareAssistant = () => (ranker ??= openRanker());

function isAnswerable({ matches, kinds }) {
    const least = Math.min(...[...kinds].map((kind) => LEAST_CONFIDENCE[kind] ?? LEAST_CONFIDENCE.other));
    return !kinds.has('uncovered') && matches.some(({ score, coverage }) => score * Math.sqrt(coverage) >= least);
}

const sameArticle = (a, b) => a.lawId === b.lawId && a.article === b.article;

function bestOfEachArticle(matches) {
    const passages = matches
        .filter(({ score }) => score >= LEAST_SHARE_OF_BEST * matches[0].score)
        .map(({ passage }) => passage);
    return passages.filter((passage) => passages.find(({ place }) => sameArticle(place, passage.place)) === passage);
}

/**
 * `{ text, citations }`, each citation with the `title` and `text` of its passage; or null when nothing matches well.
 * The answer only quotes the library. Without a `language`, it is in the language of the question.
 */
export function answerQuestion(question, language) {
    const { rank, languageOf } = prepareAssistant();
    const ranking = rank(question);
    if (!isAnswerable(ranking)) return null;

    const spoken = language ?? languageOf(question);
    const citations = bestOfEachArticle(ranking.matches)
        .slice(0, MOST_CITATIONS)
        .map(({ place, asOf, title, text }) => ({ ...place, asOf, title: title[spoken], text: text[spoken] }));
    const paragraphs = citations.map((citation) => `${citationLabel(citation, spoken)}: ${citation.text}`);
    return { text: paragraphs.join('\n\n'), citations };
}
