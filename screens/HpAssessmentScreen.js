import { useDeferredValue, useRef, useState } from 'react';
import { ActionButton } from '../components/buttons';
import { CasePicker } from '../components/cases';
import { Column, Page, ResponsibilityNotice, Section, Waiting } from '../components/common';
import { AssessmentOutcome, ConditionFields, EntryList, OutcomeLine } from '../components/hazard';
import { displayCode } from '../domain/catalogue/entries';
import { draftOf, EMPTY_DRAFT } from '../domain/hazard/draft';
import { useAssessmentSaving } from '../hooks/useAssessmentSaving';
import { useCase } from '../hooks/useCase';
import { useHazardDraft } from '../hooks/useHazardDraft';
import { useOpen } from '../hooks/useOpen';
import { useSubstances } from '../hooks/useSubstances';
import { useText } from '../hooks/useText';
import { space } from '../utils/tokens';

const caseTitle = ({ client, reference, code }) =>
    [client || reference, code && displayCode(code)].filter(Boolean).join(' · ');

const AssessmentPage = ({ opened, substances, onReturn }) => {
    const { t, language } = useText();
    const open = useOpen();
    const { draft, reading, edit } = useHazardDraft(() =>
        opened?.assessment
            ? draftOf(opened.assessment, substances.known, language)
            : { ...EMPTY_DRAFT, physicalState: opened?.physicalState ?? null },
    );
    // The fifteen results yield to typing; what is saved is always the live reading.
    const settledReading = useDeferredValue(reading);
    const saving = useAssessmentSaving({ draft, assessment: reading.assessment, openedCaseId: opened?.id });
    const { wasteCase: record } = useCase(saving.caseId);
    const [isPickingCase, setPickingCase] = useState(false);
    const [insist, setInsist] = useState(false);

    const scrollRef = useRef(null);
    const formHeight = useRef(0);
    const showOutcome = () => scrollRef.current.scrollTo({ y: formHeight.current + space.lg });

    // Whether or not it can be saved, the outcome is where the mirror side or the obstacle is explained.
    const save = () => {
        showOutcome();
        setInsist(!reading.assessment);
        if (!reading.assessment) return;
        if (record) saving.saveTo(record.id);
        else setPickingCase(true);
    };
    const pickCase = (caseId) => {
        setPickingCase(false);
        saving.saveTo(caseId);
    };
    const showCase = () => (opened ? onReturn() : open('CaseDetail', { caseId: record.id }));

    const footer = (
        <>
            <OutcomeLine reading={reading} onPress={showOutcome} />
            {saving.isSaved && record ? (
                <ActionButton
                    variant="secondary"
                    icon="folder-open-outline"
                    label={t('hazard.save.openCase')}
                    onPress={showCase}
                />
            ) : (
                <ActionButton
                    label={t(record ? 'hazard.save.toThisCase' : 'hazard.save.toACase')}
                    busy={saving.isSaving}
                    onPress={save}
                />
            )}
        </>
    );

    return (
        <Page
            title={t('hazard.title')}
            subtitle={record ? caseTitle(record) : t('hazard.subtitle')}
            scrollRef={scrollRef}
            footer={footer}
        >
            <Column gap="lg" onLayout={({ nativeEvent }) => (formHeight.current = nativeEvent.layout.height)}>
                <EntryList rows={draft.rows} edit={edit} substances={substances} insist={insist} />
                <ConditionFields draft={draft} reading={reading} edit={edit} />
            </Column>
            <Section title={t('hazard.sections.outcome')}>
                <AssessmentOutcome reading={settledReading} record={record} onTest={edit.test} />
            </Section>
            <ResponsibilityNotice />
            <CasePicker visible={isPickingCase} onPick={pickCase} onClose={() => setPickingCase(false)} />
        </Page>
    );
};

export default function HpAssessmentScreen({ route, navigation }) {
    const { t } = useText();
    const { wasteCase: record, loading } = useCase(route.params.caseId);
    const substances = useSubstances();

    if (loading || !substances.record.loaded) {
        return (
            <Page title={t('hazard.title')}>
                <Waiting />
            </Page>
        );
    }
    return <AssessmentPage opened={record} substances={substances} onReturn={() => navigation.goBack()} />;
}
