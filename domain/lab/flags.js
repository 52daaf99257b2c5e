// A database's export can print "<0,5" as 0,5 and say in another column that the substance was not found.
import { overlap } from './tokens.js';

const SAYS_BELOW = /\binf|minore|below|sotto|less|^<|non? ?(?:detect|rilev|quantif)|censored/;
const SAYS_FOUND = /detect(?:ed)?\b|rilevat|quantificat/;
const QUALIFIER = /^(?:lab )?(?:qualif|flag|segno|operator)/;
const YES = /^(?:si|s|y|yes|true|vero|x)$/;
const NO = /^(?:no|n|false|falso)$/;

function meaningOf({ folded }, heading) {
    const answer = YES.test(folded) || (NO.test(folded) ? false : null);
    if (answer !== null && SAYS_BELOW.test(heading)) return answer ? 'below' : 'found';
    if (answer !== null && SAYS_FOUND.test(heading)) return answer ? 'found' : 'below';
    if (QUALIFIER.test(heading)) return /^(?:u|lt)$/.test(folded) ? 'below' : 'unknown';
    return null;
}

/** What a row's flags say of its result: any of `below`, `found` and `unknown`. */
export const flagsOf = ({ tokens }, columns) =>
    tokens
        .filter(({ type }) => type === 'word')
        .flatMap((token) => meaningOf(token, columns.find((column) => overlap(column, token) > 0)?.text ?? '') ?? []);
