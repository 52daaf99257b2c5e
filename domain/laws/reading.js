import { allTerms } from './glossary.js';
import { keyPointsOf } from './library.js';

const partsOf = (list) => list?.split(', ') ?? [];

const sharesPart = (cited, own) => partsOf(cited).some((part) => partsOf(own).includes(part));

const isAt = (citation, { article, paragraph, letter }) =>
    article === citation.article && paragraph === citation.paragraph && letter === citation.letter;

function closestPoint(points, { article, paragraph, letter }) {
    const closeness = (point) => sharesPart(paragraph, point.paragraph) + sharesPart(letter, point.letter);
    return points.filter((point) => point.article === article).sort((a, b) => closeness(b) - closeness(a))[0];
}

/**
 * An act's key `points`, and the one that is `cited`, if any. A definition that only the glossary holds is shown
 * beside its article, so that a citation always leads to the words that it promised.
 */
export function readingFor(citation) {
    const points = keyPointsOf(citation.lawId);
    const exact = points.find((point) => isAt(citation, point));
    if (exact) return { points, cited: exact };

    const closest = closestPoint(points, citation);
    const entry = allTerms().find(({ source }) => source.lawId === citation.lawId && isAt(citation, source));
    if (!entry) return { points, cited: closest };

    const cited = { ...entry.source, title: entry.term, text: entry.definition };
    const after = points.indexOf(closest) + 1;
    return { points: [...points.slice(0, after), cited, ...points.slice(after)], cited };
}
