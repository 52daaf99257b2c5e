import { useMemo } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkStore } from '../../contexts/WorkContext';
import { workNameFor } from '../../hooks/useHazardWork';
import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { useUnsavedResults } from '../../hooks/useUnsavedResults';
import { releaseReportFiles } from '../../services/labReports';
import { Notice } from '../common';

/** Shown while a draft's calculation holds results that the case does not. */
export const UnsavedResultsNotice = ({ caseId }) => {
    const { t } = useText();
    const open = useOpen();
    const store = useWorkStore();
    const { confirm, showFault } = useFeedback();
    const unsaved = useUnsavedResults(useMemo(() => [caseId], [caseId]));
    if (!unsaved[caseId]) return null;

    async function discard() {
        const question = { title: t('cases.calculation.discardTitle'), confirmLabel: t('cases.calculation.discard') };
        if (!(await confirm({ ...question, destructive: true }))) return;
        const name = workNameFor({ caseId });
        releaseReportFiles(store.getState()[name].value.reports).catch(showFault);
        store.keep(name, {});
    }
    const actions = [
        { label: t('cases.calculation.seeUnsaved'), onPress: () => open('HpAssessment', { caseId }) },
        { label: t('cases.calculation.discardUnsaved'), onPress: discard },
    ];
    return (
        <Notice tone="warning" icon="flask-outline" actions={actions}>
            {t('cases.calculation.unsaved')}
        </Notice>
    );
};
