import { NO_CONDITIONS } from './calculation.js';
import { symbolOf } from './library.js';
import { hpsWith } from './properties.js';

const MARKER_NOTICES = ['markerHigh', 'markersMissing'];

function parameterIdOf({ id, element, custom }, asElement) {
    if (asElement && element) return element.symbol === 'CN' ? 'cyanide-salts' : element.symbol;
    return custom || symbolOf(id) ? null : id;
}

function rowOf({ substance, text, value, unit, asElement, concentrationMgKg }) {
    const parameterId = parameterIdOf(substance, asElement);
    const isElement = Boolean(symbolOf(parameterId));
    const isAtMost = /^(<=|≤)/.test(text);
    return {
        id: substance.id,
        parameterId,
        name: '',
        label: substance.name,
        cas: substance.cas ?? null,
        value,
        sign: isAtMost ? '≤' : (text.match(/^</)?.[0] ?? '='),
        uncertainty: null,
        unit: unit === 'percent' ? '%' : 'mg/kg',
        basis: 'asReceived',
        role: isElement ? 'chosen' : 'substance',
        // Cyanide entered as the salt must not be taken for a result as CN.
        substance: !isElement && symbolOf(substance.id) ? { ...substance, id: `${substance.id}-as-salt` } : substance,
        isChosen: parameterId !== substance.id,
        reason: null,
        factor: isElement ? substance.element.factor : 1,
        lowMgKg: concentrationMgKg,
        highMgKg: concentrationMgKg,
    };
}

function pointsOf({ results, notices, conditions }) {
    const doubtsMarkers =
        notices.some(({ kind }) => MARKER_NOTICES.includes(kind)) && !('HP7' in conditions.testResults);
    const hps = hpsWith(results, 'testNeeded').filter((hp) => hp !== 'HP9');
    if (doubtsMarkers && !hpsWith(results, 'triggered').includes('HP7')) hps.push('HP7');
    return hps.length
        ? [{ key: 'earlierRules', kind: 'earlierRules', hps, rowIds: [], substanceIds: [], reason: null }]
        : [];
}

/** A saved assessment in today's shape. One that format 1 stored keeps its figures and outcomes as they were. */
export function inCurrentShape(assessment) {
    if (assessment.rows) return assessment;

    const { entries, conditions, results, notices, ...kept } = assessment;
    const rows = entries.map(rowOf);
    const takenAtLimit = rows.filter(({ sign }) => sign !== '=').map(({ id }) => id);
    return {
        ...kept,
        rows,
        conditions: { ...NO_CONDITIONS, ...conditions },
        terms: entries.map(({ substance: { id, name } }) => ({ id, name, isAssumed: false, rowIds: [id] })),
        results: results.map((result) => ({ ...result, highChecks: [] })),
        pops: [],
        points: pointsOf(assessment),
        notices: [
            ...notices.map(({ kind, substanceIds }) => ({ kind, rowIds: substanceIds })),
            ...(takenAtLimit.length ? [{ kind: 'takenAtLimit', rowIds: takenAtLimit }] : []),
        ],
        setAside: {},
        sourceFiles: [],
        findings: [],
    };
}
