import { translatorFor } from '../../locales/index.js';
import { OPTIONAL_GROUPS } from '../cases/fields.js';
import { currentRevision } from '../cases/wasteCase.js';
import { calculationSummary } from '../cases/values.js';
import { displayMoment } from '../dates.js';
import { describeAssessment } from '../hazard/describe.js';
import { documentFrame, fieldsBlock, hazardsBlock, sectionsOf, textBlock } from './content.js';

const EXPECTED = [
    'producerName',
    'client',
    'site',
    'description',
    'physicalState',
    'quantity',
    'originProcess',
    'testReport',
    'destinationFacility',
];

/** The calculation in brief. Its open points and warnings print too, so that it never reads cleaner than it is. */
const calculationBlock = ({ assessment }, language) =>
    textBlock(calculationSummary(assessment, language), ...describeAssessment(assessment, language).warnings);

function signingOf(wasteCase, t) {
    const revision = currentRevision(wasteCase);
    return {
        title: t('documents.sections.declaration'),
        declaration: t('documents.declaration'),
        signerLabel: t('documents.signer'),
        signerName: revision?.signerName ?? '',
        signerRole: revision?.signerRole ?? '',
        dateLine: revision ? t('documents.signedOn', { moment: displayMoment(revision.signedAt) }) : '',
        signatureLabel: t('documents.signature'),
        signatureNote: t(revision ? 'documents.signatureNote' : 'documents.draftMark'),
        producerLabel: t('documents.producerSignature'),
    };
}

/** The characterisation sheet of a case as it stands, in one language. */
export function sheetContent(wasteCase, company, language) {
    const t = translatorFor(language);
    const fields = (names, expected = EXPECTED) => fieldsBlock(wasteCase, language, names, expected);
    // One landfill answer shows the whole list, so that an unanswered item is seen.
    const landfill = fields(OPTIONAL_GROUPS.landfill) && fields(OPTIONAL_GROUPS.landfill, OPTIONAL_GROUPS.landfill);
    return {
        ...documentFrame('sheet', wasteCase, company, language),
        sections: sectionsOf(language, {
            producer: [fields([...OPTIONAL_GROUPS.producer, 'client', 'job', 'site'])],
            identification: [fields(['description']), fields(['physicalState', 'quantity', ...OPTIONAL_GROUPS.waste])],
            origin: [fields(['originProcess'])],
            hazards: [
                hazardsBlock(wasteCase, language),
                wasteCase.assessment && calculationBlock(wasteCase, language),
                fields(['bases', 'hazardBasis', ...OPTIONAL_GROUPS.analysis, ...OPTIONAL_GROUPS.statements]),
            ],
            destination: [fields(['destinationFacility', ...OPTIONAL_GROUPS.transport, 'notes'])],
            landfill: landfill ? [landfill, textBlock(t('documents.landfillValidity'))] : [],
        }),
        signing: signingOf(wasteCase, t),
        notice: `${t('documents.responsibility')} ${t('documents.sheet.notice')}`,
    };
}
