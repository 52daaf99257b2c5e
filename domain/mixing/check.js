/** The absolute bans, each with its own text and legal source under `mixing.bans`. */
export const BANS = ['asbestos', 'pcb', 'pop', 'infectious', 'usedOil'];

function byHazardProperties(first, second) {
    if (first.length === 0 || second.length === 0) return { outcome: 'authorisation', reason: 'hpsUnknown' };
    const isSame = first.every((hp) => second.includes(hp)) && second.every((hp) => first.includes(hp));
    return isSame ? { outcome: 'allowed', reason: 'sameHps' } : { outcome: 'authorisation', reason: 'differentHps' };
}

function decide(first, second, { isSameCode, isBanned }) {
    if (isBanned) return { outcome: 'prohibited', reason: 'absoluteBan' };
    if (first.entry.hazardous !== second.entry.hazardous) {
        return { outcome: 'authorisation', reason: 'hazardousWithNonHazardous' };
    }
    if (first.entry.hazardous) return byHazardProperties(first.hps, second.hps);
    return { outcome: 'allowed', reason: isSameCode ? 'sameNonHazardous' : 'differentNonHazardous' };
}

/** Whether the hazard properties of the two wastes can change the outcome, and so are worth asking for. */
export const dependsOnHps = ({ reason }) => ['hpsUnknown', 'sameHps', 'differentHps'].includes(reason);

/**
 * Decides whether two wastes, each `{ entry, hps }`, may be mixed. The order never matters.
 * `outcome` is `allowed`, `authorisation` or `prohibited`; `reason`, `bans` and `notes` name texts under `mixing`.
 */
export function checkMixing(first, second) {
    const [a, b] = [first.entry, second.entry];
    const either = (test) => test(a) || test(b);
    const isSameCode = a.code === b.code;
    const bans = BANS.filter((ban) => either((entry) => entry.mixingBans.includes(ban)));
    // One code twice is one waste stream: its ban keeps it from other waste, not from itself.
    const isBanned = bans.length > 0 && !isSameCode;
    const { outcome, reason } = decide(first, second, { isSameCode, isBanned });

    const areTwoOils = isBanned && a.mixingBans.includes('usedOil') && b.mixingBans.includes('usedOil');
    const notes = {
        withdrawn: either((entry) => entry.withdrawn),
        sameStream: isSameCode && a.hazardous,
        usedOilException: areTwoOils,
        noExceptionForPcb: areTwoOils && bans.includes('pcb'),
        mirrorPair:
            a.hazardous !== b.hazardous && (a.mirrorPartners.includes(b.code) || b.mirrorPartners.includes(a.code)),
        mirrorAssumed: outcome === 'allowed' && either((entry) => entry.mirror && !entry.hazardous),
        homogeneous: outcome === 'allowed' && !isSameCode,
        notOnSite: outcome === 'authorisation',
        hiddenContent: outcome !== 'prohibited',
    };
    return {
        outcome,
        reason,
        bans,
        keepApart: bans.length > 0 && isSameCode,
        notes: Object.keys(notes).filter((note) => notes[note]),
    };
}
