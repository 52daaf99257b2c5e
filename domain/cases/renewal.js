import { dayOf } from '../dates.js';
import { addDays, addMonths } from '../storage/calendar.js';
import { reportFiles } from './attachments.js';
import { isFilled, REPORT_FIELDS } from './fields.js';
import { currentRevision, duplicateOf, emptied } from './wasteCase.js';

const NOTICE_DAYS = 30;

/** The day by which a signed sheet is to be reviewed, a year on. Null for a draft, and for a single lot. */
export function reviewDayOf(wasteCase) {
    const revision = currentRevision(wasteCase);
    return revision && wasteCase.production !== 'singleLot' ? addMonths(dayOf(revision.signedAt), 12) : null;
}

/** The ids of the listing rows whose renewal has been signed. */
export const replacedIds = (rows) =>
    new Set(rows.filter(({ renews, signedAt }) => renews && signedAt).map(({ renews }) => renews));

/** The ids of the listing rows whose review is past or near, and which nothing has replaced. */
export function dueIds(rows, today) {
    const replaced = replacedIds(rows);
    const horizon = addDays(today, NOTICE_DAYS);
    const isDue = ({ id, reviewDay }) => reviewDay && reviewDay <= horizon && !replaced.has(id);
    return new Set(rows.filter(isDue).map(({ id }) => id));
}

/** Next year's draft: the same answers, without the quantity, the report or the calculation. */
export function renewalOf(wasteCase, now) {
    const hadReport = isFilled(wasteCase.testReport) || isFilled(wasteCase.testReportDate);
    const { bases, laboratory } = wasteCase;
    return {
        ...duplicateOf(wasteCase, now),
        ...emptied(['quantity', ...REPORT_FIELDS]),
        laboratory,
        bases: hadReport && bases.length === 0 ? ['analysis'] : bases,
        renews: wasteCase.id,
        renewedReport: wasteCase.testReport,
        renewedFiles: reportFiles(wasteCase),
        renewsCalculation: wasteCase.assessment !== null,
    };
}
