import { useMemo } from 'react';
import { useCaseStore } from '../contexts/CasesContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { useCaseFault } from '../contexts/useCaseFault';
import { caseName } from '../domain/cases/values';
import { currentRevision, isDraft } from '../domain/cases/wasteCase';
import { displayCode } from '../domain/catalogue/entries';
import { i18n } from '../locales';

function deletionQuestion(wasteCase) {
    const losses = [
        wasteCase.revisions.length > 0 && i18n.t('cases.detail.deleteSheets', { count: wasteCase.revisions.length }),
        wasteCase.photos.length > 0 && i18n.t('cases.detail.deletePhotos', { count: wasteCase.photos.length }),
    ].filter(Boolean);
    return {
        title: i18n.t(wasteCase.revisions.length > 0 ? 'cases.detail.deleteTitle' : 'cases.detail.deleteDraftTitle', {
            reference: wasteCase.reference,
        }),
        message: [caseName(wasteCase), ...losses].filter(Boolean).join('\n'),
        confirmLabel: i18n.t('cases.detail.delete'),
        destructive: true,
    };
}

function createActions(store, { confirm, offerUndo }, reportAs) {
    const succeeds = (work) => work.then(() => true, reportAs('change'));

    /** Runs `operation`, which leaves a draft. A signed case is asked about first. */
    async function asDraft(caseId, operation) {
        await store.load().catch(reportAs('leftovers'));
        const revision = store.get(caseId) && currentRevision(store.get(caseId));
        const isAgreed =
            !revision ||
            (await confirm({
                title: i18n.t('cases.detail.reopenTitle'),
                message: i18n.t('cases.detail.reopenMessage', { number: revision.number }),
                confirmLabel: i18n.t('cases.detail.reopen'),
            }));
        return isAgreed && succeeds(operation());
    }

    async function undoOrPurge(deleted) {
        const message = i18n.t('cases.detail.deleted', { reference: deleted.reference });
        // A failed undo is offered again, because a purge cannot be taken back.
        while (await offerUndo(message)) {
            if (await succeeds(store.restore(deleted))) return;
        }
        await store.purge(deleted.id).catch(reportAs('leftovers'));
    }

    return {
        reopenCase: (caseId) => asDraft(caseId, () => store.reopen(caseId)),
        attachAssessment: (caseId, ...saved) => asDraft(caseId, () => store.attachAssessment(caseId, ...saved)),

        /** Each case is signed on its own, so a failure stops no other, and a second try signs only those left. */
        async signCases(caseIds, profile, signing) {
            const failures = [];
            for (const id of caseIds.filter((one) => isDraft(store.get(one)))) {
                await store.sign(id, profile, signing).catch((error) => failures.push({ error, id }));
            }
            if (failures.length === 0) return true;
            const names = failures.map(({ id }) => displayCode(store.get(id).code)).join(', ');
            const title = i18n.t('cases.signature.someFailed', { names, signed: caseIds.length - failures.length });
            return reportAs('change', caseIds.length > 1 ? title : undefined)(failures[0].error);
        },

        async deleteCase(caseId) {
            if (!(await confirm(deletionQuestion(store.get(caseId))))) return false;
            const deleted = await store.delete(caseId).catch(reportAs('change'));
            if (deleted) undoOrPurge(deleted);
            return Boolean(deleted);
        },
    };
}

/** The store's operations that ask first or can fail. Each shows its own failure, and resolves to true if done. */
export function useCaseActions() {
    const store = useCaseStore();
    const feedback = useFeedback();
    const reportAs = useCaseFault();
    return useMemo(() => createActions(store, feedback, reportAs), [store, feedback, reportAs]);
}
