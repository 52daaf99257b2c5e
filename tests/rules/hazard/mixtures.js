import { Big } from 'big.js';
import { assessDraft, EMPTY_DRAFT } from '../../../domain/hazard/draft.js';
import { evaluateHazards } from '../../../domain/hazard/engine.js';

/** "Acute Tox. 2:H300;H410" as a classification. */
export const classified = (statements) =>
    statements.split(';').map((statement) => {
        const [h, hazardClass] = statement.split(':').reverse();
        return { class: hazardClass, h };
    });

/** The results, by HP, for `[statements, mgKg]` pairs. */
export function resultsFor(pairs, conditions = {}) {
    const substances = pairs.map(([statements, mgKg], index) => ({
        id: `s${index}`,
        classification: classified(statements),
        mgKg: Big(mgKg),
    }));
    return Object.fromEntries(evaluateHazards(substances, conditions).results.map((result) => [result.hp, result]));
}

export const assess = (rows, fields = {}) => assessDraft({ ...EMPTY_DRAFT, rows, ...fields }, 'it').assessment;

export const resultOf = ({ results }, hp) => results.find((result) => result.hp === hp);
