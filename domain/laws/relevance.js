import load from '../../data/laws/load.cjs';
import { meaningsOf, sum } from './ranker.js';

const STRANGE_WORD_WEIGHT = 4;
const JUDGED_MATCHES = 3;

const distinct = (list) => [...new Set(list)];

/**
 * The signs that a ranked question is one that the library answers, as numbers by name; null with no match at all.
 * No word counts against a question by being on a list, only by being foreign to the passages that match.
 */
export function relevanceSigns({ weightOf, kindOf }, { units, matches }) {
    if (matches.length === 0) return null;
    const leading = matches.slice(0, JUDGED_MATCHES);
    const best = (measure) => Math.max(...leading.map(measure));
    const meanings = distinct(units.flatMap(meaningsOf));
    const stems = distinct(units.map(({ stem }) => stem).filter(Boolean));
    const strange = meanings.filter((meaning) => weightOf(meaning) === 0);
    const weight = (list) => sum(list.map(weightOf));
    const wholeWeight = weight(meanings) + STRANGE_WORD_WEIGHT * Math.sqrt(strange.length);
    const ofKind = (kind) => meanings.filter((meaning) => kindOf(meaning) === kind);
    const sharesKind = (kind) => best(({ holds }) => Number(ofKind(kind).some(holds)));
    const echoedShare = (phrasing) => {
        const own = distinct(phrasing.flatMap(meaningsOf));
        return weight(own.filter((meaning) => meanings.includes(meaning))) / (weight(own) || 1);
    };

    return {
        bias: 1,
        score: Math.log1p(matches[0].score),
        coverage: best(({ holds }) => weight(meanings.filter(holds)) / wholeWeight),
        sameWords: best(({ holds }) => stems.filter(holds).length / (stems.length || 1)),
        echo: best(({ phrasings }) => Math.max(...phrasings.map(echoedShare))),
        reference: sharesKind('reference'),
        wasteLaw: sharesKind('wasteLaw'),
        subject: sharesKind('subjects'),
        strangeShare: strange.length / meanings.length,
        libraryWords: stems.filter((stem) => weightOf(stem) > 0).length / (stems.length || 1),
        topics: Math.log1p(ofKind('wasteLaw').length + ofKind('subjects').length),
        length: Math.log1p(meanings.length),
    };
}

/** Above zero, an answer is likelier to help than to mislead. The weights come from `scripts/fitLawRelevance.js`. */
export const relevanceOf = (signs, weights = load.relevance()) =>
    signs ? sum(Object.entries(signs).map(([name, value]) => weights[name] * value)) : -Infinity;
