import { readStatement } from './classification.js';
import { isExtremePh, mayBeFluid, totalMgKg } from './engine.js';
import { hpsWith } from './properties.js';
import { THRESHOLDS, usesOf } from './thresholds.js';

export const NOTICE_KINDS = [
    'pop',
    'markerHigh',
    'markersMissing',
    'hydrocarbons',
    'aspiration',
    'extremePh',
    'sameElement',
    'belowLimitDecides',
    'skinCorrUnlettered',
];

const carries = ({ classification }, code) => classification.some(({ h }) => h === code);

// Unlike the limits of Annex III, a POP limit must be passed, not just reached.
const popsOverLimit = (substances) =>
    substances.filter(({ pop, mgKg }) => pop && mgKg.gt(THRESHOLDS.popLimitsMgKg[pop]));

/** Advice only: none of it changes an outcome. */
function hydrocarbonNotices(substances, { physicalState }) {
    const advice = THRESHOLDS.hydrocarbonAdviceMgKg;
    const totals = substances.filter(({ hydrocarbonRole }) => hydrocarbonRole === 'total');
    const markers = substances.filter(({ hydrocarbonRole }) => hydrocarbonRole && hydrocarbonRole !== 'total');
    const needsMarkers = totalMgKg(totals).gt(advice.total);
    const highMarkers = markers.filter(
        ({ hydrocarbonRole, mgKg }) => hydrocarbonRole === 'potentMarker' && mgKg.gte(advice.potentMarker),
    );

    const [{ criterion: aspiration }] = usesOf('H304');
    const counted = substances.filter((substance) => carries(substance, 'H304'));
    const uncounted = totals.filter((substance) => !carries(substance, 'H304'));
    const couldReachAspiration =
        mayBeFluid(physicalState) && totalMgKg([...counted, ...uncounted]).gte(aspiration.limit);

    return {
        hydrocarbons: totals,
        markersMissing: needsMarkers && markers.length === 0 ? totals : [],
        markerHigh: needsMarkers ? highMarkers : [],
        aspiration: couldReachAspiration ? uncounted : [],
    };
}

function formsOfOneElement(substances) {
    const counts = new Map();
    for (const { element } of substances) {
        if (element) counts.set(element.symbol, (counts.get(element.symbol) ?? 0) + 1);
    }
    return substances.filter(({ element }) => counts.get(element?.symbol) > 1);
}

function decidingBelowLimit(substances, results) {
    const triggered = hpsWith(results, 'triggered');
    const deciding = new Set([
        ...results.flatMap(({ hp, rule, contributors }) =>
            triggered.includes(hp) && rule !== 'test' ? contributors : [],
        ),
        ...popsOverLimit(substances).map(({ id }) => id),
    ]);
    return substances.filter(({ id, below }) => below && deciding.has(id));
}

const isUnletteredCorrosive = ({ classification }) =>
    classification.some((statement) => statement.h === 'H314' && readStatement(statement).category === '1');

/** What a reader must know beside the fifteen outcomes, as `{ kind, substanceIds }`, the gravest first. */
export function noticesFor(substances, conditions, results) {
    const concerned = {
        pop: popsOverLimit(substances),
        ...hydrocarbonNotices(substances, conditions),
        sameElement: formsOfOneElement(substances),
        belowLimitDecides: decidingBelowLimit(substances, results),
        skinCorrUnlettered: substances.filter(isUnletteredCorrosive),
    };
    const applies = (kind) => (kind === 'extremePh' ? isExtremePh(conditions.ph) : concerned[kind].length > 0);
    return NOTICE_KINDS.filter(applies).map((kind) => ({
        kind,
        substanceIds: (concerned[kind] ?? []).map(({ id }) => id).sort(),
    }));
}
