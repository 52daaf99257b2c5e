// A database's export can print "<0,5" as 0,5 and say in another column that the substance was not found.
import { phrasesIn } from './headings.js';
import { overlap } from './tokens.js';
import { basesIn } from './unit.js';

// "Under the legal limit" is another matter, so a heading must say which limit it means.
const UNDER = /\binf|minore|below|sotto|less|^</;
const NOT_FOUND = /^no[nt][ -]?(?:detect|rilev|quantif)/;
const FOUND = /^(?:is |flag )?(?:detect(?:ed)?|rilevat[oa]|quantificat[oa])(?: flag|\W*)$/;
const QUALIFIER = /^(?:lab )?(?:qualif|flag|segno|operator|op\b|simbolo|prefi)/;
const LESS = /^(?:lt|inf\.?|minore)$/;
const BASIS_LETTERS = new Map([
    ['d', 'dry'],
    ['s', 'dry'],
    ['w', 'asReceived'],
]);
const YES = /^(?:si|s|y|yes|true|vero|x)$/;
const NO = /^(?:no|n|false|falso)$/;

function meaningOf({ folded }, heading) {
    const answer = YES.test(folded) || (NO.test(folded) ? false : null);
    const roles = phrasesIn(heading).map(({ role }) => role);
    const saysBelow = NOT_FOUND.test(heading) || (UNDER.test(heading) && roles.includes('loq'));
    if (answer !== null && saysBelow) return answer ? 'below' : 'found';
    if (answer && UNDER.test(heading) && !roles.includes('limit')) return 'unknown';
    if (answer !== null && FOUND.test(heading)) return answer ? 'found' : 'below';
    if (QUALIFIER.test(heading) && LESS.test(folded)) return 'below';
    if (QUALIFIER.test(heading)) return folded === 'u' && heading.includes('qualif') ? 'below' : 'unknown';
    return null;
}

/** The bases that a row gives as a yes, a no or a letter, under a heading such as "Sul secco" or "Basis". */
export function flaggedBases({ tokens, header, line }) {
    if (line.layout === 'text' || !header?.isPlaced) return [];
    return tokens.flatMap((token) => {
        const heading = header.columns.find((column) => overlap(column, token) > 0)?.text ?? '';
        const [basis, second] = /\/|%|lim|risult|result/.test(heading) ? [] : basesIn(heading);
        if (basis && !second && YES.test(token.folded)) return basis;
        if (basis === 'dry' && !second && NO.test(token.folded)) return 'asReceived';
        return /\bbas(?:e|is)\b/.test(heading) ? (BASIS_LETTERS.get(token.folded) ?? []) : [];
    });
}

/** What a row's flags say of its result: any of `below`, `found` and `unknown`. */
export const flagsOf = ({ tokens }, columns) =>
    tokens
        .filter(({ type }) => type === 'word')
        .flatMap((token) => meaningOf(token, columns.find((column) => overlap(column, token) > 0)?.text ?? '') ?? []);

/** The sign that a row of a sheet prints under a heading such as "Segno", on either side of the result. */
export function flaggedSign({ line, header }) {
    const isOfSigns = (cell) => (column) =>
        overlap(column, cell) > 0 && column.role !== 'limit' && QUALIFIER.test(column.text);
    const cells = line.layout === 'grid' && header?.layout === 'grid' ? line.cells : [];
    return cells.find((cell) => /^[<>≤≥]=?$/.test(cell.text) && header.columns.some(isOfSigns(cell)))?.text;
}
