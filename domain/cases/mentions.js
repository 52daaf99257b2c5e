import { GRAVE_SUBSTANCES, substanceNamedBy } from '../classifier/substances.js';
import { foldedWords, foldText } from '../text.js';

// A clause is matched as folded words between spaces, with each substance's name turned into "#asbestos" or "#pcb".
const NAME = '#[a-z]+';
const FILLER =
    'di?|in|la|alcuna|tracc(?:e|ia)|presenza|fibre|frammenti|materiali|manufatti|contenenti|cemento|any|traces|of';
const NAMES = `${NAME}(?: (?:e|ed|o|ne|and|or|nor)?(?: ?di)? ?${NAME})*`;
const NOT_FOUND =
    'non (?:(?:e|sono|si|risulta) )?(?:stat[oaie] )?(?:(?:rileva|riscontra)(?:t[oaie]|no)?|rinvenut[oaie]|present[ei])';
const WITHOUT =
    'senza|nessuna?|priv[oaie]|esent[ei] da|assenza|non cont(?:enent[ei]|iene|engono)|non|no|without|free (?:of|from)|not contain(?:ing)?';
const ABSENT = 'assent[ei]|absent|not (?:present|detected)|free(?! of | from )';
const DENIAL = new RegExp(
    ` (?:(?:${NOT_FOUND}|${WITHOUT})(?: (?:${FILLER}))* ${NAMES}|${NAMES} (?:${NOT_FOUND}|${ABSENT}))(?= )`,
    'g',
);

// Beside a denial, these reverse it, narrow it or leave it unproven.
const HEDGE =
    /\?| (?:no[nt](?! pericolos| hazardous| contaminat)|mai |never|quasi|almost|forse|maybe|probab|possib|presum|presunt|apparent|sembr|dovrebb|should|(?:da|to be) (?:verif|conf|accert|check)|visi[bv]|a vista|friab|present|parzial|part[el]|tranne|salvo|eccetto|except)/;

// "Con amianto e PCB assenti" denies only the second.
const AFFIRMED = / (?:con|with) #/;

// "P.C.B.". Its last dot also ends the sentence if a capital follows.
const DOTTED = /\b[A-Za-z](?:\. ?[A-Za-z]\b){2}(?:\.(?! *[A-Z]))?/g;

function namedIn(clause) {
    const marked = (word) => (GRAVE_SUBSTANCES.includes(substanceNamedBy(word)) ? `#${substanceNamedBy(word)}` : word);
    const text = ` ${foldedWords(clause).map(marked).join(' ')} ${clause.includes('?') ? '?' : ''}`;
    const undenied = text.replace(DENIAL, '');
    return (HEDGE.test(undenied) || AFFIRMED.test(text) ? text : undenied).match(/#[a-z]+/g) ?? [];
}

/** Those of `asbestos` and `pcb` that a text names without plainly denying them. */
export function graveSubstancesIn(text) {
    const clauses = foldText(text.replace(DOTTED, (letters) => `${letters.replace(/[. ]/g, '')} `))
        .replace(/amiant/g, ' $&')
        .split(/[,;.\n]/);
    const named = clauses.flatMap(namedIn);
    return GRAVE_SUBSTANCES.filter((substance) => named.includes(`#${substance}`));
}
