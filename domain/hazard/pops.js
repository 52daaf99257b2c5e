import table from '../../data/hazard/pops.json' with { type: 'json' };
import { parameterById } from '../lab/parameters.js';
import { added, doubtsOn, largest, scaled, upTo } from './range.js';
import { THRESHOLDS } from './thresholds.js';
import { totalOrParts } from './totals.js';

const toxicEquivalents = (ids, totals) =>
    ids.map((id) => totals.own(id) && scaled(totals.own(id), table.tefs[id])).filter(Boolean);

function dioxinRange(totals) {
    const congeners = Object.keys(table.tefs);
    const isPcb = (id) => id.startsWith('pcb-');
    const dioxins =
        totals.own('pcdd-pcdf') ??
        added(
            toxicEquivalents(
                congeners.filter((id) => !isPcb(id)),
                totals,
            ),
        );
    const pcbs = totals.own('pcb-dioxin-like') ?? added(toxicEquivalents(congeners.filter(isPcb), totals));
    const alreadyHoldsPcbs = totals.linesOf('pcdd-pcdf').some(({ name }) => /pcb/i.test(name));
    return (alreadyHoldsPcbs ? largest : added)([dioxins, pcbs]);
}

const isPcbPart = (id) => parameterById(id)?.partOf === 'pcb';

/** A few congeners are only a lower bound for total PCB. Aroclors measure the same PCB again, as whole mixtures. */
function pcbRange(totals) {
    const parts = (prefix) => added(totals.ids.filter((id) => id.startsWith(prefix) && isPcbPart(id)).map(totals.own));
    const [congeners, aroclors, withPct] = [parts('pcb-'), parts('aroclor-'), totals.own('pcb-pct')];
    if (totals.own('pcb')) return totalOrParts(totals.own('pcb'), [largest([congeners, aroclors])]);
    const fromCongeners = congeners && {
        ...congeners,
        high: congeners.high.times(THRESHOLDS.pcbPerCongenerSum),
        doubts: [...congeners.doubts, ...doubtsOn(congeners, 'congeners')],
    };
    return largest([fromCongeners, aroclors, withPct && upTo(withPct, 'sum')]);
}

function measuredRange({ id, members = [] }, totals) {
    if (id === 'pcdd-pcdf') return dioxinRange(totals);
    if (id === 'pcb') return pcbRange(totals);
    const range = totalOrParts(totals.own(id), [...totals.partsOf(id), ...members.map(totals.whole)]);
    return range ?? (id === 'ddt' && totals.own('ddt-total') ? upTo(totals.own('ddt-total'), 'sum') : null);
}

const entryOfCustom = ({ cas, pop }) =>
    table.entries.find((entry) => (pop === 'dioxins' ? entry.id === 'pcdd-pcdf' : entry.cas.includes(cas)));

function checkOf({ id, name, limitMgKg, next, makesHazardous }, range, day) {
    const limit = next && day >= next.from ? next.limitMgKg : limitMgKg;
    // The List of Waste asks for the limit to be passed; the limits on treatment bite when it is reached.
    const isOver = (amount) => (makesHazardous ? amount.gt(limit) : amount.gte(limit));
    const undecided = isOver(range.high) ? 'open' : 'under';
    return { id, name, limitMgKg: limit, makesHazardous, range, outcome: isOver(range.low) ? 'over' : undecided };
}

/** Each Annex IV entry that the report touches, against its limit on `day`. */
export function popChecks(totals, day) {
    const customs = totals.lines.filter(
        ({ parameter, substance }) => substance?.custom && parameter?.kind !== 'substance',
    );
    const listed = table.entries.flatMap((entry) => {
        const own = customs.filter(({ substance }) => entryOfCustom(substance) === entry).map(({ range }) => range);
        const range = added([measuredRange(entry, totals), ...own]);
        return range ? [checkOf(entry, range, day)] : [];
    });
    const counted = new Set(listed.flatMap(({ range }) => range.rowIds));
    const unlisted = totals.lines
        .filter(({ id, substance }) => substance?.pop && !counted.has(id))
        .map(({ substance: { id, name, pop }, range }) =>
            checkOf({ id, name, limitMgKg: THRESHOLDS.popLimitsMgKg[pop], makesHazardous: true }, range, day),
        );
    return [...listed, ...unlisted];
}
