import versions from '../../data/versions.json' with { type: 'json' };
import { translatorFor } from '../../locales/index.js';
import { OPTIONAL_GROUPS } from '../cases/fields.js';
import { reviewDayOf } from '../cases/renewal.js';
import { currentRevision } from '../cases/wasteCase.js';
import { declaredHazards, fieldText } from '../cases/values.js';
import { isUnofficial } from '../catalogue/codeSheet.js';
import { displayCode, findEntry } from '../catalogue/entries.js';
import { displayDay, displayMoment } from '../dates.js';
import { HP_CODES } from '../hazard/properties.js';

// A document is plain data with every word already chosen: see docs/stored-format.md. These are its shared parts.

const EXPECTED = ['producerName', 'client', 'site', 'description', 'originProcess', 'physicalState', 'quantity'];

/**
 * Cells for the named fields. An empty field is left out, unless it is `expected`: a facility should see that an
 * answer it looks for is missing.
 */
export function fieldsBlock(wasteCase, language, fields, expected = []) {
    const t = translatorFor(language);
    const cells = fields
        .map((field) => ({ field, value: fieldText(wasteCase, field, language) }))
        .filter(({ field, value }) => value || expected.includes(field))
        .map(({ field, value }) => ({
            label: t(`cases.fields.${field}`),
            value: value || t('documents.notStated'),
            missing: !value,
        }));
    return cells.length > 0 && { type: 'fields', cells };
}

export const textBlock = (...paragraphs) => ({ type: 'text', paragraphs });

/** `widths` maps the keys of `documents.columns` to percentages. A table with no rows is left out. */
export const tableBlock = (language, widths, rows) =>
    rows.length > 0 && {
        type: 'table',
        columns: Object.entries(widths).map(([key, width]) => ({
            title: translatorFor(language)(`documents.columns.${key}`),
            width,
        })),
        rows,
    };

/** Who produced the waste, and what it is. */
export function wasteSections(wasteCase, language) {
    const fields = (names) => fieldsBlock(wasteCase, language, names, EXPECTED);
    return {
        producer: [fields([...OPTIONAL_GROUPS.producer, 'client', 'job', 'site'])],
        identification: [
            fields(['description']),
            fields(['originProcess']),
            fields(['physicalState', 'quantity', ...OPTIONAL_GROUPS.waste]),
            fields(OPTIONAL_GROUPS.statements),
        ],
    };
}

/** What the classification rests on. One that rests on an analysis shows what is missing about it. */
export function basisBlock(wasteCase, language) {
    const isAnalysed = wasteCase.bases.includes('analysis') || wasteCase.assessment;
    const basis = wasteCase.hazardBasis.trim() ? 'hazardBasis' : 'bases';
    const expected = isAnalysed ? ['testReport', 'testReportDate', 'laboratory'] : [basis];
    return fieldsBlock(wasteCase, language, ['bases', ...OPTIONAL_GROUPS.analysis, 'hazardBasis'], expected);
}

export const destinationBlock = (wasteCase, language) =>
    fieldsBlock(wasteCase, language, ['destinationFacility', ...OPTIONAL_GROUPS.transport], ['destinationFacility']);

export function notesBlocks(wasteCase, language) {
    const t = translatorFor(language);
    const files = wasteCase.attachments.map(({ kind, name }) => `${t(`cases.attachments.kinds.${kind}`)}: ${name}`);
    return [
        fieldsBlock(wasteCase, language, ['notes']),
        files.length > 0 && {
            type: 'fields',
            cells: [{ label: t('cases.fields.attachments'), value: files.join('\n') }],
        },
    ];
}

export function signingOf(wasteCase, language, declaration) {
    const t = translatorFor(language);
    const revision = currentRevision(wasteCase);
    return {
        title: t('documents.sections.declaration'),
        declaration,
        signerLabel: t('documents.signer'),
        signerName: revision?.signerName ?? '',
        signerRole: revision?.signerRole ?? '',
        dateLine: revision ? t('documents.signedOn', { moment: displayMoment(revision.signedAt) }) : '',
        signatureLabel: t('documents.signature'),
        signatureNote: t(revision ? 'documents.signatureNote' : 'documents.draftMark'),
        producerLabel: t('documents.producerSignature'),
    };
}

export function hazardsBlock(wasteCase, language) {
    const t = translatorFor(language);
    const declared = declaredHazards(wasteCase, language);
    return {
        type: 'hazards',
        boxes: HP_CODES.map((code) => ({ code, ticked: wasteCase.declaredHps.includes(code) })),
        declared,
        none: declared.length > 0 ? null : t('documents.noHazardDeclared'),
    };
}

/** Titled sections from `{ key: blocks }`, without the empty ones. */
export const sectionsOf = (language, blocksByKey) =>
    Object.entries(blocksByKey)
        .map(([key, blocks]) => ({
            title: translatorFor(language)(`documents.sections.${key}`),
            blocks: blocks.filter(Boolean),
        }))
        .filter(({ blocks }) => blocks.length > 0);

function codeBanner(wasteCase, language) {
    const t = translatorFor(language);
    const entry = findEntry(wasteCase.code);
    const label = t('cases.fields.code');
    if (!entry) return { label, code: '– – –', wording: t('documents.notStated'), hazardous: false, remarks: [] };
    return {
        label,
        code: displayCode(entry.code),
        wording: entry.description[language],
        hazardous: entry.hazardous,
        verdict: t(entry.hazardous ? 'documents.hazardous' : 'documents.nonHazardous'),
        remarks: [
            entry.mirror && t('documents.mirrorOf', { codes: entry.mirrorPartners.map(displayCode).join(', ') }),
            entry.withdrawn && t('documents.withdrawn'),
            isUnofficial(entry, language) && t('documents.unofficialTranslation'),
        ].filter(Boolean),
    };
}

/** All that the sheet and the report share. `company` is `{ name, details, logoPath }`. */
export function documentFrame(kind, wasteCase, company, language) {
    const t = translatorFor(language);
    const revision = currentRevision(wasteCase);
    const reviewDay = reviewDayOf(wasteCase);
    const edition = revision ? t('documents.revision', { number: revision.number }) : t('documents.draft');
    return {
        language,
        title: t(`documents.${kind}.title`),
        nameParts: [t(`documents.${kind}.file`), wasteCase.code ?? '', wasteCase.client, wasteCase.reference, edition],
        identity: `${t('documents.number', { reference: wasteCase.reference })} · ${edition}`,
        dateLine: [
            t('documents.caseOf', { date: fieldText(wasteCase, 'date', language) }),
            revision?.number > 1 && t('documents.replaces', { number: revision.number - 1 }),
            reviewDay && t('documents.reviewBy', { date: displayDay(reviewDay) }),
        ]
            .filter(Boolean)
            .join('\n'),
        subject: fieldText(wasteCase, 'producerName', language),
        draftMark: revision ? null : t('documents.draftMark'),
        company: { name: company.name.trim(), details: company.details.trim(), logoPath: company.logoPath },
        banner: codeBanner(wasteCase, language),
        photosTitle: t('documents.sections.photos'),
        photos: wasteCase.photos.map(({ path, caption }, index) => ({
            path,
            label: t('cases.photos.numbered', { number: index + 1 }),
            caption: caption.trim(),
        })),
        dataVersions: [
            t('documents.catalogueVersion', { version: versions.catalogue }),
            wasteCase.assessment &&
                t('documents.thresholdsVersion', { version: wasteCase.assessment.thresholdsVersion }),
        ]
            .filter(Boolean)
            .join(' '),
    };
}
