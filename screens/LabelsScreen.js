import { usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { ActionButton } from '../components/buttons';
import { CasePicker } from '../components/cases';
import { Copy, Notice, Page, Section, Waiting } from '../components/common';
import { ChoiceField } from '../components/inputs';
import { LabelForm, LabelPreview } from '../components/labels';
import { useCaseStore } from '../contexts/CasesContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { useProfile } from '../contexts/ProfileContext';
import { useWorkStore } from '../contexts/WorkContext';
import { LOGO_POSITIONS } from '../domain/cases/profile';
import { findEntry } from '../domain/catalogue/entries';
import { dayOf } from '../domain/dates';
import { labelDocument } from '../domain/labels/document';
import { emptyLabel, labelOfCase, labelProblems } from '../domain/labels/draft';
import { useCase } from '../hooks/useCase';
import { useFieldAnchors } from '../hooks/useFieldAnchors';
import { useLabelCompany } from '../hooks/useLabelCompany';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';
import { hasUnsavedResults, useUnsavedResults } from '../hooks/useUnsavedResults';
import { sharePdf } from '../services/share';

// An empty field is pointed out only after a try at sharing; these are wrong as soon as they appear.
const SHOWN_AT_ONCE = [
    'codeWithdrawn',
    'tooLong',
    'notHazardous',
    'calculationOpen',
    'calculationUnsaved',
    'hazardDoubted',
];

const startingLabel = (wasteCase, isUnsaved) =>
    wasteCase ? labelOfCase(wasteCase, dayOf(Date.now()), isUnsaved) : emptyLabel(dayOf(Date.now()));

const CompanyChoice = ({ company, isLogoLost }) => {
    const { t } = useText();
    const open = useOpen();
    const { profile, saveProfile } = useProfile();
    const isBlank = !profile.logoPath && !profile.name.trim();
    return (
        <>
            <ChoiceField
                label={t('labels.fields.logoPosition')}
                options={LOGO_POSITIONS.map((value) => ({ value, label: t(`labels.positions.${value}`) }))}
                value={company.logoPosition}
                onChange={(logoPosition) => saveProfile({ logoPosition })}
            />
            {(isBlank || isLogoLost) && (
                <Notice
                    tone={isLogoLost ? 'warning' : 'info'}
                    actions={[{ label: t('labels.editProfile'), onPress: () => open('CompanyProfile') }]}
                >
                    {t(isLogoLost ? 'labels.logoMissing' : 'labels.noProfile')}
                </Notice>
            )}
        </>
    );
};

const LabelEditor = ({ wasteCase, isUnsaved, navigation }) => {
    const { t, language } = useText();
    const { confirm, showFault } = useFeedback();
    const caseStore = useCaseStore();
    const workStore = useWorkStore();
    const { company, isReady, isLogoLost } = useLabelCompany();
    const { scrollRef, anchor, reveal } = useFieldAnchors();
    const [draft, setDraft] = useState(() => startingLabel(wasteCase, isUnsaved));
    // The last label that exists outside this screen: in its case, or as a shared PDF.
    const [kept, setKept] = useState(draft);
    const [wasRefused, setRefused] = useState(false);
    const [isPicking, setPicking] = useState(false);
    const [isSharing, setSharing] = useState(false);
    const previewed = useDeferredValue(draft);

    const problems = Object.entries(labelProblems(draft));
    const shownProblems = problems.filter(([, { error }]) => wasRefused || SHOWN_AT_ONCE.includes(error));
    const hasTypedText = draft.description !== kept.description || draft.producer !== kept.producer;
    const mayLoseText = (action) =>
        confirm({
            title: t(`labels.${action}Title`),
            message: t('labels.leaveMessage'),
            confirmLabel: t(`labels.${action}`),
            destructive: true,
        });

    usePreventRemove(hasTypedText, async ({ data }) => {
        if (await mayLoseText('leave')) navigation.dispatch(data.action);
    });

    async function fillFrom(caseId) {
        setPicking(false);
        if (hasTypedText && !(await mayLoseText('replace'))) return;
        const label = startingLabel(caseStore.get(caseId), await hasUnsavedResults(workStore, caseId));
        setDraft(label);
        setKept(label);
    }

    async function share() {
        setRefused(problems.length > 0);
        if (problems.length > 0) return reveal(problems[0][0]);
        const { html, name } = labelDocument(draft, company, language);
        setSharing(true);
        await sharePdf(html, name).then(() => setKept(draft), showFault);
        return setSharing(false);
    }

    const footer = (
        <ActionButton icon="share-outline" label={t('labels.share')} busy={isSharing || !isReady} onPress={share} />
    );

    return (
        <Page title={t('labels.title')} footer={footer} scrollRef={scrollRef}>
            <ActionButton
                variant="secondary"
                icon="folder-open-outline"
                label={t('labels.fromCase')}
                onPress={() => setPicking(true)}
            />
            <LabelForm draft={draft} problems={Object.fromEntries(shownProblems)} anchor={anchor} onChange={setDraft} />
            <CompanyChoice company={company} isLogoLost={isLogoLost} />
            <Section title={t('labels.preview')}>
                {findEntry(previewed.code) ? (
                    <LabelPreview draft={previewed} company={company} />
                ) : (
                    <Copy color="muted">{t('labels.previewEmpty')}</Copy>
                )}
            </Section>
            {findEntry(draft.code)?.hazardous ? <Notice icon="print-outline">{t('labels.printHint')}</Notice> : null}
            <CasePicker visible={isPicking} onPick={fillFrom} onClose={() => setPicking(false)} />
        </Page>
    );
};

export default function LabelsScreen({ route, navigation }) {
    const { t } = useText();
    const { caseId } = route.params;
    const { wasteCase, loading } = useCase(caseId);
    const isUnsaved = useUnsavedResults(useMemo(() => (caseId ? [caseId] : []), [caseId]))[caseId];
    const isKnown = !caseId || (!loading && isUnsaved !== undefined);
    if (isKnown) return <LabelEditor {...{ wasteCase, isUnsaved, navigation }} />;
    return (
        <Page title={t('labels.title')}>
            <Waiting />
        </Page>
    );
}
