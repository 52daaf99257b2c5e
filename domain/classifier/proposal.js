import { findEntry, isResidual } from '../catalogue/entries.js';
import { counterpartsOf } from './counterparts.js';
import { GRAVE_SUBSTANCES } from './hazardStance.js';
import { likeliest, sideOf } from './side.js';
import { CODES_NAMING, isCalledFor } from './substances.js';

// Set on the validation rows and on real descriptions: see docs/classifier.md.
const LEAST_CLARITY = { proposal: 4.4, high: 6 };
const LEAST_CHANCE = { rival: 0.02, medium: 0.35, high: 0.82 };
const ALTERNATIVES = 2;
const SOILING_SUBSTANCES = ['oil', 'tar'];

/** For each substance that the text suggests and does not deny, the hazardous code that must be shown. */
function warningCodes(code, ranking, { mentioned, kind }) {
    const ownSide = findEntry(code).hazardous ? [code] : counterpartsOf(code);
    const poolFor = (substance) => {
        if (GRAVE_SUBSTANCES.includes(substance)) return CODES_NAMING[substance];
        return SOILING_SUBSTANCES.includes(substance) && kind !== 'cleared'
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

function confidenceOf(code, side, ranking, { hazard, citedCodes }) {
    const chance = ranking.chanceOf(code);
    const mayBeHigh =
        side.status !== 'open' &&
        side.status !== 'disputed' &&
        hazard.stance !== 'open' &&
        !isResidual(code) &&
        !citedCodes.includes(code);
    if (mayBeHigh && ranking.clarity >= LEAST_CLARITY.high && chance >= LEAST_CHANCE.high) return 'high';
    const withCounterpart = chance + (side.counterpart ? ranking.chanceOf(side.counterpart) : 0);
    return withCounterpart >= LEAST_CHANCE.medium ? 'medium' : 'low';
}

/** The code to propose with its alternatives, or null if the words give too little to rely on. */
export function propose(ranking, clues) {
    const { hazard, citedCodes, origin } = clues;
    const isClear = ranking.clarity >= LEAST_CLARITY.proposal || origin;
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
