import * as v from 'valibot';
import { PHYSICAL_STATES } from '../physicalStates.js';
import { NOTICE_KINDS } from './notices.js';
import { POINT_KINDS } from './points.js';
import { HP_CODES, OUTCOMES } from './properties.js';
import { ROLES } from './roles.js';
import { bilingual, substanceSchema } from './substance.js';

const ids = v.array(v.string());
const optionalNumber = v.nullable(v.number());
const hp = v.picklist(HP_CODES);
const reason = v.nullable(bilingual);
const reasons = v.record(v.string(), bilingual);

const checks = v.array(
    v.object({
        method: v.string(),
        limitPercent: optionalNumber,
        maxViscosity: optionalNumber,
        terms: v.array(v.object({ h: v.string(), categories: ids, cutOffPercent: optionalNumber, weight: v.number() })),
        valueMgKg: v.number(),
        contributors: ids,
    }),
);

const result = {
    hp,
    outcome: v.picklist(OUTCOMES),
    rule: v.string(),
    reason: v.nullable(v.string()),
    checks,
    contributors: ids,
};

const shared = {
    id: v.string(),
    createdAt: v.string(),
    thresholdsVersion: v.string(),
    popExceeded: v.boolean(),
    mWeighted: v.object({ acuteMgKg: v.number(), chronicMgKg: v.number() }),
};

const judgements = {
    physicalState: v.nullable(v.picklist(PHYSICAL_STATES)),
    testResults: v.record(hp, v.boolean()),
    testReasons: reasons,
    hydrocarbonOrigin: v.nullable(v.object({ substance: v.nullable(substanceSchema), reason: bilingual })),
};

const printed = {
    id: v.string(),
    parameterId: v.nullable(v.string()),
    name: v.string(),
    unit: v.nullable(v.string()),
    basis: v.picklist(['asReceived', 'dry', 'eluate']),
    substance: v.nullable(substanceSchema),
    reason,
};

export const fileSchema = v.object({ name: v.string(), size: v.number(), fingerprint: v.optional(v.number()) });
export const fileListSchema = v.optional(v.array(fileSchema), []);

// What was read: the files, and each line that finds a hazardous substance, with the row that it became, if any.
const fromReports = {
    sourceFiles: fileListSchema,
    findings: v.optional(
        v.array(v.object({ parameterId: v.string(), source: v.string(), rowId: v.nullable(v.string()) })),
        [],
    ),
};

// A null `highMgKg` has no ceiling. Both are null for a row that is not counted.
const amounts = { lowMgKg: optionalNumber, highMgKg: optionalNumber };

const currentSchema = v.object({
    ...shared,
    ...fromReports,
    rows: v.array(
        v.object({
            ...printed,
            ...amounts,
            label: bilingual,
            cas: v.nullable(v.string()),
            value: optionalNumber,
            sign: v.picklist(['=', '<', '≤', '>']),
            uncertainty: optionalNumber,
            role: v.picklist(ROLES),
            isChosen: v.boolean(),
            factor: v.number(),
        }),
    ),
    conditions: v.object({
        ...judgements,
        viscosity: optionalNumber,
        ph: optionalNumber,
        dryMatterPercent: optionalNumber,
    }),
    terms: v.array(v.object({ id: v.string(), name: bilingual, isAssumed: v.boolean(), rowIds: ids })),
    results: v.array(v.object({ ...result, highChecks: checks })),
    pops: v.array(
        v.object({
            ...amounts,
            id: v.string(),
            name: bilingual,
            limitMgKg: v.number(),
            makesHazardous: v.boolean(),
            outcome: v.picklist(['over', 'open', 'under']),
        }),
    ),
    points: v.array(
        v.object({
            key: v.string(),
            kind: v.picklist(POINT_KINDS),
            hps: ids,
            rowIds: ids,
            substanceIds: ids,
            source: v.optional(v.string()),
            reason,
        }),
    ),
    notices: v.array(v.object({ kind: v.picklist(NOTICE_KINDS), rowIds: ids })),
    setAside: reasons,
});

const formatOneSchema = v.object({
    ...shared,
    entries: v.array(
        v.object({
            substanceId: v.string(),
            substance: substanceSchema,
            text: v.string(),
            value: v.number(),
            unit: v.picklist(['mgKg', 'percent']),
            asElement: v.boolean(),
            concentrationMgKg: v.number(),
        }),
    ),
    conditions: v.object({
        physicalState: judgements.physicalState,
        viscosity: optionalNumber,
        ph: optionalNumber,
        testResults: judgements.testResults,
    }),
    results: v.array(v.object(result)),
    notices: v.array(v.object({ kind: v.string(), substanceIds: ids })),
});

/** An assessment holds copies of its substances and criteria, so it prints the same after the data changes. */
export const assessmentSchema = v.union([currentSchema, formatOneSchema]);

/** An assessment as it is being typed. */
export const draftSchema = v.object({
    ...judgements,
    ...fromReports,
    rows: v.array(v.object({ ...printed, text: v.string() })),
    dryMatter: v.string(),
    ph: v.string(),
    viscosity: v.string(),
    closures: reasons,
    setAside: reasons,
});
