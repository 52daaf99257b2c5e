import { ENTRIES_IN_FORCE } from '../catalogue/entries.js';
import { ownWording } from './wording.js';

/** Substances that entries of the list are named after: how people write them, and how the designations do. */
const NAMED_SUBSTANCES = {
    asbestos: {
        written: /^(?:amiant|asbest|crisotil)|^(?:eternit|chrysotile|amosite|crocidolite|mca|acms?|aib)$/,
        designated: /asbestos/,
    },
    pcb: { written: /^(?:pcbs?|pcts?|askarel|apirolio|aroclor)$|^policlorobifenil/, designated: /PCB/ },
    oil: {
        written: /^(?:oli[oi]?|oils?|oily|tph|gasolio|diesel|nafta)$|^(?:oleos|idrocarbur|hydrocarbon)/,
        designated: /\boil/,
    },
    tar: { written: /^(?:tar|tarry|ipa|pahs?|pak)$|^(?:catram|creosot)/, designated: /\btars?\b/ },
    mercury: { written: /^(?:mercurio|mercury|hg)$/, designated: /mercury/ },
    solvent: { written: /^(?:solvent|diluent|thinner)/, designated: /solvent/ },
};
const NAMES = Object.keys(NAMED_SUBSTANCES);

/** Naming one of these keeps the hazard in play, whatever else the text says of the waste as a whole. */
export const GRAVE_SUBSTANCES = ['asbestos', 'pcb'];

export const substanceNamedBy = (word) => NAMES.find((name) => NAMED_SUBSTANCES[name].written.test(word));

const HAZARDOUS_WORDINGS = ENTRIES_IN_FORCE.filter(({ hazardous }) => hazardous).map(({ code, description }) => ({
    code,
    wording: ownWording(description.en),
}));

const codesWhere = (test) =>
    Object.fromEntries(
        NAMES.map((name) => [
            name,
            HAZARDOUS_WORDINGS.filter(({ wording }) => test(wording, NAMED_SUBSTANCES[name].designated)).map(
                ({ code }) => code,
            ),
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
