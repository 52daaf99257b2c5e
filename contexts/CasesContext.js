import { createContext, useContext, useEffect, useMemo } from 'react';
import { currentRevision, duplicateOf, isDraft, reopened, withAssessment } from '../domain/cases/record';
import { useCaseFault } from '../hooks/useCaseFault';
import { i18n } from '../locales';
import { addPhotos, interruptedPick } from '../services/casePhotos';
import { clearRemains, signCase } from '../services/caseStore';
import { ArchiveProvider, useArchive } from './ArchiveContext';
import { CaseFilterProvider } from './CaseFilterContext';
import { ExportProvider } from './ExportContext';
import { useFeedback } from './FeedbackContext';

const CasesContext = createContext(null);

function createActions({ archive, load, confirm, reportAs }) {
    const succeeds = (work) => work.then(() => true, reportAs('change'));

    /** Stores `change`, which returns a draft. A signed case is asked about first. */
    async function changeAsDraft(caseId, change) {
        await load();
        const record = archive.get(caseId);
        const isAgreed =
            !record ||
            isDraft(record) ||
            (await confirm({
                title: i18n.t('cases.detail.reopenTitle'),
                message: i18n.t('cases.detail.reopenMessage', { number: currentRevision(record).number }),
                confirmLabel: i18n.t('cases.detail.reopen'),
            }));
        return isAgreed && succeeds(archive.commit(caseId, change));
    }

    return {
        reopenCase: (caseId) => changeAsDraft(caseId, reopened),
        attachAssessment: (caseId, assessment) => changeAsDraft(caseId, (record) => withAssessment(record, assessment)),
        sign: (caseId, profile, signing) => succeeds(signCase(archive, caseId, profile, signing)),

        duplicateCase(caseId) {
            const copy = duplicateOf(archive.get(caseId));
            archive.saveDraft(copy);
            return copy.id;
        },

        async deleteCase(caseId) {
            const isAgreed = await confirm({
                title: i18n.t('cases.detail.deleteTitle'),
                message: i18n.t('cases.detail.deleteMessage'),
                confirmLabel: i18n.t('cases.detail.delete'),
                destructive: true,
            });
            if (!isAgreed || !(await succeeds(archive.bury(caseId)))) return false;
            clearRemains(caseId).catch(reportAs('leftovers'));
            return true;
        },
    };
}

const ActionsProvider = ({ children }) => {
    const { archive, load } = useArchive();
    const { confirm, notify } = useFeedback();
    const reportAs = useCaseFault();

    useEffect(() => {
        async function recoverPictures() {
            const pick = await interruptedPick();
            if (!pick) return;
            await load();
            const problem = await addPhotos(archive, pick.caseId, pick.uris);
            if (problem) throw new Error(problem);
            notify(i18n.t('cases.photos.recovered', { reference: archive.get(pick.caseId).reference }));
        }
        recoverPictures().catch(reportAs('picture'));
    }, [archive, load, notify, reportAs]);

    const actions = useMemo(
        () => createActions({ archive, load, confirm, reportAs }),
        [archive, load, confirm, reportAs],
    );
    return <CasesContext value={actions}>{children}</CasesContext>;
};

/** Goes inside `ProfileProvider`. It reads no case until a screen asks for one. */
export const CasesProvider = ({ children }) => (
    <ArchiveProvider>
        <CaseFilterProvider>
            <ExportProvider>
                <ActionsProvider>{children}</ActionsProvider>
            </ExportProvider>
        </CaseFilterProvider>
    </ArchiveProvider>
);

/** Each action shows its own failure. All but `duplicateCase`, which gives the new id, resolve to true if done. */
export const useCases = () => useContext(CasesContext);
