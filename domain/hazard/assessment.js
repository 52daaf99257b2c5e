import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import versions from '../../data/versions.json' with { type: 'json' };
import { PHYSICAL_STATES } from '../physicalStates.js';
import { isBelowLimit, UNIT_SYMBOLS } from './concentration.js';
import { evaluateHazards } from './engine.js';
import { storedAmount } from './measure.js';
import { NOTICE_KINDS, noticesFor } from './notices.js';
import { HP_CODES, hpsWith, OUTCOMES } from './properties.js';
import { substanceSchema } from './substance.js';

const ids = v.array(v.string());
const optionalNumber = v.nullable(v.number());

const entrySchema = v.object({
    substanceId: v.string(),
    substance: substanceSchema,
    text: v.string(),
    value: v.number(),
    unit: v.picklist(Object.keys(UNIT_SYMBOLS)),
    asElement: v.boolean(),
    concentrationMgKg: v.number(),
});

const checkSchema = v.object({
    method: v.string(),
    limitPercent: optionalNumber,
    maxViscosity: optionalNumber,
    terms: v.array(
        v.object({ h: v.string(), categories: v.array(v.string()), cutOffPercent: optionalNumber, weight: v.number() }),
    ),
    valueMgKg: v.number(),
    contributors: ids,
});

const resultSchema = v.object({
    hp: v.picklist(HP_CODES),
    outcome: v.picklist(OUTCOMES),
    rule: v.string(),
    reason: v.nullable(v.string()),
    checks: v.array(checkSchema),
    contributors: ids,
});

/** An assessment holds copies of its substances and criteria, so it prints the same after the data changes. */
export const assessmentSchema = v.object({
    id: v.string(),
    createdAt: v.string(),
    thresholdsVersion: v.string(),
    entries: v.array(entrySchema),
    conditions: v.object({
        physicalState: v.nullable(v.picklist(PHYSICAL_STATES)),
        viscosity: optionalNumber,
        ph: optionalNumber,
        testResults: v.record(v.picklist(HP_CODES), v.boolean()),
    }),
    results: v.array(resultSchema),
    popExceeded: v.boolean(),
    mWeighted: v.object({ acuteMgKg: v.number(), chronicMgKg: v.number() }),
    notices: v.array(v.object({ kind: v.picklist(NOTICE_KINDS), substanceIds: ids })),
});

/** Assesses rows that `readConcentration` has accepted. Screens and tests come here through `assessDraft`. */
export function buildAssessment(rows, conditions) {
    const substances = rows.map(({ substance, text, mgKg }) => ({ ...substance, mgKg, below: isBelowLimit(text) }));
    const { results, mWeighted } = evaluateHazards(substances, conditions);
    const notices = noticesFor(substances, conditions, results);
    return {
        id: nanoid(),
        createdAt: new Date().toISOString(),
        thresholdsVersion: versions.thresholds,
        entries: rows.map(({ substance, text, value, unit, asElement, mgKg }) => ({
            substanceId: substance.id,
            substance,
            text: text.trim(),
            value,
            unit,
            asElement,
            concentrationMgKg: storedAmount(mgKg),
        })),
        conditions,
        results,
        popExceeded: notices.some(({ kind }) => kind === 'pop'),
        mWeighted,
        notices,
    };
}

/** The open tests. HP9 is left out, since no calculation ever closes it. */
export const openTests = ({ results }) => hpsWith(results, 'testNeeded').filter((hp) => hp !== 'HP9');

/** `hazardous`, `nonHazardous`, or `open` while a test or the marker advice could still make the waste hazardous. */
export function verdictOf(assessment) {
    if (assessment.popExceeded || hpsWith(assessment.results, 'triggered').length) return 'hazardous';
    const isHp7Tested = assessment.conditions.testResults.HP7 !== undefined;
    const markersInDoubt = assessment.notices.some(({ kind }) => kind === 'markerHigh' || kind === 'markersMissing');
    return openTests(assessment).length || (markersInDoubt && !isHp7Tested) ? 'open' : 'nonHazardous';
}
