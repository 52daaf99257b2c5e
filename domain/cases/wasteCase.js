import { customAlphabet } from 'nanoid/non-secure';
import * as v from 'valibot';
import { dayOf } from '../dates.js';
import { assessmentSchema } from '../hazard/assessment.js';
import { HP_CODES } from '../hazard/properties.js';
import { fileListSchema } from '../hazard/schema.js';
import { bilingual } from '../hazard/substance.js';
import { attachmentSchema } from './attachments.js';
import { BASES, CHOICE_FIELDS, JOB_FIELDS, TEXT_FIELDS, UNITS } from './fields.js';
import { calculatedGrounds, declarationOf, declaredGrounds } from './hazardGrounds.js';
import { removedFindingWith } from './removedFinding.js';

export const MAX_PHOTOS = 30;
export const MAX_CAPTION_LENGTH = 200;
const MAX_VERSIONS = 100;

// Ids name folders and are read aloud from a sheet, so they have one letter case and no look-alikes.
const newId = customAlphabet('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', 14);

const eachTextField = (value) => Object.fromEntries(Object.keys(TEXT_FIELDS).map((name) => [name, value]));
const choiceSchemas = Object.fromEntries(
    Object.entries(CHOICE_FIELDS).map(([name, { values }]) => [name, v.optional(v.nullable(v.picklist(values)), null)]),
);
const idSchema = v.pipe(v.string(), v.regex(/^[0-9A-Z]+$/));
const codeSchema = v.pipe(v.string(), v.regex(/^\d{6}$/));
const daySchema = v.pipe(v.string(), v.isoDate());

// A new field is one line: `v.optional(schema, fallback)`. Stored cases and new ones then take the fallback.
const fieldsSchema = v.object({
    id: idSchema,
    reference: v.string(),
    /** The reference of the case that this one was duplicated from. */
    copyOf: v.optional(v.nullable(v.string()), null),
    /** The id of the case whose yearly review this one is. */
    renews: v.optional(v.nullable(idSchema), null),
    /** The waste is no longer produced, so its sheet never falls due. */
    isDiscontinued: v.optional(v.boolean(), false),
    /** For each changed subject of `dependents.js`, its former names and the fields that were entered for them. */
    changedFrom: v.optional(
        v.record(v.string(), v.object({ names: v.array(v.nullable(v.string())), fields: v.array(v.string()) })),
        {},
    ),
    /** The signed sheet that this case was last reopened, duplicated or renewed from. */
    earlierSheet: v.optional(
        v.nullable(v.object({ reference: v.string(), number: v.number(), code: codeSchema, testReport: v.string() })),
        null,
    ),
    /** The report number and report files of the sheet that this one renews. */
    renewedReport: v.optional(v.string(), ''),
    renewedFiles: fileListSchema,
    /** The sheet that this one renews had a calculation. */
    renewsCalculation: v.optional(v.boolean(), false),
    status: v.picklist(['draft', 'signed', 'exported']),
    createdAt: v.string(),
    updatedAt: v.string(),
    /** The `updatedAt` of each earlier version that a backup may hold. */
    earlierVersions: v.optional(v.array(v.string()), () => []),
    /** Restored beside a version of the same case that was changed separately. */
    isConflictCopy: v.optional(v.boolean(), false),
    date: daySchema,
    code: v.nullable(codeSchema),
    ...choiceSchemas,
    unit: v.picklist(UNITS),
    ...eachTextField(v.optional(v.string(), '')),
    /** The app's language when the quantity was typed, which decides how "12,480" reads in every document. */
    quantityLanguage: v.optional(v.nullable(v.string()), null),
    testReportDate: v.nullable(daySchema),
    samplingDate: v.optional(v.nullable(daySchema), null),
    bases: v.optional(v.array(v.picklist(BASES)), []),
    /** The technician's reason for each settled doubt, by the doubt's key. */
    doubtReasons: v.optional(v.record(v.string(), bilingual), {}),
    declaredHps: v.array(v.picklist(HP_CODES)),
    popGround: v.boolean(),
    classification: v.nullable(
        v.object({
            text: v.string(),
            code: codeSchema,
            confidence: v.picklist(['high', 'medium', 'low']),
            reasoning: v.object({ it: v.string(), en: v.string() }),
        }),
    ),
    assessment: v.nullable(assessmentSchema),
    /** What a calculation had found before it or its results were removed, and in which report, rows and files. */
    removedFinding: v.optional(
        v.nullable(
            v.object({
                grounds: v.array(v.string()),
                openGrounds: v.optional(v.array(v.string()), []),
                testReport: v.string(),
                rowIds: v.optional(v.array(v.string()), []),
                sourceFiles: fileListSchema,
            }),
        ),
        null,
    ),
    /** The grounds that the assessment found and the user had already ticked. */
    ownGrounds: v.optional(v.array(v.string()), []),
    attachments: v.optional(v.array(attachmentSchema), []),
    photos: v.array(v.object({ id: v.string(), path: v.string(), caption: v.string(), takenAt: v.string() })),
    revisions: v.array(
        v.object({
            number: v.number(),
            signedAt: v.string(),
            signerName: v.string(),
            signerRole: v.string(),
            path: v.string(),
            imagePaths: v.array(v.string()),
            attachments: v.optional(v.array(attachmentSchema), []),
        }),
    ),
});

const caseSchema = v.pipe(
    fieldsSchema,
    v.check(({ status, revisions }) => status === 'draft' || revisions.length > 0),
);

/** What stands in a case's place from the moment it is deleted until its files are gone. */
const tombstoneSchema = v.object({ id: idSchema, deleted: v.literal(true) });

export const tombstoneOf = (id) => ({ id, deleted: true });

export const storedCaseSchema = v.union([caseSchema, tombstoneSchema]);

export const caseFolder = (caseId) => `cases/${caseId}`;

function freshIdentity(now) {
    const id = newId();
    const date = dayOf(now);
    return {
        id,
        reference: `${date.replace(/-/g, '').slice(2)}-${id.slice(0, 4)}`,
        status: 'draft',
        createdAt: now.toISOString(),
        updatedAt: now.toISOString(),
        earlierVersions: [],
        isConflictCopy: false,
        renews: null,
        renewedReport: '',
        renewedFiles: [],
        renewsCalculation: false,
        isDiscontinued: false,
        doubtReasons: {},
        date,
        photos: [],
        attachments: [],
        revisions: [],
    };
}

export const newCase = (seed = {}, now = new Date()) => ({
    ...v.getDefaults(fieldsSchema),
    ...freshIdentity(now),
    code: seed.code ?? null,
    description: seed.description ?? '',
    physicalState: seed.physicalState ?? null,
    unit: 'kg',
    testReportDate: null,
    declaredHps: [],
    popGround: false,
    classification: seed.classification ?? null,
    assessment: null,
});

const pick = (wasteCase, fields) => Object.fromEntries(fields.map((field) => [field, wasteCase[field]]));

/** The changes that make these fields as empty as in a new case. */
export const emptied = (fields) => pick(newCase(), fields);

/** A draft for another waste of the same job. */
export const anotherWasteOf = (wasteCase, now) => ({ ...newCase({}, now), ...pick(wasteCase, JOB_FIELDS) });

/** What a draft starts with when it is made from a signed case. */
function leavingSheet(wasteCase) {
    const { reference, code, testReport } = wasteCase;
    return {
        changedFrom: {},
        earlierSheet: { reference, number: currentRevision(wasteCase).number, code, testReport },
    };
}

/** A new draft with the same answers. The photos show the earlier waste, so they stay behind with the signature. */
export const duplicateOf = (wasteCase, now = new Date()) => ({
    ...wasteCase,
    ...freshIdentity(now),
    copyOf: wasteCase.reference,
    ...(!isDraft(wasteCase) && leavingSheet(wasteCase)),
});

/** Dates a change. `settled` is the version last read or backed up: a restore tells older from diverged by these. */
export function nextVersion(wasteCase, settled) {
    const { earlierVersions } = wasteCase;
    const isNoted = !settled || earlierVersions.includes(settled.updatedAt);
    return {
        ...wasteCase,
        // Always later than the last, even if the clock has been put back.
        updatedAt: new Date(Math.max(Date.now(), Date.parse(wasteCase.updatedAt) + 1 || 0)).toISOString(),
        earlierVersions: isNoted ? earlierVersions : [...earlierVersions, settled.updatedAt].slice(-MAX_VERSIONS),
    };
}

export const isDraft = (wasteCase) => wasteCase.status === 'draft';

/** The revision that matches the case as it stands, or null for a draft. */
export const currentRevision = (wasteCase) =>
    isDraft(wasteCase) ? null : wasteCase.revisions[wasteCase.revisions.length - 1];

export const reopened = (wasteCase) =>
    isDraft(wasteCase) ? wasteCase : { ...wasteCase, status: 'draft', ...leavingSheet(wasteCase) };

/** Sharing the current sheet makes a signed case an exported one. */
export const markedExported = (wasteCase, { number }) =>
    wasteCase.status === 'signed' && currentRevision(wasteCase).number === number
        ? { ...wasteCase, status: 'exported' }
        : wasteCase;

/** Declares what the assessment found, in place of what the previous one found. The user's own ticks stay. */
export function withAssessment(wasteCase, assessment) {
    const replaced = calculatedGrounds(wasteCase.assessment).filter((ground) => !wasteCase.ownGrounds.includes(ground));
    const found = calculatedGrounds(assessment);
    const own = declaredGrounds(wasteCase).filter((ground) => !replaced.includes(ground));
    return {
        ...reopened(wasteCase),
        assessment,
        removedFinding: removedFindingWith(wasteCase, assessment),
        ownGrounds: own.filter((ground) => found.includes(ground)),
        ...declarationOf([...own, ...found]),
    };
}

/** The changes that remove the calculation. */
export const removingAssessment = (wasteCase) => ({
    assessment: null,
    removedFinding: removedFindingWith(wasteCase, null),
});

export function newAttachment(caseId, kind, name, size) {
    const id = newId();
    return { id, kind, path: `${caseFolder(caseId)}/attachment-${id}.pdf`, name, size };
}

export function newPhoto(caseId, extension = 'jpg') {
    const id = newId();
    return {
        id,
        path: `${caseFolder(caseId)}/photo-${id}.${extension}`,
        caption: '',
        takenAt: new Date().toISOString(),
    };
}

export const isOnIssuedSheet = (wasteCase, path) =>
    wasteCase.revisions.some(
        ({ imagePaths, attachments }) => imagePaths.includes(path) || attachments.some((file) => file.path === path),
    );
