import { findEntry } from '../catalogue/entries.js';
import { foldedWords } from '../text.js';
import { searchLine } from '../wordSearch.js';

const SEARCHED = 'reference client job site description producerName destinationFacility testReport'.split(' ');
// "17 05 04" is one word, or it would find 17 04 05 too.
const SPACED_CODE = /\b\d\d(?:[ .]\d\d){1,2}\b/g;

const lines = new WeakMap();
const codeLines = new Map();

function codeLine(code) {
    if (!codeLines.has(code))
        codeLines.set(code, searchLine(code ?? '', ...Object.values(findEntry(code)?.description ?? {})));
    return codeLines.get(code);
}

function lineOf(wasteCase) {
    if (!lines.has(wasteCase)) {
        lines.set(wasteCase, codeLine(wasteCase.code) + searchLine(...SEARCHED.map((field) => wasteCase[field])));
    }
    return lines.get(wasteCase);
}

/** A test that a case passes when each word of the query starts one of its words. */
export function caseSearch(query) {
    const words = foldedWords(query.replace(SPACED_CODE, (code) => code.replace(/\D/g, '')));
    return (wasteCase) => words.every((word) => lineOf(wasteCase).includes(` ${word}`));
}
