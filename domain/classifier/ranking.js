import { findEntry, isResidual } from '../catalogue/entries.js';
import { counterpartsOf } from './counterparts.js';
import { isPartialDenial } from './hazardStance.js';
import { NO_WASTE } from './network.js';
import { stateFit } from './stateFit.js';
import { isCalledFor, isRuledOut } from './substances.js';

// Training with dropout leaves the network's scores too flat. Times this, they are natural logarithms of odds.
const SCORE_SCALE = 1.3;
// What the list's logic adds to them.
const WEIGHTS = {
    common: 0.35,
    residual: -0.7,
    typicalState: 1.2,
    wrongState: -4,
    citedCode: 5,
    ruledOut: -4,
    wrongSide: -1,
};
// A code this far behind the best score has too small a chance to be worth ranking.
const REACH = 5.5;
// The share of a code's odds that passes to its counterparts when the text says the opposite of it.
const SHIFTS = {
    exceeded: 0.99,
    excepted: 0.99,
    declared: 0.99,
    cleared: 0.99,
    below: 0.97,
    present: 0.93,
    absent: 0.93,
    clean: 0.8,
};
const RULED_OUT_SHIFT = 0.99;

export const isInForce = (code) => Boolean(findEntry(code)) && !findEntry(code).withdrawn;

const contradicts = ({ code, hazardous }, hazard) =>
    hazard.stance === (hazardous ? 'denied' : 'stated') && !isCalledFor(code, hazard);

function adjustment(entry, { hazard, citedCodes, state }) {
    const { code } = entry;
    let sum = isResidual(code) ? WEIGHTS.residual : 0;
    const fit = state ? stateFit(entry, state) : 0;
    if (fit !== 0) sum += fit > 0 ? WEIGHTS.typicalState : WEIGHTS.wrongState;
    if (citedCodes.includes(code)) sum += WEIGHTS.citedCode;
    if (counterpartsOf(code).length === 0) {
        if (!isPartialDenial(hazard.kind) && contradicts(entry, hazard)) sum += WEIGHTS.wrongSide;
        if (isRuledOut(code, hazard)) sum += WEIGHTS.ruledOut;
    }
    return sum;
}

function shiftAwayFrom(code, hazard) {
    if (isRuledOut(code, hazard)) return RULED_OUT_SHIFT;
    return contradicts(findEntry(code), hazard) ? SHIFTS[hazard.kind] : 0;
}

/** The words pick the waste; what they state or deny then picks its side, by moving odds between counterparts. */
function shiftSides(codes, oddsOf, hazard) {
    const odds = new Map(codes.map((code) => [code, oddsOf(code)]));
    for (const code of codes) {
        const moved = shiftAwayFrom(code, hazard) * oddsOf(code);
        const receivers = moved > 0 ? counterpartsOf(code).filter((other) => !isRuledOut(other, hazard)) : [];
        const total = receivers.reduce((sum, other) => sum + oddsOf(other), 0);
        for (const other of receivers) {
            const share = (moved * oddsOf(other)) / total;
            odds.set(code, odds.get(code) - share);
            odds.set(other, (odds.get(other) ?? oddsOf(other)) + share);
        }
    }
    return odds;
}

// Engines may differ in the last digit of Math.exp; rounding keeps their order of codes the same.
const rounded = (chance) => Math.round(chance * 1e9) / 1e9;

/**
 * `leaders` are the plausible codes, likeliest first, and `chanceOf` gives any code's probability.
 * `clarity` says how plainly the words describe a waste at all.
 */
export function rankCodes({ labels, labelNumbers, common }, scores, clues) {
    const { hazard, citedCodes, origin = '' } = clues;
    const oddsOf = (code) => {
        const at = labelNumbers.get(code);
        return Math.exp(SCORE_SCALE * scores[at] + WEIGHTS.common * common[at] + adjustment(findEntry(code), clues));
    };

    const scoresInScope = scores.map((score, at) =>
        labels[at] !== NO_WASTE && labels[at].startsWith(origin) ? score : -Infinity,
    );
    const best = Math.max(...scoresInScope);
    const near = labels.filter((code, at) => scoresInScope[at] > best - REACH && isInForce(code));
    const odds = shiftSides([...new Set([...near, ...citedCodes])], oddsOf, hazard);
    const total = [...odds.values()].reduce((sum, own) => sum + own, 0);
    const chances = new Map([...odds].map(([code, own]) => [code, rounded(own / total)]));
    return {
        leaders: [...chances.keys()].sort(
            (first, second) => chances.get(second) - chances.get(first) || first - second,
        ),
        chanceOf: (code) => chances.get(code) ?? rounded(oddsOf(code) / total),
        clarity: best - scores[labelNumbers.get(NO_WASTE)] / 2,
    };
}
