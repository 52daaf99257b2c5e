// A database's export can print "<0,5" as 0,5 and say in another column that the substance was not found.
import { phrasesIn } from './headings.js';
import { overlap } from './tokens.js';

// "Under the legal limit" is another matter, so a heading must say which limit it means.
const UNDER = /\binf|minore|below|sotto|less|^</;
const NOT_FOUND = /^no[nt][ -]?(?:detect|rilev|quantif)/;
const FOUND = /^(?:is |flag )?(?:detect(?:ed)?|rilevat[oa]|quantificat[oa])(?: flag|\W*)$/;
const QUALIFIER = /^(?:lab )?(?:qualif|flag|segno|operator)/;
const YES = /^(?:si|s|y|yes|true|vero|x)$/;
const NO = /^(?:no|n|false|falso)$/;

function meaningOf({ folded }, heading) {
    const answer = YES.test(folded) || (NO.test(folded) ? false : null);
    const roles = phrasesIn(heading).map(({ role }) => role);
    const saysBelow = NOT_FOUND.test(heading) || (UNDER.test(heading) && roles.includes('loq'));
    if (answer !== null && saysBelow) return answer ? 'below' : 'found';
    if (answer && UNDER.test(heading) && !roles.includes('limit')) return 'unknown';
    if (answer !== null && FOUND.test(heading)) return answer ? 'found' : 'below';
    if (QUALIFIER.test(heading)) return folded === 'u' && heading.includes('qualif') ? 'below' : 'unknown';
    return null;
}

/** What a row's flags say of its result: any of `below`, `found` and `unknown`. */
export const flagsOf = ({ tokens }, columns) =>
    tokens
        .filter(({ type }) => type === 'word')
        .flatMap((token) => meaningOf(token, columns.find((column) => overlap(column, token) > 0)?.text ?? '') ?? []);
