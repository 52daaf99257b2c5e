import { translatorFor } from '../../locales/index.js';
import { declaredGrounds } from '../cases/hazardGrounds.js';
import { currentRevision } from '../cases/wasteCase.js';
import { headingLine } from '../catalogue/codeSheet.js';
import { displayCode, findEntry } from '../catalogue/entries.js';
import { stageOf } from '../catalogue/guide.js';
import {
    basisBlock,
    destinationBlock,
    documentFrame,
    hazardsBlock,
    notesBlocks,
    sectionsOf,
    signingOf,
    tableBlock,
    textBlock,
    wasteSections,
} from './content.js';
import { calculationText, judgementsBlock } from './findings.js';
import { calculationSections } from './reportTables.js';

/** The legal steps to the code. How the technician came upon it, by the classifier or otherwise, is no part of them. */
function stepsBlock(wasteCase, entry, language) {
    const t = translatorFor(language);
    const entryLine = (code) => `${displayCode(code)} ${findEntry(code).description[language]}`;
    const absolute = entry.hazardous ? 'absoluteHazardous' : 'absoluteNonHazardous';
    const grounds = declaredGrounds(wasteCase).join(', ');
    const steps = {
        order: t(`documents.steps.${stageOf(entry)}`),
        chapter: headingLine(entry.chapter, language),
        subchapter: headingLine(entry.subchapter, language),
        entryType: t(`documents.steps.${entry.mirror ? 'mirror' : absolute}`),
        partners: entry.mirrorPartners.map(entryLine).join('\n'),
        entry: [
            entryLine(entry.code),
            grounds ? t('documents.steps.declared', { grounds }) : t('documents.noHazardDeclared'),
        ].join('\n'),
    };
    return tableBlock(
        language,
        { step: 26, finding: 74 },
        Object.entries(steps)
            .filter(([, text]) => text)
            .map(([key, text]) => ({ cells: [t(`documents.steps.${key}`), text] })),
    );
}

function conclusionBlocks(wasteCase, entry, language) {
    const t = translatorFor(language);
    const verdict = entry
        ? t(`documents.report.conclusion.${entry.hazardous ? 'hazardous' : 'nonHazardous'}`, {
              code: displayCode(entry.code),
              wording: entry.description[language],
          })
        : t('documents.report.noCode');
    return [
        wasteCase.assessment && textBlock(calculationText(wasteCase, language)),
        { ...textBlock(verdict), strong: true },
        hazardsBlock(wasteCase, language),
    ];
}

/** The case report, a relazione tecnica: how the code and the hazard properties were reached. */
export function reportContent(wasteCase, company, language) {
    const t = translatorFor(language);
    const entry = findEntry(wasteCase.code);
    const revision = currentRevision(wasteCase);
    const signed = revision && t('documents.report.signed', { number: revision.number });
    return {
        ...documentFrame('report', wasteCase, company, language),
        sections: sectionsOf(language, {
            ...wasteSections(wasteCase, language),
            sampling: [basisBlock(wasteCase, language)],
            codePath: [entry && stepsBlock(wasteCase, entry, language)],
            ...(wasteCase.assessment
                ? calculationSections(wasteCase, language)
                : { properties: [textBlock(t('documents.report.noCalculation'))] }),
            judgements: [judgementsBlock(wasteCase, language, { withOpenPoints: true })],
            destination: [destinationBlock(wasteCase, language)],
            notes: notesBlocks(wasteCase, language),
            conclusion: conclusionBlocks(wasteCase, entry, language),
        }),
        signing: signingOf(wasteCase, language, t('documents.report.declaration')),
        notice: [signed, t('documents.responsibility'), t('documents.report.notice')].filter(Boolean).join(' '),
    };
}
