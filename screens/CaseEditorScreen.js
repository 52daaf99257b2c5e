import { useState } from 'react';
import { ActionButton } from '../components/buttons';
import { CaseForm, MissingCase, PhotoEditor, UnsavedNotice } from '../components/cases';
import { Copy, EmptyState, Page, ResponsibilityNotice } from '../components/common';
import { useCases } from '../contexts/CasesContext';
import { isDraft } from '../domain/cases/record';
import { signingProblems } from '../domain/cases/signing';
import { useCaseDraft } from '../hooks/useCaseDraft';
import { useCasePhotos } from '../hooks/useCasePhotos';
import { useFieldAnchors } from '../hooks/useFieldAnchors';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

const DraftPage = ({ title, draft }) => {
    const { t } = useText();
    const open = useOpen();
    const { scrollRef, anchor, reveal } = useFieldAnchors();
    const photoControls = useCasePhotos(draft.record, draft.change);
    // Nothing is marked wrong until the user has tried to sign.
    const [wasRefused, setWasRefused] = useState(false);
    const problems = signingProblems(draft.record);

    function sign() {
        const [firstField] = Object.keys(problems);
        if (!firstField) return open('Signature', { caseId: draft.record.id });
        setWasRefused(true);
        return reveal(firstField);
    }

    const footer = (
        <>
            <UnsavedNotice />
            <ActionButton
                icon="create-outline"
                label={t('cases.editor.sign')}
                busy={photoControls.progress !== null}
                onPress={sign}
            />
        </>
    );
    return (
        <Page title={title} subtitle={t('cases.editor.autosave')} scrollRef={scrollRef} footer={footer}>
            <CaseForm draft={draft} problems={wasRefused ? problems : {}} anchor={anchor}>
                <PhotoEditor draft={draft} controls={photoControls} />
            </CaseForm>
            <Copy variant="caption" color="muted">
                {t('cases.editor.requiredHint')}
            </Copy>
            <ResponsibilityNotice />
        </Page>
    );
};

export default function CaseEditorScreen({ route }) {
    const { t } = useText();
    const { reopenCase } = useCases();
    const params = route.params ?? {};
    const draft = useCaseDraft(params);
    const title = t(params.caseId ? 'cases.editor.title' : 'cases.list.create');

    if (!draft.record) return <MissingCase />;
    if (isDraft(draft.record)) return <DraftPage title={title} draft={draft} />;
    return (
        <Page title={title}>
            <EmptyState
                icon="ribbon-outline"
                title={t('cases.detail.signed')}
                message={t('cases.detail.signedHint')}
                action={{ label: t('cases.detail.edit'), onPress: () => reopenCase(draft.record.id) }}
            />
        </Page>
    );
}
