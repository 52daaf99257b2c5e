import { counterpartsOf } from './counterparts.js';

export const HAZARD_ANSWERS = ['stated', 'denied'];

const MOST_OPTIONS = 4;
const CHAPTER = 2;
const SUBCHAPTER = 4;
const ENTRY = 6;
// An option must have this much chance for each point of the proposal's.
const RIVAL = { share: 0.02, sideChance: 0.05, sideBonus: 0.05 };

/** The shortest start of a code that no other of `codes` shares. */
const prefixAmong = (code, codes) =>
    code.slice(
        0,
        [CHAPTER, SUBCHAPTER, ENTRY].find((length) =>
            codes.every((other) => other === code || !other.startsWith(code.slice(0, length))),
        ),
    );

/** The leading codes that are different wastes: a mirror pair counts once, as its side is another question. */
function distinctLeaders(code, { leaders, chanceOf }) {
    const distinct = [code];
    for (const other of leaders) {
        if (distinct.length === MOST_OPTIONS || chanceOf(other) < RIVAL.share * chanceOf(code)) break;
        const isSameWaste = (kept) => kept === other || counterpartsOf(kept).includes(other);
        if (!distinct.some(isSameWaste)) distinct.push(other);
    }
    return distinct;
}

/**
 * The question whose answer is likeliest to change the proposal, or null. Its options are `stated` and `denied` for the
 * topic `hazard`. Otherwise they are starts of codes: chapters and subchapters for `origin`, entries too for `kind`.
 */
export function followUpFor({ code, side, confidence }, ranking, { hazard, scope }) {
    if (confidence === 'high') return null;
    const codes = scope ? [code] : distinctLeaders(code, ranking);
    const rivalsChance = codes.slice(1).reduce((sum, other) => sum + ranking.chanceOf(other), 0);

    if (side.status === 'open' && hazard.source !== 'answer') {
        // A note that speaks of hazard without settling it always gets this question first.
        const isRaised = hazard.stance !== 'silent' || hazard.rows.length > 0;
        if (isRaised || ranking.chanceOf(side.counterpart) + RIVAL.sideBonus >= rivalsChance) {
            return { topic: 'hazard', options: HAZARD_ANSWERS };
        }
    }
    if (codes.length === 1) return null;
    const options = codes.map((own) => prefixAmong(own, codes));
    return { topic: options.some(({ length }) => length === ENTRY) ? 'kind' : 'origin', options };
}
