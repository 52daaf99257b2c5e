import { foldText } from '../text.js';

const PREFIXES = new Map(
    Object.entries({
        o: 'o',
        orto: 'o',
        ortho: 'o',
        m: 'm',
        meta: 'm',
        p: 'p',
        para: 'p',
        cis: 'cis',
        trans: 'trans',
        α: 'alpha',
        alfa: 'alpha',
        alpha: 'alpha',
        β: 'beta',
        beta: 'beta',
        γ: 'gamma',
        gamma: 'gamma',
        δ: 'delta',
        delta: 'delta',
    }),
);
const PIECES = /[a-z]+|\d+|[α-δ<>≤]/g;

/**
 * What two spellings of one name share. Case, accents, brackets and spaces do not count, nor whether the isomer is
 * named first or last ("HCH-alfa", "Dicloroetano 1,2"). Every letter and digit does.
 */
export function nameKey(name) {
    let [letters, prefixes, digits] = ['', '', ''];
    for (const piece of foldText(name).match(PIECES) ?? []) {
        const prefix = PREFIXES.get(piece);
        if (prefix) prefixes += prefix;
        else if (piece[0] <= '9') digits += piece;
        else letters += piece;
    }
    return `${letters.replace('sulph', 'sulf')}|${prefixes}|${digits}`;
}
