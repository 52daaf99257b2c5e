import { findEntry, isResidual } from '../catalogue/entries.js';
import { counterpartsOf } from './counterparts.js';
import { chanceOfAny } from './note.js';
import { EXCLUSIONS, NO_WASTE } from './readings.js';
import { likeliest, sideOf } from './side.js';
import { CODES_NAMING, GRAVE_SUBSTANCES, isCalledFor } from './substances.js';
import { ownKeys } from './wording.js';

// Set on the validation rows and on real descriptions: see docs/classifier.md.
const LEAST_CLARITY = { proposal: 3.6, high: 6, perChanceOfNoWaste: 5 };
const LEAST_CHANCE = { rival: 0.02, medium: 0.35, high: 0.87 };
// No more than this may speak for a note that is about no waste, or for the other side of the hazard line.
const MOST_DOUBT = { kind: 0.15, side: 0.08 };
const ALTERNATIVES = 2;
const SOILING_SUBSTANCES = ['oil', 'tar'];

/** For each substance that the text suggests and does not deny, the hazardous code that must be shown. */
function warningCodes(code, ranking, { mentioned, stance }) {
    const ownSide = findEntry(code).hazardous ? [code] : counterpartsOf(code);
    const poolFor = (substance) => {
        if (GRAVE_SUBSTANCES.includes(substance)) return CODES_NAMING[substance];
        return SOILING_SUBSTANCES.includes(substance) && stance !== 'no'
            ? [...ownSide, ...CODES_NAMING[substance]]
            : [];
    };
    return mentioned.map((substance) => likeliest(poolFor(substance), ranking));
}

/** Once asbestos or PCB is named, an alternative must name it too, or be hazardous and have a real chance. */
function rivalsOf(code, { leaders, chanceOf }, hazard) {
    if (!isCalledFor(code, hazard)) return leaders;
    const isSerious = (other) => findEntry(other).hazardous && chanceOf(other) >= LEAST_CHANCE.rival;
    return leaders.filter((other) => isCalledFor(other, hazard) || isSerious(other));
}

/** True if a hazardous entry is named after something that the note denies, as in "tranne i citotossici". */
const isNamedAfterDenied = (entry, { negatedStems }) =>
    entry.hazardous && negatedStems.some((key) => ownKeys(entry).includes(key));

/** True if any part of the model has a doubt, however likely the code. */
function isDoubted(code, side, { hazard, citedCodes, note, mayBeList }) {
    const { yes, no, open } = hazard.chances;
    const against = open + (findEntry(code).hazardous ? no : yes);
    return (
        side.status === 'open' ||
        side.status === 'disputed' ||
        against > MOST_DOUBT.side ||
        (hazard.source === 'text' && hazard.hasAmount) ||
        chanceOfAny([NO_WASTE, ...EXCLUSIONS], note) > MOST_DOUBT.kind ||
        mayBeList ||
        isResidual(code) ||
        isNamedAfterDenied(findEntry(code), hazard) ||
        citedCodes.includes(code)
    );
}

function confidenceOf(code, side, ranking, clues) {
    const chance = ranking.chanceOf(code);
    const isLikely = ranking.clarity >= LEAST_CLARITY.high && chance >= LEAST_CHANCE.high;
    if (isLikely && !isDoubted(code, side, clues)) return 'high';
    const withCounterpart = chance + (side.counterpart ? ranking.chanceOf(side.counterpart) : 0);
    return withCounterpart >= LEAST_CHANCE.medium ? 'medium' : 'low';
}

/** The code to propose with its alternatives, or null if the words give too little to rely on. */
export function propose(ranking, clues) {
    const { hazard, citedCodes, scope, note } = clues;
    const needed = LEAST_CLARITY.proposal + LEAST_CLARITY.perChanceOfNoWaste * note.kinds[NO_WASTE];
    const isClear = ranking.clarity >= needed || scope;
    const code = ranking.leaders.find((leader) => isClear || citedCodes.includes(leader));
    if (!code) return null;

    const side = sideOf(code, ranking, hazard);
    const required = [side.status === 'open' && side.counterpart, ...warningCodes(code, ranking, hazard)];
    const alternatives = [...new Set([...required, ...rivalsOf(code, ranking, hazard)])]
        .filter((other) => other && other !== code)
        .slice(0, ALTERNATIVES)
        .sort((first, second) => ranking.chanceOf(second) - ranking.chanceOf(first));
    return { code, alternatives, side, confidence: confidenceOf(code, side, ranking, clues) };
}
