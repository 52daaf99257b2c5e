import { findEntry } from '../catalogue/entries.js';
import { counterpartsOf } from './counterparts.js';
import { GRAVE_SUBSTANCES, isCalledFor, isRuledOut } from './substances.js';

// The share of a pair's odds at which a side counts as likely.
const LIKELY_SHARE = { hazardous: 0.9, packaging: 0.97 };
// With no counterpart to show, this much chance that the note says the opposite is worth a remark.
const DISPUTING_CHANCE = 0.3;
const UNDENIED_CHANCE = 0.97;

export const likeliest = (codes, { chanceOf }) =>
    codes.reduce((best, code) => (best && chanceOf(best) >= chanceOf(code) ? best : code), undefined);

// Guidance disagrees on whether packaging has mirror entries at all, so its material alone may support a side.
const PACKAGING = '1501';

function hazardousStatus(code, share, hazard) {
    const { stance, isSure, mentioned } = hazard;
    if (stance === 'no' && isCalledFor(code, hazard)) return 'disputed';
    // Naming the entry's own substance is enough, whether or not the reader takes that as a verdict.
    const isUndenied = hazard.source === 'text' && hazard.chances.yes + hazard.chances.silent >= UNDENIED_CHANCE;
    if (isUndenied && !hazard.hasAmount && isCalledFor(code, hazard)) return 'settled';
    if (!isSure) return 'open';
    if (stance === 'yes') return 'settled';
    if (stance !== 'silent') return 'open';
    return mentioned.length > 0 && share >= LIKELY_SHARE.hazardous ? 'likely' : 'open';
}

function nonHazardousStatus({ code, subchapter }, share, hazard) {
    const { stance, isSure, mentioned } = hazard;
    if (!isSure || GRAVE_SUBSTANCES.some((name) => mentioned.includes(name))) return 'open';
    if (stance === 'no') return 'settled';
    if (mentioned.length > 0) return 'open';
    if (stance === 'part' && counterpartsOf(code).every((other) => isRuledOut(other, hazard))) return 'settled';
    return stance === 'silent' && subchapter === PACKAGING && share >= LIKELY_SHARE.packaging ? 'likely' : 'open';
}

/**
 * How far the note settles the side of the hazard line that `code` is on. The status is `settled`, `likely` (the words
 * point there, short of a verdict) or `open`; `fixed` with no counterpart; or `disputed` if the note says the opposite.
 */
export function sideOf(code, ranking, hazard) {
    const counterpart = likeliest(counterpartsOf(code), ranking);
    const entry = findEntry(code);
    if (!counterpart) {
        const isDisputed = hazard.chances[entry.hazardous ? 'no' : 'yes'] >= DISPUTING_CHANCE;
        return { status: isDisputed ? 'disputed' : 'fixed' };
    }
    const share = ranking.chanceOf(code) / (ranking.chanceOf(code) + ranking.chanceOf(counterpart));
    const status = entry.hazardous ? hazardousStatus(code, share, hazard) : nonHazardousStatus(entry, share, hazard);
    return { status, counterpart };
}
