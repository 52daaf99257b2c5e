import { editableNumber, parseNumber } from '../numbers.js';
import { buildAssessment } from './assessment.js';
import { readConcentration } from './concentration.js';
import { mayBeFluid, totalMgKg, WHOLE_MG_KG } from './engine.js';
import { storedAmount } from './measure.js';
import { MG_KG_PER_PERCENT } from './thresholds.js';

const MAX_PH = 14;

/** An assessment as the technician is typing it. */
export const EMPTY_DRAFT = { rows: [], physicalState: null, viscosity: '', ph: '', testResults: {} };

/** A metal starts as the element: reports give it so, and it is the cautious reading. */
export const rowFor = (substance, text = '', unit = 'mgKg') => ({
    substance,
    text,
    unit,
    asElement: substance.group === 'metal' || substance.element?.symbol === 'CN',
});

/** A saved assessment, ready to edit. A substance that `known` still holds takes its current classes. */
export function draftOf({ entries, conditions }, known, language) {
    const asText = (value) => (value === null ? '' : editableNumber(value, language));
    return {
        ...conditions,
        rows: entries.map(({ substance, text, unit, asElement }) => ({
            substance: known.find(({ id }) => id === substance.id) ?? substance,
            text,
            unit,
            asElement,
        })),
        viscosity: asText(conditions.viscosity),
        ph: asText(conditions.ph),
    };
}

function readOptional(text, isInRange, error) {
    if (text.trim() === '') return { value: null };
    const parsed = parseNumber(text);
    return parsed.error || isInRange(parsed.value) ? parsed : { error };
}

/**
 * Reads every field of a draft. `rows`, `viscosity` and `ph` hold each field's reading or `error`.
 * `assessment` is null until everything is valid, and `problem` then says why: `nothing`, `fields` or `total`.
 */
export function assessDraft(draft) {
    const { physicalState, testResults } = draft;
    const rows = draft.rows.map((row) => ({ ...row, ...readConcentration(row) }));
    const viscosityText = mayBeFluid(physicalState) ? draft.viscosity : '';
    const viscosity = readOptional(viscosityText, (value) => value > 0, 'viscosityZero');
    const ph = readOptional(draft.ph, (value) => value <= MAX_PH, 'phRange');
    const total = totalMgKg(rows.filter((row) => !row.error));
    const reading = { rows, viscosity, ph, totalPercent: storedAmount(total) / MG_KG_PER_PERCENT, assessment: null };

    if (total.gt(WHOLE_MG_KG)) return { ...reading, problem: 'total' };
    if ([...rows, viscosity, ph].some(({ error }) => error)) return { ...reading, problem: 'fields' };
    if (rows.length === 0 && ph.value === null && Object.keys(testResults).length === 0) {
        return { ...reading, problem: 'nothing' };
    }
    const conditions = { physicalState, viscosity: viscosity.value, ph: ph.value, testResults };
    return { ...reading, problem: null, assessment: buildAssessment(rows, conditions) };
}
