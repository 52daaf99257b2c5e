import { searchLine } from '../wordSearch.js';
import { citationLabel } from './citations.js';
import { allTerms } from './glossary.js';
import { openRanker } from './ranker.js';
import { relevanceOf, relevanceSigns } from './relevance.js';

export const LONGEST_QUESTION = 500;

const MOST_CITATIONS = 3;
const LEAST_SHARE_OF_BEST = 0.45;

let ranker;
let termNames;

/** Builds the index, once. The chat calls it on opening, so that the first answer is as quick as the rest. */
export const prepareAssistant = () => (ranker ??= openRanker());

// What comes before the last comma, colon or full stop is often the asker's circumstances.
const lastClause = (question) => question.replace(/^.*\w{2}[^\w\s]?[,;:.]\s+(?=\D.{15})/s, '');

/** Too short for the signs of relevance to tell, as "miscelazione" is, but the whole name of a defined term. */
const isTerm = (question) =>
    (termNames ??= new Set(allTerms().flatMap(({ term }) => [searchLine(term.it), searchLine(term.en)]))).has(
        searchLine(question),
    );

function isAnswerable(question, ranking) {
    const isRelevant = (ranked) => relevanceOf(relevanceSigns(ranker, ranked)) > 0;
    if (isTerm(question)) return ranking.matches.length > 0;
    return isRelevant(ranking) || (lastClause(question) !== question && isRelevant(ranker.rank(lastClause(question))));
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
    if (!isAnswerable(question, ranking)) return null;

    const spoken = language ?? languageOf(question);
    const citations = bestOfEachArticle(ranking.matches)
        .slice(0, MOST_CITATIONS)
        .map(({ place, asOf, title, text }) => ({ ...place, asOf, title: title[spoken], text: text[spoken] }));
    const paragraphs = citations.map((citation) => `${citationLabel(citation, spoken)}: ${citation.text}`);
    return { text: paragraphs.join('\n\n'), citations };
}
