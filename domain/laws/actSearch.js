import { foldText } from '../text.js';
import { formOrStartTest, searchLine, searchWords } from '../wordSearch.js';

// "art. 185 bis", "185-bis" or "185", then perhaps a paragraph and words.
const ARTICLE = /^(?:art\w*\W*)?(\d+)(?:\W*(bis|ter|qua\w+|\w+ies)\b)?(?:\W*(?:c|comma|par\w*)\W*\d+|\(\d+\))?(.*)$/s;

const lines = new WeakMap();

function linesOf(point) {
    if (!lines.has(point)) {
        const title = searchLine(point.article, point.title.it, point.title.en);
        lines.set(point, { title, whole: title + searchLine(point.text.it, point.text.en) });
    }
    return lines.get(point);
}

function pointsHolding(points, text) {
    const tests = searchWords(text).map(formOrStartTest);
    if (tests.length === 0) return points;
    const holdsAll = (line) => tests.every((holds) => holds(line));
    const found = points.filter((point) => holdsAll(linesOf(point).whole));
    return [...new Set([...found.filter((point) => holdsAll(linesOf(point).title)), ...found])];
}

/**
 * The key points of one act that match a query. A number names an article, and brings its "bis" and "ter" along.
 * Words are sought in both languages, and points with them in the title come first.
 */
export function searchPoints(points, query) {
    const folded = foldText(query).trim();
    const [, number, suffix, rest] = ARTICLE.exec(folded) ?? [];
    const ofArticle = points.filter(({ article }) =>
        suffix ? article === `${number}-${suffix}` : article.split('-')[0] === number,
    );
    return ofArticle.length > 0 ? pointsHolding(ofArticle, rest) : pointsHolding(points, folded);
}
