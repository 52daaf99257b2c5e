import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { ActionButton } from '../components/buttons';
import { anchorOf, CaseForm, MissingCase, PhotoProgress, UnsavedNotice } from '../components/cases';
import { Copy, EmptyState, Page, ResponsibilityNotice } from '../components/common';
import { useCaseStore } from '../contexts/CasesContext';
import { isDraft } from '../domain/cases/wasteCase';
import { signingProblems } from '../domain/cases/signing';
import { useCaseValue, useLoadedCases } from '../hooks/useCase';
import { useCaseActions } from '../hooks/useCaseActions';
import { useCaseDraft, useSuggester } from '../hooks/useCaseDraft';
import { useIsAddingPhotos } from '../hooks/useCasePhotos';
import { useFieldAnchors } from '../hooks/useFieldAnchors';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

const DraftPage = ({ title, caseId, wanted, onDone }) => {
    const { t } = useText();
    const open = useOpen();
    const { scrollRef, anchor, reveal } = useFieldAnchors();
    const store = useCaseStore();
    const caseIds = useMemo(() => [caseId], [caseId]);
    const draft = useCaseDraft(caseIds, useSuggester(caseIds));
    const isAddingPhotos = useIsAddingPhotos(caseId);
    // Nothing is marked wrong until the user has tried to sign.
    const [wasRefused, setWasRefused] = useState(Boolean(wanted));

    useEffect(() => {
        if (wanted) reveal(anchorOf(wanted));
    }, [wanted, reveal]);

    function review() {
        // The review asks for the basis itself.
        const firstField = Object.keys(signingProblems(store.get(caseId))).find((field) => field !== 'bases');
        if (!firstField) return open('Review', { caseIds });
        setWasRefused(true);
        return reveal(anchorOf(firstField));
    }

    const footer = (
        <>
            <UnsavedNotice />
            <PhotoProgress />
            <ActionButton
                icon={onDone ? 'checkmark' : 'create-outline'}
                label={t(onDone ? 'common.done' : 'cases.editor.review')}
                busy={isAddingPhotos}
                onPress={onDone ?? review}
            />
        </>
    );
    return (
        <Page title={title} subtitle={t('cases.editor.autosave')} scrollRef={scrollRef} footer={footer}>
            <CaseForm draft={draft} showsProblems={wasRefused} wanted={wanted} anchor={anchor} />
            <Copy variant="caption" color="muted">
                {t('cases.editor.requiredHint')}
            </Copy>
            <ResponsibilityNotice />
        </Page>
    );
};

/**
 * Edits the case of `caseId`. Without one it creates a case, from `seed` if given. It opens at the field `wanted`.
 * A side trip returns to the job or review that it came from.
 */
export default function CaseEditorScreen({ route, navigation }) {
    const { t } = useText();
    const store = useCaseStore();
    const { reopenCase } = useCaseActions();
    const { caseId, seed, isNew, wanted, isSideTrip } = route.params;
    const isOpen = useCaseValue(caseId, isDraft);
    const title = t(isNew ? 'cases.list.create' : 'cases.editor.title');
    useLoadedCases();

    // The id goes in the route, so that the same case returns after the Paywall has taken this screen's place.
    useLayoutEffect(() => {
        if (!caseId) navigation.setParams({ caseId: store.create(seed), seed: undefined, isNew: true });
    }, [caseId, seed, store, navigation]);

    if (!caseId) return null;
    if (isOpen === null) return <MissingCase />;
    if (isOpen)
        return (
            <DraftPage
                key={caseId}
                title={title}
                caseId={caseId}
                wanted={wanted}
                onDone={isSideTrip ? navigation.goBack : undefined}
            />
        );
    return (
        <Page title={title}>
            <EmptyState
                icon="ribbon-outline"
                title={t('cases.detail.signed')}
                message={t('cases.detail.signedHint')}
                action={{ label: t('cases.detail.edit'), onPress: () => reopenCase(caseId) }}
            />
        </Page>
    );
}
