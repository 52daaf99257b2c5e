import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useCaseStore } from '../contexts/CasesContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { useWorkStore } from '../contexts/WorkContext';
import { assessDraft } from '../domain/hazard/draft';
import { releaseReportFiles, reportChanges } from '../services/labReports';
import { useCaseActions } from './useCaseActions';
import { workNameFor } from './useHazardWork';
import { useText } from './useText';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Saves an assessment in progress to a case. Going back asks before it is discarded; any other way out keeps it. */
export function useAssessmentSaving(work, { isEdited, openedCaseId }) {
    const { t, language } = useText();
    const navigation = useNavigation();
    const caseStore = useCaseStore();
    const workStore = useWorkStore();
    const { attachAssessment } = useCaseActions();
    const { confirm, notify, showFault } = useFeedback();
    const [isSaving, setSaving] = useState(false);

    function discard() {
        releaseReportFiles(work.getState().reports).catch(showFault);
        work.discard();
    }

    usePreventRemove(isEdited, async ({ data: { action } }) => {
        if (BACK_ACTIONS.includes(action.type)) {
            const question = { title: t('hazard.discard.assessment'), confirmLabel: t('hazard.discard.confirm') };
            if (!(await confirm({ ...question, destructive: true }))) return;
            discard();
        }
        navigation.dispatch(action);
    });

    const mayReplaceIn = (caseId) =>
        caseId === openedCaseId ||
        !caseStore.get(caseId).assessment ||
        confirm({
            title: t('hazard.save.replaceTitle'),
            message: t('hazard.save.replaceMessage'),
            confirmLabel: t('hazard.save.replace'),
        });

    async function store(caseId, assessment) {
        if (!(await mayReplaceIn(caseId))) return false;
        const { reports } = work.getState();
        const asRead = reports.flatMap(
            (report) => (report.asRead && assessDraft(report.asRead, language).assessment) ?? [],
        );
        return attachAssessment(caseId, assessment, await reportChanges(reports, caseStore.get(caseId)), asRead);
    }

    /** From then on the screen is that case's, so it always shows what the case holds. */
    async function saveTo(caseId, assessment) {
        setSaving(true);
        const isStored = await store(caseId, assessment).catch((error) => void showFault(error));
        setSaving(false);
        if (!isStored) return;
        discard();
        workStore.keep(workNameFor({ caseId }), {});
        if (caseId !== openedCaseId) navigation.setParams({ caseId, seed: undefined, wasSavedToCase: true });
        notify(t('hazard.save.saved'));
    }

    return { isSaving, saveTo };
}
