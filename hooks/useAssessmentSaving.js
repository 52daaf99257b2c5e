import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useCaseStore } from '../contexts/CasesContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { useCaseActions } from './useCaseActions';
import { useText } from './useText';

/** Saves a draft's assessment to a case, and asks before unsaved changes are left behind. */
export function useAssessmentSaving({ draft, assessment, openedCaseId }) {
    const { t } = useText();
    const navigation = useNavigation();
    const caseStore = useCaseStore();
    const { attachAssessment } = useCaseActions();
    const { confirm, notify } = useFeedback();
    const [openedDraft] = useState(draft);
    const [saved, setSaved] = useState({ caseId: openedCaseId, draft: null });
    const [isSaving, setSaving] = useState(false);

    usePreventRemove(draft !== (saved.draft ?? openedDraft), async ({ data }) => {
        const question = { title: t('hazard.discard.assessment'), confirmLabel: t('hazard.discard.confirm') };
        if (await confirm({ ...question, destructive: true })) navigation.dispatch(data.action);
    });

    const mayReplaceIn = (caseId) =>
        caseId === saved.caseId ||
        !caseStore.get(caseId)?.assessment ||
        confirm({
            title: t('hazard.save.replaceTitle'),
            message: t('hazard.save.replaceMessage'),
            confirmLabel: t('hazard.save.replace'),
        });

    async function saveTo(caseId) {
        setSaving(true);
        const isStored = (await mayReplaceIn(caseId)) && (await attachAssessment(caseId, assessment));
        setSaving(false);
        if (!isStored) return;
        setSaved({ caseId, draft });
        notify(t('hazard.save.saved'));
    }

    return { caseId: saved.caseId, isSaved: saved.draft === draft, isSaving, saveTo };
}
