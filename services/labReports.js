import { nanoid } from 'nanoid/non-secure';
import { TEXT_FIELDS } from '../domain/cases/fields.js';
import { caseFolder } from '../domain/cases/wasteCase.js';
import { copyFile, keepFile, removeFile } from './files';

/** Keeps a report's PDF until its assessment is saved or discarded. In a case's folder, it goes when the case does. */
export async function holdReportFile({ uri, name, size }, caseId) {
    const id = nanoid();
    const path = `${caseId ? caseFolder(caseId) : 'unsaved'}/unsaved-report-${id}.pdf`;
    await keepFile(uri, path);
    return { id, path, name, size };
}

const filesOf = (reports) => reports.flatMap(({ file }) => file ?? []);

export const releaseReportFiles = (reports) => Promise.all(filesOf(reports).map(({ path }) => removeFile(path)));

/** Copies the reports' files into a case, and gives the changes that record them there with their numbers and date. */
export async function reportChanges(reports, wasteCase) {
    const isHeld = ({ name, size }) => wasteCase.attachments.some((held) => held.name === name && held.size === size);
    const added = [];
    for (const file of filesOf(reports).filter((one) => !isHeld(one))) {
        const path = `${caseFolder(wasteCase.id)}/attachment-${file.id}.pdf`;
        await copyFile(file.path, path);
        added.push({ ...file, kind: 'labReport', path });
    }
    const numbers = [...new Set(reports.flatMap(({ number }) => number ?? []))].join(', ');
    const [earliest] = reports.flatMap(({ date }) => date ?? []).sort();
    return {
        attachments: [...wasteCase.attachments, ...added],
        ...(numbers && { testReport: numbers.slice(0, TEXT_FIELDS.testReport.maxLength) }),
        ...(earliest && { testReportDate: earliest }),
    };
}
