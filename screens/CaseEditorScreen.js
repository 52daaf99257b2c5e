import { useLayoutEffect, useState } from 'react';
import { ActionButton } from '../components/buttons';
import { CaseForm, MissingCase, PhotoEditor, PhotoProgress, UnsavedNotice } from '../components/cases';
import { Copy, EmptyState, Page, ResponsibilityNotice } from '../components/common';
import { useCaseStore } from '../contexts/CasesContext';
import { isDraft } from '../domain/cases/wasteCase';
import { signingProblems } from '../domain/cases/signing';
import { useCaseValue, useLoadedCases } from '../hooks/useCase';
import { useCaseActions } from '../hooks/useCaseActions';
import { useCaseDraft } from '../hooks/useCaseDraft';
import { useIsAddingPhotos } from '../hooks/useCasePhotos';
import { useFieldAnchors } from '../hooks/useFieldAnchors';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

const DraftPage = ({ title, caseId }) => {
    const { t } = useText();
    const open = useOpen();
    const { scrollRef, anchor, reveal } = useFieldAnchors();
    const store = useCaseStore();
    const draft = useCaseDraft(caseId);
    const isAddingPhotos = useIsAddingPhotos(caseId);
    // Nothing is marked wrong until the user has tried to sign.
    const [wasRefused, setWasRefused] = useState(false);

    function sign() {
        const [firstField] = Object.keys(signingProblems(store.get(caseId)));
        if (!firstField) return open('Signature', { caseId });
        setWasRefused(true);
        return reveal(firstField);
    }

    const footer = (
        <>
            <UnsavedNotice />
            <PhotoProgress />
            <ActionButton icon="create-outline" label={t('cases.editor.sign')} busy={isAddingPhotos} onPress={sign} />
        </>
    );
    return (
        <Page title={title} subtitle={t('cases.editor.autosave')} scrollRef={scrollRef} footer={footer}>
            <CaseForm draft={draft} showsProblems={wasRefused} anchor={anchor}>
                <PhotoEditor draft={draft} />
            </CaseForm>
            <Copy variant="caption" color="muted">
                {t('cases.editor.requiredHint')}
            </Copy>
            <ResponsibilityNotice />
        </Page>
    );
};

/** Edits the case of `caseId`. Without one it creates a case, from `seed` if given. */
export default function CaseEditorScreen({ route, navigation }) {
    const { t } = useText();
    const store = useCaseStore();
    const { reopenCase } = useCaseActions();
    const { caseId, seed, isNew } = route.params;
    const isOpen = useCaseValue(caseId, isDraft);
    const title = t(isNew ? 'cases.list.create' : 'cases.editor.title');
    useLoadedCases();

    // The id goes in the route, so that the same case returns after the Paywall has taken this screen's place.
    useLayoutEffect(() => {
        if (!caseId) navigation.setParams({ caseId: store.create(seed), seed: undefined, isNew: true });
    }, [caseId, seed, store, navigation]);

    if (!caseId) return null;
    if (isOpen === null) return <MissingCase />;
    if (isOpen) return <DraftPage key={caseId} title={title} caseId={caseId} />;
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
