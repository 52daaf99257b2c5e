import { memo, useState } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';
import { attachedReports } from '../../domain/cases/attachments';
import { draftAsRead, draftOfReport, hasResults, isSameSample, withReport } from '../../domain/hazard/draft';
import { useCaseValue } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { holdReportFile, releaseReportFiles } from '../../services/labReports';
import { ActionButton } from '../buttons';
import { Copy } from '../common';
import { ReportImport } from '../lab';
import { BottomSheet } from '../modals';

/** Puts a checked report into the assessment in progress. Results that are already there go only after a question. */
export const ReportIntake = memo(function ReportIntake({ work, caseId, onTaken }) {
    const { t, language } = useText();
    const { showFault } = useFeedback();
    const [waiting, setWaiting] = useState(null);
    const attached = useCaseValue(caseId, attachedReports) ?? [];

    async function take(report, isAdded) {
        setWaiting(null);
        const held = report.file?.isPdf
            ? await holdReportFile(report.file, caseId).catch((error) => {
                  showFault(error, t('hazard.report.fileFailed'));
                  return null;
              })
            : null;
        const { draft, reports } = work.getState();
        const next = isAdded
            ? withReport(draft, report, language)
            : draftOfReport(report, draft.physicalState, language);
        const asRead = draftAsRead(next, report, language);
        const record = { number: report.reportNumber, date: report.reportDate, file: held, isAdded, asRead };
        work.change({ draft: next, reports: isAdded ? [...reports, record] : [record] });
        if (!isAdded) releaseReportFiles(reports).catch(showFault);
        onTaken();
    }

    const canAdd = waiting && isSameSample(work.getState().draft, waiting, language);
    return (
        <>
            <ReportImport
                attached={attached}
                onImport={(report) => (hasResults(work.getState().draft) ? setWaiting(report) : take(report, false))}
            />
            <BottomSheet visible={waiting !== null} title={t('hazard.report.title')} onClose={() => setWaiting(null)}>
                <Copy>{t(canAdd ? 'hazard.report.message' : 'hazard.report.otherSample')}</Copy>
                <ActionButton label={t('hazard.report.replace')} onPress={() => take(waiting, false)} />
                {canAdd && (
                    <ActionButton
                        variant="secondary"
                        label={t('hazard.report.add')}
                        onPress={() => take(waiting, true)}
                    />
                )}
            </BottomSheet>
        </>
    );
});
