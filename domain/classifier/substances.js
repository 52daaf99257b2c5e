import { ENTRIES_IN_FORCE } from '../catalogue/entries.js';
import { GRAVE_SUBSTANCES } from './hazardStance.js';
import { NAMED_SUBSTANCES } from './hazardWords.js';
import { ownWording } from './wording.js';

const HAZARDOUS_WORDINGS = ENTRIES_IN_FORCE.filter(({ hazardous }) => hazardous).map(({ code, description }) => ({
    code,
    wording: ownWording(description.en),
}));

const codesWhere = (test) =>
    Object.fromEntries(
        Object.entries(NAMED_SUBSTANCES).map(([substance, { designated }]) => [
            substance,
            HAZARDOUS_WORDINGS.filter(({ wording }) => test(wording, designated)).map(({ code }) => code),
        ]),
    );

/** For each named substance, the hazardous codes whose designation names it. */
export const CODES_NAMING = codesWhere((wording, designated) => designated.test(wording));

// "Brake pads containing asbestos", but neither "oil filters" nor "…solvents or other hazardous substances".
const CODES_REQUIRING = codesWhere((wording, designated) => {
    const [, contents = ''] = wording.split('containing');
    return designated.test(contents) && !contents.includes('other');
});

/** True if the code exists only for waste that holds one of the substances which the text denies. */
export const isRuledOut = (code, { excluded }) =>
    excluded.some((substance) => CODES_REQUIRING[substance].includes(code));

/** True if the code is named after asbestos or PCB, and the text names that substance without denying it. */
export const isCalledFor = (code, { mentioned }) =>
    GRAVE_SUBSTANCES.some((substance) => mentioned.includes(substance) && CODES_NAMING[substance].includes(code));
