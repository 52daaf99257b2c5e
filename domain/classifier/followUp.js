import { findEntry } from '../catalogue/entries.js';
import { readDescription } from './terms.js';
import { subjectOf } from './wording.js';

const RIVAL_SHARE = 0.08;
const MOST_ORIGINS = 6;
const EMPTY_WORDS = ['waste', 'other', 'mixed', 'mixtur', 'material', 'treatment', 'solid', 'otherwis', 'specified'];

const subjectWords = (code) =>
    readDescription(subjectOf(findEntry(code)))
        .words.map(({ key }) => key)
        .filter((key) => !EMPTY_WORDS.includes(key));

/** True if two entries of different subchapters name the same thing, such as glass or effluent sludge. */
function differOnlyByOrigin(code, other) {
    if (code.slice(0, 4) === other.slice(0, 4)) return false;
    const words = subjectWords(code);
    return subjectWords(other).some((word) => words.includes(word));
}

/** The one question that would best separate the leading codes: `origin` with its subchapters, `hazard`, or null. */
export function followUpFor({ code, side, alternatives, confidence }, ranking) {
    if (confidence === 'high') return null;
    const rivals = ranking.leaders
        .slice(1, 2 * MOST_ORIGINS)
        .filter((other) => ranking.chanceOf(other) >= RIVAL_SHARE * ranking.chanceOf(code))
        .filter((other) => differOnlyByOrigin(code, other));
    if (rivals.length > 0) {
        const options = [...new Set([code, ...rivals].map((rival) => rival.slice(0, 4)))].slice(0, MOST_ORIGINS);
        return { topic: 'origin', options };
    }
    const isOpen = side.status === 'open' && alternatives.includes(side.counterpart);
    return isOpen ? { topic: 'hazard', options: ['stated', 'denied'] } : null;
}
