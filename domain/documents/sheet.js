import { translatorFor } from '../../locales/index.js';
import { OPTIONAL_GROUPS } from '../cases/fields.js';
import {
    basisBlock,
    destinationBlock,
    documentFrame,
    fieldsBlock,
    hazardsBlock,
    notesBlocks,
    sectionsOf,
    signingOf,
    textBlock,
    wasteSections,
} from './content.js';
import { asbestosText, calculationText, judgementsBlock, noticesOf, popText } from './findings.js';

// These are about the arithmetic, or are in the POP line already. The report has them all.
const REPORT_NOTICES = ['pop', 'popRestricted', 'repeated', 'sameElement', 'elementAndCompound', 'skinCorrUnlettered'];

/** The calculation in brief, with what it lacks, so that it never reads cleaner than it is. */
export function calculationBlock(wasteCase, language) {
    const t = translatorFor(language);
    const notices = noticesOf(wasteCase.assessment, language).filter(({ kind }) => !REPORT_NOTICES.includes(kind));
    const result = [
        calculationText(wasteCase, language),
        asbestosText(wasteCase.assessment, language),
        ...notices.map(({ text }) => text),
    ]
        .filter(Boolean)
        .join(' ');
    return {
        type: 'fields',
        cells: [
            { label: t('documents.calculation.label'), value: result, wide: true },
            { label: t('documents.pops.label'), value: popText(wasteCase.assessment, language), wide: true },
        ],
    };
}

/** The characterisation sheet of a case as it stands, in one language. */
export function sheetContent(wasteCase, company, language) {
    const t = translatorFor(language);
    const fields = (names, expected) => fieldsBlock(wasteCase, language, names, expected);
    // One landfill answer shows the whole list, so that an unanswered item is seen.
    const landfill = fields(OPTIONAL_GROUPS.landfill) && fields(OPTIONAL_GROUPS.landfill, OPTIONAL_GROUPS.landfill);
    return {
        ...documentFrame('sheet', wasteCase, company, language),
        sections: sectionsOf(language, {
            ...wasteSections(wasteCase, language),
            hazards: [hazardsBlock(wasteCase, language)],
            basis: [basisBlock(wasteCase, language), wasteCase.assessment && calculationBlock(wasteCase, language)],
            judgements: [judgementsBlock(wasteCase, language)],
            destination: [destinationBlock(wasteCase, language)],
            landfill: landfill ? [landfill, textBlock(t('documents.landfillValidity'))] : [],
            notes: notesBlocks(wasteCase, language),
        }),
        signing: signingOf(wasteCase, language, t('documents.declaration')),
        notice: `${t('documents.responsibility')} ${t('documents.sheet.notice')}`,
    };
}
