import { findEntry } from '../catalogue/entries.js';
import { verdictOf } from './assessment.js';

/**
 * What an assessment means for a case's code: `{ kind, codes }`, or null when it has nothing to say.
 * For a mirror entry `kind` is `agrees`, `otherSide` or `open`, and `codes` is the side that the result supports.
 * An absolute entry keeps its status, which needs saying only when the result points the other way.
 */
export function bearingOnCode(assessment, code) {
    const entry = findEntry(code);
    if (!entry) return null;

    const verdict = verdictOf(assessment, code);
    const agrees = (verdict === 'hazardous') === entry.hazardous;
    if (!entry.mirror) {
        if (verdict === 'open' || agrees) return null;
        return { kind: entry.hazardous ? 'absoluteHazardous' : 'absoluteNonHazardous', codes: [code] };
    }
    if (verdict === 'open') return { kind: 'open', codes: [code] };
    if (agrees) return { kind: 'agrees', codes: [code] };
    return {
        kind: 'otherSide',
        codes: entry.mirrorPartners.filter((other) => findEntry(other).hazardous !== entry.hazardous),
    };
}
