import { measureCriteria, storedAmount, sumOf } from './measure.js';
import { HP_CODES } from './properties.js';
import { CRITERIA, criterionSummary, MG_KG_PER_PERCENT, THRESHOLDS } from './thresholds.js';

export const WHOLE_MG_KG = 100 * MG_KG_PER_PERCENT;

const CRITERIA_BY_HP = new Map(HP_CODES.map((hp) => [hp, CRITERIA.filter((criterion) => criterion.hp === hp)]));

export const totalMgKg = (substances) => sumOf(substances.map(({ mgKg }) => mgKg));

/** A waste of unknown state may be a fluid. */
export const mayBeFluid = (physicalState) => physicalState !== 'solid' && physicalState !== 'powder';

export const isExtremePh = (ph) =>
    ph !== null && (ph <= THRESHOLDS.extremePh.acid || ph >= THRESHOLDS.extremePh.alkaline);

/** What a reached criterion means for its property. */
function consequence({ method, maxViscosity }, { physicalState, viscosity }) {
    if (method === 'testIfPresent') return { outcome: 'testNeeded', reason: null };
    if (maxViscosity === undefined) return { outcome: 'triggered', reason: null };
    if (!mayBeFluid(physicalState)) return { outcome: 'notTriggered', reason: 'notFluid' };
    if (viscosity === null) return { outcome: 'testNeeded', reason: 'viscosityUnknown' };
    return viscosity <= maxViscosity
        ? { outcome: 'triggered', reason: null }
        : { outcome: 'notTriggered', reason: 'tooViscous' };
}

// Cross-multiplied, because division would not be exact.
const nearerToLimit = (a, b) => (b.value.times(a.criterion.limit).gt(a.value.times(b.criterion.limit)) ? b : a);

/** The outcome that the concentrations give, with the measures that explain it. */
function calculate(hp, measures, conditions) {
    if (hp === 'HP9') return { outcome: 'testNeeded', reason: 'judgement', shown: [] };

    const measured = CRITERIA_BY_HP.get(hp).flatMap((criterion) => measures.get(criterion) ?? []);
    if (measured.length === 0) return { outcome: 'notTriggered', reason: 'noSubstance', shown: [] };

    // For a solid the aspiration limit is shown only once reached, to say why it does not count.
    const isFluid = mayBeFluid(conditions.physicalState);
    const relevant = measured.filter((one) => isFluid || one.reached || one.criterion.maxViscosity === undefined);
    if (relevant.length === 0) return { outcome: 'notTriggered', reason: 'notFluid', shown: [] };

    const reached = relevant.filter((measure) => measure.reached);
    const triggering = reached.filter(({ criterion }) => consequence(criterion, conditions).outcome === 'triggered');
    if (triggering.length) return { outcome: 'triggered', reason: null, shown: triggering };
    if (reached.length) return { ...consequence(reached[0].criterion, conditions), shown: reached };

    const nearest = relevant.reduce(nearerToLimit);
    return { outcome: 'notTriggered', reason: nearest.shares.length ? null : 'underCutOff', shown: [nearest] };
}

function decide(hp, measures, conditions) {
    const calculated = calculate(hp, measures, conditions);
    const tested = conditions.testResults[hp];
    if (tested !== undefined) return { ...calculated, outcome: tested ? 'triggered' : 'notTriggered', reason: 'test' };
    if ((hp === 'HP4' || hp === 'HP8') && calculated.outcome === 'notTriggered' && isExtremePh(conditions.ph)) {
        return { ...calculated, outcome: 'testNeeded', reason: 'extremePh' };
    }
    return calculated;
}

function resultOf(hp, { outcome, reason, shown }) {
    const checks = shown.map(({ criterion, value, shares }) => ({
        ...criterionSummary(criterion),
        valueMgKg: storedAmount(value),
        contributors: shares.map(({ substance }) => substance.id),
    }));
    return {
        hp,
        outcome,
        rule: reason === 'test' ? 'test' : (checks[0]?.method ?? 'none'),
        reason,
        checks,
        contributors: [...new Set(checks.flatMap((check) => check.contributors))],
    };
}

/** The two aquatic sums as they would be with M-factors. No outcome depends on them. */
function mWeightedSums(measures) {
    const sumWith = (factorName) => {
        const shares = measures.get(CRITERIA.find(({ mFactor }) => mFactor === factorName))?.shares ?? [];
        const amounts = shares.map(({ substance, term }) => {
            // CLP gives M-factors to category 1 only.
            const factor = term.h === 'H400' || term.h === 'H410' ? (substance[factorName] ?? 1) : 1;
            return substance.mgKg.times(term.weight * factor);
        });
        return storedAmount(sumOf(amounts));
    };
    return { acuteMgKg: sumWith('mFactorAcute'), chronicMgKg: sumWith('mFactorChronic') };
}

const decideAll = (measures, conditions) =>
    Object.fromEntries(HP_CODES.map((hp) => [hp, decide(hp, measures, conditions)]));

/** Each property by its own limits alone: no test, no pH, and HP4 even beside HP8. */
export function evaluateLimits(substances, { physicalState, viscosity }) {
    const decisions = decideAll(measureCriteria(substances), { physicalState, viscosity, ph: null, testResults: {} });
    return HP_CODES.map((hp) => resultOf(hp, decisions[hp]));
}

/** Decides HP1-HP15 for `{ id, classification, mgKg: Big, skipsPresence? }` substances. */
export function decideHazards(substances, { physicalState = null, viscosity = null, ph = null, testResults = {} }) {
    const measures = measureCriteria(substances);
    const decisions = decideAll(measures, { physicalState, viscosity, ph, testResults });

    // Annex III: "HP 4 will not apply if the waste is classified as HP 8", so this comes after the tests.
    if (decisions.HP8.outcome === 'triggered') {
        decisions.HP4 = { ...decisions.HP4, outcome: 'notTriggered', reason: 'coveredByHp8' };
    }
    return { results: HP_CODES.map((hp) => resultOf(hp, decisions[hp])), mWeighted: mWeightedSums(measures) };
}

/** The same, for amounts that are known exactly. Throws on a mixture that cannot exist. */
export function evaluateHazards(substances, conditions) {
    if (totalMgKg(substances).gt(WHOLE_MG_KG)) throw new Error('The concentrations add up to more than 100 %.');
    return decideHazards(substances, conditions);
}
