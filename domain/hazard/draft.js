import { editableNumber, parseNumber } from '../numbers.js';
import { usualParameterIds } from './analyses.js';
import { buildAssessment } from './assessment.js';
import { calculate } from './calculation.js';
import { mayBeFluid, totalMgKg, WHOLE_MG_KG } from './engine.js';
import { inCurrentShape } from './formatOne.js';
import { storedAmount } from './measure.js';
import { excludedPoints } from './points.js';
import { editableRow, isBlank, newRow, readRow } from './rows.js';
import { MG_KG_PER_PERCENT } from './thresholds.js';

const MAX_PH = 14;

/** An assessment as the technician is typing it. */
export const EMPTY_DRAFT = {
    rows: [],
    physicalState: null,
    dryMatter: '',
    ph: '',
    viscosity: '',
    hydrocarbonOrigin: null,
    testResults: {},
    testReasons: {},
    closures: {},
    setAside: {},
    sourceFiles: [],
    findings: [],
};

const asText = (value, language) => (value === null || value === undefined ? '' : editableNumber(value, language));

/** A saved assessment, ready to edit, with the substances as they were when it was saved. */
export function draftOf(saved, language) {
    const { rows, conditions, points, setAside, sourceFiles, findings } = inCurrentShape(saved);
    const { dryMatterPercent, ph, viscosity, ...judgements } = conditions;
    return {
        ...judgements,
        rows: rows.map((row) => ({
            ...editableRow(row, language),
            id: row.id,
            substance: row.isChosen ? row.substance : null,
            reason: row.reason,
        })),
        dryMatter: asText(dryMatterPercent, language),
        ph: asText(ph, language),
        viscosity: asText(viscosity, language),
        closures: Object.fromEntries(points.flatMap(({ key, reason }) => (reason ? [[key, reason]] : []))),
        setAside,
        sourceFiles,
        findings,
    };
}

/** The draft with today's version of each chosen substance that `known` still holds. */
export const withCurrentSubstances = (draft, known) => ({
    ...draft,
    rows: draft.rows.map((row) => ({
        ...row,
        substance: known.find(({ id }) => id === row.substance?.id) ?? row.substance,
    })),
});

/** The code's usual analyses that the draft has no row for, as the fields of blank rows. */
export function usualRowsFor(draft, code) {
    const held = new Set(draft.rows.map(({ parameterId }) => parameterId));
    return usualParameterIds(code).flatMap((parameterId) => (held.has(parameterId) ? [] : [{ parameterId }]));
}

/** A ready list to fill in. */
export const draftForCode = (code, physicalState) => ({
    ...EMPTY_DRAFT,
    physicalState,
    rows: usualRowsFor(EMPTY_DRAFT, code).map(newRow),
});

/** A draft of one report. Nothing that was typed or judged for other results is carried over. */
export function draftOfReport({ rows: read, findings = [], file, dryMatterPercent, ph }, physicalState, language) {
    const rows = read.map((row) => editableRow(row, language));
    return {
        ...EMPTY_DRAFT,
        physicalState,
        rows,
        dryMatter: asText(dryMatterPercent, language),
        ph: asText(ph, language),
        sourceFiles: file ? [{ name: file.name, size: file.size, fingerprint: file.fingerprint }] : [],
        findings: findings.map(({ rowIndex, ...finding }) => ({ ...finding, rowId: rows[rowIndex]?.id ?? null })),
    };
}

/** Whether the draft holds anything that a report would put an end to. */
export const hasResults = (draft) =>
    draft.rows.some((row) => !isBlank(row)) ||
    [draft.dryMatter, draft.ph, draft.viscosity].some((text) => text.trim() !== '') ||
    Object.keys(draft.testResults).length > 0;

/** A draft has one dry matter and one pH, so a report that gives another cannot be added to it. */
export function isSameSample(draft, { dryMatterPercent, ph }, language) {
    const agrees = (name, value) =>
        value === null || [null, value].includes(readCondition(name, draft[name], language).value);
    return agrees('dryMatter', dryMatterPercent) && agrees('ph', ph);
}

/** Adds a further report on the same sample. Blank rows give way, and what was already typed stays. */
export function withReport(draft, report, language) {
    const added = draftOfReport(report, draft.physicalState, language);
    return {
        ...draft,
        rows: [...draft.rows.filter((row) => !isBlank(row)), ...added.rows],
        dryMatter: draft.dryMatter || added.dryMatter,
        ph: draft.ph || added.ph,
        sourceFiles: [...draft.sourceFiles, ...added.sourceFiles],
        findings: [...draft.findings, ...added.findings],
    };
}

/** A draft that has just taken a report, without the corrections that were made while checking it. */
export function draftAsRead(draft, report, language) {
    const { rows, dryMatter, ph } = draftOfReport(report.asRead, draft.physicalState, language);
    const first = draft.rows.length - rows.length;
    return {
        ...draft,
        rows: draft.rows.map((row, at) => ({ ...(rows[at - first] ?? row), id: row.id })),
        dryMatter: dryMatter || draft.dryMatter,
        ph: ph || draft.ph,
        findings: [],
    };
}

const CONDITION_RANGES = {
    dryMatter: [(value) => value > 0 && value <= 100, 'dryMatterRange'],
    ph: [(value) => value <= MAX_PH, 'phRange'],
    viscosity: [(value) => value > 0, 'viscosityZero'],
};

/** Reads the draft's `dryMatter`, `ph` or `viscosity`: `{ value }`, null when blank, or `{ error }`. */
export function readCondition(name, text, language) {
    if (text.trim() === '') return { value: null };
    const [isInRange, error] = CONDITION_RANGES[name];
    const parsed = parseNumber(text, language);
    return parsed.error || isInRange(parsed.value) ? parsed : { error };
}

/**
 * Gives `{ assessment, problem }`, one of them null. `problem` is `nothing`, `total` with its `totalPercent`, `conditions`,
 * or `rows` with the `faultyRows`. A blank row is an analysis that was not made, and is left out.
 */
export function assessDraft(draft, language) {
    const { physicalState, hydrocarbonOrigin, testResults, testReasons, sourceFiles, findings } = draft;
    const refused = (problem, facts) => ({ assessment: null, problem, ...facts });

    const rows = draft.rows.filter((row) => !isBlank(row)).map((row) => ({ ...row, ...readRow(row, language) }));
    const faultyRows = rows.filter(({ error }) => error);
    if (faultyRows.length) return refused('rows', { faultyRows });

    const dryMatter = readCondition('dryMatter', draft.dryMatter, language);
    const ph = readCondition('ph', draft.ph, language);
    const viscosity = readCondition('viscosity', mayBeFluid(physicalState) ? draft.viscosity : '', language);
    if (dryMatter.error || ph.error || viscosity.error) return refused('conditions');
    if (rows.length === 0 && ph.value === null && Object.keys(testResults).length === 0) return refused('nothing');

    const conditions = {
        ...{ physicalState, hydrocarbonOrigin, testResults, testReasons },
        dryMatterPercent: dryMatter.value,
        ph: ph.value,
        viscosity: viscosity.value,
    };
    const calculation = calculate(rows, conditions, draft.closures);
    const total = totalMgKg(calculation.substanceAmounts);
    if (total.gt(WHOLE_MG_KG)) return refused('total', { totalPercent: storedAmount(total) / MG_KG_PER_PERCENT });
    const points = [...calculation.points, ...excludedPoints(draft, rows)];
    const assessment = { ...buildAssessment(calculation, conditions, draft.setAside), points, sourceFiles, findings };
    return { assessment, problem: null };
}
