import { findEntry } from '../catalogue/entries.js';
import { foldedWords } from '../text.js';
import { searchLine } from '../wordSearch.js';

const SEARCHED = 'reference client job site description producerName destinationFacility testReport'.split(' ');
// "17 05 04" is one word, or it would find 17 04 05 too.
const SPACED_CODE = /\b\d\d(?:[ .]\d\d){1,2}\b/g;

const lines = new WeakMap();

function lineOf(wasteCase) {
    if (!lines.has(wasteCase)) {
        const wording = Object.values(findEntry(wasteCase.code)?.description ?? {});
        lines.set(
            wasteCase,
            searchLine(wasteCase.code ?? '', ...SEARCHED.map((field) => wasteCase[field]), ...wording),
        );
    }
    return lines.get(wasteCase);
}

/** A test that a case passes when each word of the query starts one of its words. */
export function caseSearch(query) {
    const words = foldedWords(query.replace(SPACED_CODE, (code) => code.replace(/\D/g, '')));
    return (wasteCase) => words.every((word) => lineOf(wasteCase).includes(` ${word}`));
}
