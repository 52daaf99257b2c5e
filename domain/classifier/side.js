import { findEntry } from '../catalogue/entries.js';
import { counterpartsOf } from './counterparts.js';
import { isCalledFor, isRuledOut } from './substances.js';

// The share of a pair's odds at which a side counts as likely.
const LIKELY_SHARE = { hazardous: 0.9, packaging: 0.97 };

export const likeliest = (codes, { chanceOf }) =>
    codes.reduce((best, code) => (best && chanceOf(best) >= chanceOf(code) ? best : code), undefined);

// Guidance disagrees on whether packaging has mirror entries at all, so its material alone may support a side.
const PACKAGING = '1501';

function statusOf(entry, share, hazard) {
    if (hazard.stance === 'open' || hazard.contested) return 'open';
    if (entry.hazardous) {
        if (hazard.kind === 'exceeded' || hazard.kind === 'declared' || isCalledFor(entry.code, hazard))
            return 'settled';
        const isHinted = hazard.stance === 'stated' || hazard.mentioned.length > 0;
        return isHinted && share >= LIKELY_SHARE.hazardous ? 'likely' : 'open';
    }
    if (hazard.kind === 'cleared') return 'settled';
    if (hazard.stance === 'stated' || hazard.mentioned.length > 0) return 'open';
    if (counterpartsOf(entry.code).every((code) => isRuledOut(code, hazard))) return 'settled';
    return entry.subchapter === PACKAGING && share >= LIKELY_SHARE.packaging ? 'likely' : 'open';
}

/**
 * How far the text settles the side of the hazard line that `code` is on. The status is `settled`, `likely` (the words
 * point there, short of a verdict) or `open`. With no counterpart it is `fixed`, or `disputed` if the text disagrees.
 */
export function sideOf(code, ranking, hazard) {
    const counterpart = likeliest(counterpartsOf(code), ranking);
    const entry = findEntry(code);
    const isDisputed = entry.hazardous ? hazard.kind === 'cleared' && !entry.mirror : hazard.stance === 'stated';
    if (!counterpart) return { status: isDisputed ? 'disputed' : 'fixed' };
    const share = ranking.chanceOf(code) / (ranking.chanceOf(code) + ranking.chanceOf(counterpart));
    return { status: statusOf(entry, share, hazard), counterpart };
}
