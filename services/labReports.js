import { nanoid } from 'nanoid/non-secure';
import { holdsFile } from '../domain/cases/attachments.js';
import { TEXT_FIELDS } from '../domain/cases/fields.js';
import { caseFolder } from '../domain/cases/wasteCase.js';
import { copyFile, keepFile, removeFile } from './files';

/** Keeps a report's PDF until its assessment is saved or discarded. In a case's folder, it goes when the case does. */
export async function holdReportFile({ uri, path: attachedPath, name, size, fingerprint }, caseId) {
    const id = nanoid();
    const path = `${caseId ? caseFolder(caseId) : 'unsaved'}/unsaved-report-${id}.pdf`;
    await (attachedPath ? copyFile(attachedPath, path) : keepFile(uri, path));
    return { id, path, name, size, fingerprint };
}

const filesOf = (reports) => reports.flatMap(({ file }) => file ?? []);

export const releaseReportFiles = (reports) => Promise.all(filesOf(reports).map(({ path }) => removeFile(path)));

// A report that the user attached by hand is theirs to remove.
const isReportFile = ({ path }) => path.includes('/lab-report-');

/**
 * Copies the reports' files into a case, and gives the changes that record them there with their numbers and date.
 * Reports that replace the case's results also replace the number, date and file of the earlier ones.
 */
export async function reportChanges(reports, wasteCase) {
    if (reports.length === 0) return {};
    const { isAdded } = reports[0];
    const replaces = !isAdded && wasteCase.assessment !== null;
    const attachments = wasteCase.attachments.filter((held) => !(replaces && isReportFile(held)));
    for (const file of filesOf(reports)) {
        if (holdsFile(attachments, file)) continue;
        const path = `${caseFolder(wasteCase.id)}/lab-report-${file.id}.pdf`;
        await copyFile(file.path, path);
        attachments.push({ ...file, kind: 'labReport', path });
    }
    const own = { number: wasteCase.testReport, date: wasteCase.testReportDate };
    const all = isAdded ? [own, ...reports] : reports;
    const numbers = [...new Set(all.flatMap(({ number }) => (number ? number.split(', ') : [])))].join(', ');
    const [earliest = null] = all.flatMap(({ date }) => date ?? []).sort();
    return {
        attachments,
        ...((numbers || replaces) && { testReport: numbers.slice(0, TEXT_FIELDS.testReport.maxLength) }),
        ...((earliest || replaces) && { testReportDate: earliest }),
    };
}
