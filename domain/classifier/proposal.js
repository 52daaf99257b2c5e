import { ENTRIES_IN_FORCE, findEntry, isResidual } from '../catalogue/entries.js';
import { counterpartsOf } from './counterparts.js';
import { isNamedAfter } from './ranking.js';

export const BARS = { high: 0.6, medium: 0.3, proposal: 0.04, noWaste: 0.3, counterpart: 0.02, side: 0.9, plain: 0.97 };
const SHOWN = 3;
// A text that names one of these without denying it always shows a hazardous code.
const WARNING_SUBSTANCES = ['asbestos', 'oil', 'tar', 'pcb'];

const likeliest = (codes, { chanceOf }) =>
    codes.reduce((best, code) => (best && chanceOf(best) >= chanceOf(code) ? best : code), undefined);

/** True of 15 01 01 or 17 04 05: a plain material, which shares one "contaminated" entry with its neighbours. */
const isPlainMaterial = (entry) =>
    !/other than/.test(entry.description.en) &&
    counterpartsOf(entry.code).some((code) => counterpartsOf(code).length > 2);

/**
 * How far the text settles the side of the hazard line that `code` is on:
 * `fixed` (it has no counterpart), `settled`, `likely` (the words point there, short of saying so) or `open`.
 */
export function sideOf(code, ranking, hazard) {
    const counterpart = likeliest(counterpartsOf(code), ranking);
    if (!counterpart) return { status: 'fixed' };
    const entry = findEntry(code);
    const share = ranking.chanceOf(code) / (ranking.chanceOf(code) + ranking.chanceOf(counterpart));
    const status = () => {
        if (hazard.stance === 'open') return 'open';
        if (entry.hazardous) {
            if (hazard.stance === 'stated') return 'settled';
            return share >= BARS.side ? 'likely' : 'open';
        }
        if (hazard.kind === 'cleared') return 'settled';
        if (hazard.mentioned.length > 0) return 'open';
        if (hazard.excluded.some((substance) => isNamedAfter(findEntry(counterpart), substance))) return 'settled';
        return isPlainMaterial(entry) && share >= BARS.plain ? 'likely' : 'open';
    };
    return { status: status(), counterpart, share };
}

function warningCode(code, ranking, hazard) {
    const substances = hazard.mentioned.filter((substance) => WARNING_SUBSTANCES.includes(substance));
    if (substances.length === 0 || findEntry(code).hazardous || hazard.kind === 'cleared') return undefined;
    const named = ENTRIES_IN_FORCE.filter((entry) => substances.some((substance) => isNamedAfter(entry, substance)));
    return likeliest([...counterpartsOf(code), ...named.map((entry) => entry.code)], ranking);
}

function confidenceOf(code, side, ranking) {
    const chance = ranking.chanceOf(code);
    if (chance >= BARS.high && side.status !== 'open' && !isResidual(code)) return 'high';
    const withCounterpart = chance + (side.counterpart ? ranking.chanceOf(side.counterpart) : 0);
    return withCounterpart >= BARS.medium ? 'medium' : 'low';
}

/** The code to propose with its alternatives, or null if the ranking is too weak to rely on. */
export function propose(ranking, hazard) {
    const [code] = ranking.leaders;
    if (!code || ranking.noWaste >= BARS.noWaste || ranking.chanceOf(code) < BARS.proposal) return null;
    const side = sideOf(code, ranking, hazard);
    const showsCounterpart =
        side.status === 'open' &&
        (hazard.stance === 'open' || !isPlainMaterial(findEntry(code)) || 1 - side.share >= BARS.counterpart);
    const required = [code, showsCounterpart && side.counterpart, warningCode(code, ranking, hazard)].filter(Boolean);
    const alternatives = [...new Set([...required, ...ranking.leaders])]
        .slice(1, SHOWN)
        .sort((first, second) => ranking.chanceOf(second) - ranking.chanceOf(first));
    return { code, alternatives, side, confidence: confidenceOf(code, side, ranking) };
}
