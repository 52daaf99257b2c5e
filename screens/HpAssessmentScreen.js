import { useCallback, useMemo, useRef, useState } from 'react';
import { ActionButton } from '../components/buttons';
import { CasePicker } from '../components/cases';
import { Page, Waiting } from '../components/common';
import { AssessmentEditor, VerdictCard, VerdictLine } from '../components/hazard';
import { useCaseStore } from '../contexts/CasesContext';
import { isDraft } from '../domain/cases/wasteCase';
import { displayCode } from '../domain/catalogue/entries';
import { assessDraft, draftForCode, draftOf, draftOfReport, withCurrentSubstances } from '../domain/hazard/draft';
import { isOutdated } from '../domain/hazard/saved';
import { useAssessmentSaving } from '../hooks/useAssessmentSaving';
import { useCase } from '../hooks/useCase';
import { useHazardWork, useIsWorkLoaded, useSettledWork, workNameFor } from '../hooks/useHazardWork';
import { useOpen } from '../hooks/useOpen';
import { useSubstances } from '../hooks/useSubstances';
import { useText } from '../hooks/useText';

const subjectOf = (wasteCase, code) =>
    [wasteCase?.client || wasteCase?.reference, code && displayCode(code)].filter(Boolean).join(' · ');

/** What the screen shows until its first edit: the saved assessment, the figures of a note, or a ready list. */
function startingDraft({ saved, note, code, physicalState }, language) {
    if (saved) return draftOf(saved, language);
    return note?.rows?.length ? draftOfReport(note, physicalState, language) : draftForCode(code, physicalState);
}

const AssessmentPage = ({ wasteCase, seed, workName, substances, onShowCase }) => {
    const { t, language } = useText();
    const caseStore = useCaseStore();
    const note = useMemo(() => (seed ? JSON.parse(seed) : null), [seed]);
    const saved = wasteCase?.assessment;
    const code = (wasteCase ?? note)?.code ?? null;
    const physicalState = (wasteCase ?? note)?.physicalState ?? null;

    const start = useMemo(
        () => ({ draft: startingDraft({ saved, note, code, physicalState }, language), reports: [], seed }),
        [saved, note, code, physicalState, language, seed],
    );
    const work = useHazardWork(workName, start);
    const { draft } = useSettledWork(work);
    const isEdited = draft !== start.draft;
    const isSaved = Boolean(saved) && !isEdited;
    const reading = useMemo(
        () => (isSaved ? { assessment: saved, problem: null } : assessDraft(draft, language)),
        [isSaved, saved, draft, language],
    );

    const { isSaving, saveTo } = useAssessmentSaving(work, { isEdited, openedCaseId: wasteCase?.id });
    const [toSave, setToSave] = useState(null);
    const listRef = useRef(null);
    const showVerdict = useCallback(() => listRef.current.scrollToOffset({ offset: 0 }), []);

    // What is saved is the draft as it stands, even if the last keystroke has not been calculated yet.
    function save() {
        showVerdict();
        const { assessment } = assessDraft(work.getState().draft, language);
        if (assessment && wasteCase) saveTo(wasteCase.id, assessment);
        else setToSave(assessment);
    }
    function pickCase(caseId) {
        setToSave(null);
        saveTo(caseId, toSave);
    }
    const recalculate = () => work.change({ draft: withCurrentSubstances(draft, substances.known) });

    const verdict = (
        <VerdictCard
            {...{ reading, code }}
            caseState={wasteCase?.physicalState}
            onSwitchCode={isSaved && isDraft(wasteCase) && ((other) => caseStore.edit(wasteCase.id, { code: other }))}
            onRecalculate={isSaved && isOutdated(saved, substances.known) && recalculate}
        />
    );
    const mainAction = isSaved
        ? { variant: 'secondary', icon: 'folder-open-outline', label: t('hazard.save.openCase'), onPress: onShowCase }
        : { label: t(wasteCase ? 'hazard.save.toThisCase' : 'hazard.save.toACase'), busy: isSaving, onPress: save };

    return (
        <Page
            title={t('hazard.title')}
            subtitle={subjectOf(wasteCase, code) || t('hazard.subtitle')}
            scroll={false}
            footer={
                <>
                    <VerdictLine reading={reading} code={code} onPress={showVerdict} />
                    <ActionButton {...mainAction} />
                </>
            }
        >
            <AssessmentEditor
                {...{ work, draft, reading, verdict, code, substances, listRef }}
                caseId={wasteCase?.id}
                onReportTaken={showVerdict}
            />
            {toSave && (
                <CasePicker
                    visible
                    onPick={pickCase}
                    onCreate={() => pickCase(caseStore.create({ ...note, physicalState: draft.physicalState }))}
                    onClose={() => setToSave(null)}
                />
            )}
        </Page>
    );
};

/** Opens for a `caseId`, for a `seed` (JSON of a note's `code`, `rows` and conditions), or empty. */
export default function HpAssessmentScreen({ route, navigation }) {
    const { t } = useText();
    const open = useOpen();
    const { caseId, seed = null, wasSavedToCase } = route.params;
    const { wasteCase, loading } = useCase(caseId);
    const substances = useSubstances();
    const workName = workNameFor({ caseId: wasteCase?.id, seed });
    const isWorkLoaded = useIsWorkLoaded(workName);

    if (loading) {
        return (
            <Page title={t('hazard.title')}>
                <Waiting />
            </Page>
        );
    }
    // Two small records, read while the screen slides in.
    if (!isWorkLoaded || !substances.record.loaded) return null;

    const onShowCase = () => (wasSavedToCase ? open('CaseDetail', { caseId }) : navigation.goBack());
    return <AssessmentPage {...{ wasteCase, seed, workName, substances, onShowCase }} />;
}
