import { findEntry, isResidual } from '../catalogue/entries.js';
import { counterpartsOf } from './counterparts.js';
import { rounded } from './reader.js';
import { NO_WASTE } from './readings.js';
import { stateFit } from './stateFit.js';
import { isCalledFor, isRuledOut } from './substances.js';

// Training with dropout leaves the network's scores too flat. Times this, they are natural logarithms of odds.
const WEIGHTS = {
    score: 1.3,
    // What the list's logic adds to them.
    common: 0.35,
    residual: -0.7,
    typicalState: 1.2,
    wrongState: -4,
    citedCode: 5,
    ruledOut: -4,
    wrongSide: -2,
    municipal: -0.3,
    sharedChapter: 2,
};
// A code this far behind the best score has too small a chance to be worth ranking.
const REACH = 5.5;
// The share of a code's odds that passes to its counterparts when the text says the opposite of it.
const SHIFTS = { verdict: 0.995, partialDenial: 0.5, lean: 0.9 };
// Entries for metal in its massive form, where a metal's share is the alloy's make-up and no contamination.
const METAL_ENTRIES = /^(?:1704|16011[78]|12010[1-4]|19100[12]|19120[23]|150104|200140)/;

export const isInForce = (code) => Boolean(findEntry(code)) && !findEntry(code).withdrawn;

export const isAlloyFigure = (code, hazard) => Boolean(hazard.isOnlyElements) && METAL_ENTRIES.test(code);

/** How far what is said of hazard tells against an entry, from 0 to 1. */
function contradiction({ code, hazardous }, hazard) {
    const { yes, no, part } = hazard.chances;
    if (isCalledFor(code, hazard) || isAlloyFigure(code, hazard)) return 0;
    if (!hazardous) return yes;
    return no + (hazard.mentioned.length === 0 ? SHIFTS.partialDenial * part : 0);
}

function adjustment(entry, { hazard, citedCodes, state, chapterShares }) {
    const { code, chapter } = entry;
    let sum = isResidual(code) ? WEIGHTS.residual : 0;
    const fit = state ? stateFit(entry, state) : 0;
    if (fit !== 0) sum += fit > 0 ? WEIGHTS.typicalState : WEIGHTS.wrongState;
    if (citedCodes.includes(code)) sum += WEIGHTS.citedCode;
    if (chapter === '20') sum += WEIGHTS.municipal;
    sum += WEIGHTS.sharedChapter * (chapterShares?.[chapter] ?? 0);
    if (counterpartsOf(code).length === 0) {
        sum += WEIGHTS.wrongSide * contradiction(entry, hazard);
        if (isRuledOut(code, hazard)) sum += WEIGHTS.ruledOut;
    }
    return sum;
}

function shiftAwayFrom(code, hazard) {
    if (isRuledOut(code, hazard)) return SHIFTS.verdict;
    const entry = findEntry(code);
    const isLeantFrom = hazard.lean === (entry.hazardous ? 'no' : 'yes') && !isCalledFor(code, hazard);
    return isLeantFrom ? SHIFTS.lean : SHIFTS.verdict * contradiction(entry, hazard);
}

/** The words pick the waste; what they state or deny then picks its side, by moving odds between counterparts. */
function shiftSides(codes, oddsOf, { hazard, scope }) {
    const odds = new Map(codes.map((code) => [code, oddsOf(code)]));
    for (const code of codes) {
        const moved = shiftAwayFrom(code, hazard) * oddsOf(code);
        const receivers = counterpartsOf(code).filter((other) => other.startsWith(scope) && !isRuledOut(other, hazard));
        const total = receivers.reduce((sum, other) => sum + oddsOf(other), 0);
        for (const other of receivers) {
            const share = (moved * oddsOf(other)) / total;
            odds.set(code, odds.get(code) - share);
            odds.set(other, (odds.get(other) ?? oddsOf(other)) + share);
        }
    }
    return odds;
}

/**
 * `leaders` are the plausible codes, likeliest first, and `chanceOf` gives any code's probability.
 * `clarity` says how plainly the words describe a waste at all.
 */
export function rankCodes({ labels, labelNumbers, common }, { scores, gains }, clues) {
    const { citedCodes, scope } = clues;
    const known = new Map();
    const oddsOf = (code) => {
        if (known.has(code)) return known.get(code);
        const at = labelNumbers.get(code);
        const odds = Math.exp(
            WEIGHTS.score * (scores[at] + gains[at]) + WEIGHTS.common * common[at] + adjustment(findEntry(code), clues),
        );
        known.set(code, odds);
        return odds;
    };

    const scoresInScope = scores.map((score, at) =>
        labels[at] !== NO_WASTE && labels[at].startsWith(scope) ? score : -Infinity,
    );
    const best = Math.max(...scoresInScope);
    const near = labels.filter((code, at) => scoresInScope[at] > best - REACH && isInForce(code));
    const odds = shiftSides(
        [...new Set([...near, ...citedCodes.filter((code) => code.startsWith(scope))])],
        oddsOf,
        clues,
    );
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
