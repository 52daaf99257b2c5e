import { Big } from 'big.js';
import { hydrocarbonsIn, volatilePart } from './hydrocarbons.js';
import { asPrinted } from './lines.js';
import { largest, unique, upTo, ZERO } from './range.js';
import { membersOf } from './terms.js';
import { THRESHOLDS } from './thresholds.js';
import { totalsOf } from './totals.js';

const { triggerMgKg, heavyMarkers, lightMarkers, inUsualPahTotal, leastDryMatterPercent } = THRESHOLDS.hydrocarbons;

/**
 * The report on a dry basis. Every amount is multiplied by `scale`, and so must the limits be: that keeps the
 * comparison exact, which a division by the dry matter would not.
 */
function dryReport(lines, conditions) {
    const { dryMatterPercent, physicalState } = conditions;
    if (physicalState === 'liquid') return { totals: totalsOf(lines), scale: 1, undried: [] };
    if (dryMatterPercent !== null) {
        return { totals: totalsOf(lines), scale: Big(dryMatterPercent).times('0.01'), undried: [] };
    }
    return {
        totals: totalsOf(lines.map((line) => (line.basis === 'dry' ? asPrinted(line, conditions) : line))),
        scale: 1,
        undried: lines.filter(({ basis }) => basis !== 'dry').map(({ id }) => id),
    };
}

/** A marker's own result, or else the lowest printed sum that includes it. */
function markerRange(id, totals) {
    const includes = ({ parameter }) =>
        parameter?.id === 'pah-total' ? inUsualPahTotal.includes(id) : membersOf(parameter).includes(id);
    const own = totals.whole(id);
    if (own) return own;
    const [ceiling] = totals.lines.filter(includes).sort((a, b) => a.range.high.cmp(b.range.high));
    return ceiling ? upTo(ceiling.range, 'sum') : null;
}

function markerFindings(markers, hps, source, { totals, scale, undried }) {
    const lacksDryMatter = ({ rowIds }) => rowIds.some((id) => undried.includes(id));
    if (!source) return [];
    const isOverTrigger = source.high.gt(Big(triggerMgKg).times(scale));
    if (!isOverTrigger && !(lacksDryMatter(source) && source.high.gt(ZERO))) return [];

    const stateOf = ([id, limitMgKg]) => {
        const range = markerRange(id, totals);
        const limit = Big(limitMgKg).times(scale);
        if (range?.low.gte(limit)) return 'high';
        if (!range || range.high.gte(limit)) return 'missing';
        const couldPassWhenDry = lacksDryMatter(range) && range.high.gte(limit.times(leastDryMatterPercent).div(100));
        return couldPassWhenDry ? 'undried' : 'passed';
    };
    const states = Object.entries(markers).map((marker) => [marker[0], stateOf(marker)]);
    const finding = (kind, wanted) => {
        const substanceIds = states.filter(([, state]) => wanted.includes(state)).map(([id]) => id);
        const markerRows = substanceIds.flatMap((id) => totals.whole(id)?.rowIds ?? []);
        return substanceIds.length
            ? [{ kind, hps, rowIds: unique([...source.rowIds, ...markerRows]), substanceIds }]
            : [];
    };
    if (!isOverTrigger) return finding('markersOrDryMatter', ['high', 'missing', 'undried']);
    return [
        ...finding('markerHigh', ['high']),
        ...finding('markersMissing', ['missing']),
        ...finding('markersOrDryMatter', ['undried']),
    ];
}

/** The Italian marker method for hydrocarbons of unknown origin. Its limits are unverified, so it only opens points. */
export function markerPoints(lines, conditions) {
    const dry = dryReport(lines, conditions);
    const hydrocarbons = conditions.hydrocarbonOrigin ? {} : hydrocarbonsIn(dry.totals);
    const customOils = dry.totals.lines.filter(
        ({ substance }) => substance?.custom && substance.hydrocarbonRole === 'total',
    );
    const total = largest([hydrocarbons.total, ...customOils.map(({ range }) => range)]);
    return [
        ...markerFindings(heavyMarkers, ['HP7'], total, dry),
        // Benzene and butadiene are asked for only when the light part is known to be able to pass the trigger.
        ...markerFindings(lightMarkers, ['HP7', 'HP11'], volatilePart(hydrocarbons), { ...dry, undried: [] }),
    ];
}
