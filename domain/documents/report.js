import { translatorFor } from '../../locales/index.js';
import { OPTIONAL_GROUPS } from '../cases/fields.js';
import { currentRevision } from '../cases/wasteCase.js';
import { headingLine } from '../catalogue/codeSheet.js';
import { analysesFor, displayCode, findEntry, isResidual } from '../catalogue/entries.js';
import { displayMoment } from '../dates.js';
import { describeAssessment, describeEntries } from '../hazard/describe.js';
import { documentFrame, fieldsBlock, hazardsBlock, sectionsOf, textBlock } from './content.js';

const labelled = (t, valuesByKey) => ({
    type: 'fields',
    cells: Object.entries(valuesByKey)
        .filter(([, value]) => value)
        .map(([key, value]) => ({ label: t(`documents.report.${key}`), value })),
});

function codePathBlocks(entry, language, t) {
    const absolute = entry.hazardous ? 'absoluteHazardous' : 'absoluteNonHazardous';
    return [
        labelled(t, { chapter: headingLine(entry.chapter, language) }),
        labelled(t, { subchapter: headingLine(entry.subchapter, language) }),
        labelled(t, { entryType: t(`documents.report.${entry.mirror ? 'mirror' : absolute}`) }),
        labelled(t, { analyses: analysesFor(entry, language).join('; ') }),
        isResidual(entry.code) && textBlock(t('documents.report.residual')),
    ];
}

function classifierBlocks({ classification, code }, language, t) {
    if (!classification) return [textBlock(t('documents.report.noClassifier'))];
    return [
        labelled(t, { typed: classification.text }),
        labelled(t, {
            proposed: displayCode(classification.code),
            confidence: t(`documents.report.confidences.${classification.confidence}`),
        }),
        labelled(t, { reasoning: classification.reasoning[language] }),
        code && textBlock(t(`documents.report.${code === classification.code ? 'kept' : 'changed'}`)),
    ];
}

function calculationBlocks(assessment, language, t) {
    if (!assessment) return [textBlock(t('documents.report.noCalculation'))];
    const entries = describeEntries(assessment, language);
    const { results, notes } = describeAssessment(assessment, language);
    const table = (columns, rows) => ({
        type: 'table',
        columns: Object.entries(columns).map(([key, width]) => ({ title: t(`documents.report.${key}`), width })),
        rows,
    });
    return [
        entries.length > 0 &&
            table(
                { substance: 30, concentration: 24, classes: 46 },
                entries.map((entry) => ({ cells: [entry.name, entry.concentration, entry.classification] })),
            ),
        table(
            { property: 30, outcome: 16, rule: 54 },
            results.map(({ hp, name, outcome, outcomeLabel, rule, figure, contributors }) => ({
                cells: [`${hp} ${name}`, outcomeLabel, [rule, figure, contributors].filter(Boolean).join('\n')],
                strong: outcome === 'triggered',
            })),
        ),
        notes.length > 0 && textBlock(...notes),
    ];
}

/** The case report: how the code and the hazard properties were reached. It carries no signature of its own. */
export function reportContent(wasteCase, company, language) {
    const t = translatorFor(language);
    const fields = (...names) => fieldsBlock(wasteCase, language, names);
    const entry = findEntry(wasteCase.code);
    const revision = currentRevision(wasteCase);
    const signed = revision && t('documents.report.signed', { ...revision, moment: displayMoment(revision.signedAt) });
    return {
        ...documentFrame('report', wasteCase, company, language),
        sections: sectionsOf(language, {
            summary: [
                fields(...OPTIONAL_GROUPS.producer, 'client', 'job', 'site'),
                fields('description', 'originProcess'),
                fields('physicalState', 'quantity', ...OPTIONAL_GROUPS.waste, 'destinationFacility', 'notes'),
            ],
            codePath: entry ? codePathBlocks(entry, language, t) : [],
            classifier: classifierBlocks(wasteCase, language, t),
            hazards: [hazardsBlock(wasteCase, language), fields('hazardBasis', ...OPTIONAL_GROUPS.analysis)],
            calculation: calculationBlocks(wasteCase.assessment, language, t),
        }),
        signing: null,
        notice: [signed, t('documents.responsibility'), t('documents.report.notice')].filter(Boolean).join(' '),
    };
}
