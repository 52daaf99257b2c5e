import { findEntry, isResidual } from '../catalogue/entries.js';
import { counterpartsOf } from './counterparts.js';
import { NAMED_SUBSTANCES } from './hazardPhrases.js';
import { NO_WASTE } from './network.js';
import { stateFit } from './stateFit.js';
import { ownWording } from './wording.js';

// Added to the network's scores, which are natural logarithms of odds.
export const WEIGHTS = {
    scale: 1.3,
    common: 0.4,
    residual: -0.7,
    state: 0.8,
    typedCode: 5,
    excludedSubstance: -4,
    wrongSide: -1,
    chosenOrigin: 12,
    none: 0,
    shift: 0.95,
};

/** True if a hazardous entry is named after the substance: "brake pads containing asbestos". */
export const isNamedAfter = (entry, substance) =>
    entry.hazardous && NAMED_SUBSTANCES[substance].designated.test(ownWording(entry.description.en));

const contradicts = (entry, stance) => stance === (entry.hazardous ? 'denied' : 'stated');

// "Senza olio" rules out "wastes containing oil", but not an entry such as "oil filters", which oil merely names.
const isRuledOut = (entry, excluded) =>
    excluded.some((substance) => isNamedAfter(entry, substance)) &&
    /containing|chlorofluoro/.test(entry.description.en);

function adjustment(entry, { hazard, typedCodes, state, origin }) {
    const { code } = entry;
    let sum = isResidual(code) ? WEIGHTS.residual : 0;
    if (state) sum += WEIGHTS.state * stateFit(entry, state);
    if (typedCodes.includes(code)) sum += WEIGHTS.typedCode;
    if (entry.subchapter === origin) sum += WEIGHTS.chosenOrigin;
    if (counterpartsOf(code).length === 0) {
        if (hazard.kind !== 'absent' && contradicts(entry, hazard.stance)) sum += WEIGHTS.wrongSide;
        if (isRuledOut(entry, hazard.excluded)) sum += WEIGHTS.excludedSubstance;
    }
    return sum;
}

/** The words pick the waste; what they state or deny then picks its side. Odds move between counterparts. */
function shiftSides(odds, hazard) {
    const shifted = new Map(odds);
    for (const [code, own] of odds) {
        const others = counterpartsOf(code);
        if (others.length === 0) continue;
        const entry = findEntry(code);
        const excluded = isRuledOut(entry, hazard.excluded);
        if (!excluded && !contradicts(entry, hazard.stance)) continue;
        const receivers = others.filter((other) => !isRuledOut(findEntry(other), hazard.excluded));
        const total = receivers.reduce((sum, other) => sum + odds.get(other), 0);
        if (total === 0) continue;
        const moved = WEIGHTS.shift * own;
        shifted.set(code, shifted.get(code) - moved);
        for (const other of receivers) shifted.set(other, shifted.get(other) + (moved * odds.get(other)) / total);
    }
    return shifted;
}

// Engines may differ in the last digit of Math.exp; rounding keeps their order of codes the same.
const rounded = (probability) => Math.round(probability * 1e9) / 1e9;

/** The probability of each code in force (`chances`, a Map), and that of the text describing no waste. */
export function rankCodes({ labels, common }, scores, clues) {
    const odds = new Map();
    let noWaste = 0;
    let total = 0;
    labels.forEach((label, at) => {
        const score = WEIGHTS.scale * scores[at];
        const entry = findEntry(label);
        if (label === NO_WASTE) {
            noWaste = Math.exp(score + WEIGHTS.none);
            total += noWaste;
        } else if (entry && !entry.withdrawn) {
            const own = Math.exp(score + WEIGHTS.common * (common[at] - 2) + adjustment(entry, clues));
            odds.set(label, own);
            total += own;
        }
    });
    const { stance } = clues.hazard;
    const settled = stance === 'stated' || stance === 'denied' ? shiftSides(odds, clues.hazard) : odds;
    return {
        chanceOf: (code) => rounded(settled.get(code) / total),
        leaders: leadersOf(settled, total),
        noWaste: rounded(noWaste / total),
    };
}

function leadersOf(odds, total) {
    const leaders = [];
    odds.forEach((own, code) => {
        if (own > total * 0.0005) leaders.push({ code, chance: rounded(own / total) });
    });
    return leaders
        .sort((first, second) => second.chance - first.chance || first.code - second.code)
        .map(({ code }) => code);
}
