import { dayOf } from '../dates.js';
import { withFlashPointTest } from './flashPoint.js';
import { hydrocarbonsIn, hydrocarbonTerms } from './hydrocarbons.js';
import { lineOf } from './lines.js';
import { markerPoints } from './markers.js';
import { chromateTerms, metalTerms } from './metals.js';
import { groundsKeptOpen, pointsOf } from './points.js';
import { popChecks } from './pops.js';
import { runTerms } from './runs.js';
import { measuredSubstances, sumTerms, termsAt } from './terms.js';
import { totalsOf } from './totals.js';

export const NO_CONDITIONS = {
    physicalState: null,
    viscosity: null,
    ph: null,
    dryMatterPercent: null,
    hydrocarbonOrigin: null,
    testResults: {},
    testReasons: {},
};

function withPoints(result, points, excesses) {
    const { hp, outcome, reason } = result;
    if (!points.some(({ hps }) => hps.includes(hp))) return { ...result, highChecks: [] };

    const highChecks = excesses.find((excess) => excess.hp === hp)?.checks ?? [];
    if (!groundsKeptOpen(points).includes(hp))
        return { ...result, outcome: 'notTriggered', reason: 'closed', highChecks };
    return { ...result, outcome: 'testNeeded', reason: outcome === 'testNeeded' ? reason : 'open', highChecks };
}

/**
 * From rows as printed, `{ id, parameterId, name, value, sign, unit, basis, substance? }`, to the fifteen results, the
 * POP checks and the open points. `closures` holds the technician's reasons by the key of the point that they close.
 */
export function calculate(rows, conditions, closures = {}, day = dayOf(new Date())) {
    const lines = rows.map((row) => lineOf(row, conditions));
    const totals = totalsOf(lines);
    const hydrocarbons = hydrocarbonsIn(totals);
    const substanceTerms = [
        ...measuredSubstances(totals).map(({ range, substance }) => termsAt(range, substance)),
        ...metalTerms(totals),
    ];
    const termSets = [
        ...substanceTerms,
        ...sumTerms(totals),
        ...hydrocarbonTerms(hydrocarbons, conditions.hydrocarbonOrigin),
    ];

    const tested = withFlashPointTest(conditions, lines);
    const run = runTerms(termSets, chromateTerms(totals), tested);
    const pops = popChecks(totals, day);
    const markers = markerPoints(lines, conditions);
    const points = pointsOf({ lines, run, markers, pops, hydrocarbons: hydrocarbons.total }, conditions, closures);
    return {
        lines,
        totals,
        hydrocarbons,
        run,
        pops,
        points,
        testReasons: tested.testReasons,
        results: run.results.map((result) => withPoints(result, points, run.excesses)),
        popExceeded: pops.some(({ makesHazardous, outcome }) => makesHazardous && outcome === 'over'),
        // Hydrocarbon lines overlap single substances, so they stay out of the check against 100 %.
        substanceAmounts: substanceTerms.flatMap(({ low }) => low),
    };
}
