import { openGrounds } from '../hazard/assessment.js';
import { assessDraft, draftOf } from '../hazard/draft.js';
import { inCurrentShape } from '../hazard/formatOne.js';
import { holdsFile, reportFiles } from './attachments.js';
import { isFilled } from './fields.js';
import { calculatedGrounds } from './hazardGrounds.js';
import { namesReport } from './names.js';

// What a calculation found is remembered when it or its results are taken away, since the report still says it.

const NOTHING_REMOVED = { grounds: [], openGrounds: [], sourceFiles: [] };

const rowIdsOf = (assessment) => inCurrentShape(assessment).rows.map(({ id }) => id);

/** The earlier results, for the later physical state and with each later choice that carries a reason. */
function withLaterChoices(before, after) {
    const [earlier, later] = [before, after].map((assessment) => draftOf(assessment, 'it'));
    const compoundOf = ({ id, substance }) =>
        later.rows.find((row) => row.id === id && row.reason)?.substance ?? substance;
    const draft = {
        ...earlier,
        rows: earlier.rows.map((row) => ({ ...row, substance: compoundOf(row) })),
        physicalState: later.physicalState,
        hydrocarbonOrigin: later.hydrocarbonOrigin ?? earlier.hydrocarbonOrigin,
        testResults: { ...earlier.testResults, ...later.testResults },
    };
    return assessDraft(draft, 'it').assessment ?? before;
}

/** The grounds that `after`, which may be null, no longer finds and gives no reason for. */
function groundsLost(before, after) {
    const lost = calculatedGrounds(before).filter((ground) => !calculatedGrounds(after).includes(ground));
    if (!after || lost.length === 0) return lost;
    return calculatedGrounds(withLaterChoices(before, after)).filter((ground) => lost.includes(ground));
}

/** The `grounds` found and the `openGrounds` left, while the case rests on the same report. */
export function removedGrounds(wasteCase) {
    const { removedFinding, testReport, assessment } = wasteCase;
    if (!removedFinding) return NOTHING_REMOVED;
    // Where a number is missing, only wholly new results show that the report is another.
    const isSameReport =
        isFilled(removedFinding.testReport) && isFilled(testReport)
            ? namesReport(wasteCase, removedFinding.testReport)
            : !assessment || rowIdsOf(assessment).some((id) => removedFinding.rowIds.includes(id));
    const holdsSource = reportFiles(wasteCase).some((file) => holdsFile(removedFinding.sourceFiles, file));
    return isSameReport || holdsSource ? removedFinding : NOTHING_REMOVED;
}

/** The case's `removedFinding` once its calculation is `next`, which may be null. */
export function removedFindingWith(wasteCase, next) {
    const { assessment, removedFinding, changedFrom } = wasteCase;
    const lost = groundsLost(assessment, next);
    const leftOpen = assessment && !next ? openGrounds(assessment) : [];
    if (lost.length + leftOpen.length === 0) return removedFinding;
    // A new report's number may have been typed ahead of its results.
    const formerReport = changedFrom.testReport?.fields.includes('assessment') && changedFrom.testReport.names[0];
    const earlier = removedGrounds(wasteCase);
    const newFiles = (assessment.sourceFiles ?? []).filter((file) => !holdsFile(earlier.sourceFiles, file));
    return {
        grounds: [...new Set([...earlier.grounds, ...lost])],
        openGrounds: leftOpen,
        testReport: formerReport || wasteCase.testReport,
        rowIds: rowIdsOf(assessment),
        sourceFiles: [...earlier.sourceFiles, ...newFiles],
    };
}

/** Remembers what a report's results found `asRead`, if they were changed before the case's calculation was saved. */
export const withFindingAsRead = (wasteCase, asRead) => ({
    ...wasteCase,
    removedFinding: removedFindingWith({ ...wasteCase, assessment: asRead, changedFrom: {} }, wasteCase.assessment),
});
