import { memo, useMemo, useRef, useState } from 'react';
import { useCaseStore } from '../../contexts/CasesContext';
import { declaredGrounds } from '../../domain/cases/hazardGrounds';
import { fieldText } from '../../domain/cases/values';
import { findEntry } from '../../domain/catalogue/entries';
import { useCaseField, useCaseIds, useCaseValue } from '../../hooks/useCase';
import { useCaseActions } from '../../hooks/useCaseActions';
import { useCaseDraft } from '../../hooks/useCaseDraft';
import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { ActionButton, IconAction } from '../buttons';
import { Card } from '../cards';
import { CodeSummary } from '../catalogue';
import { Column, Copy, Notice, Row } from '../common';
import { AttachmentEditor } from './Attachments';
import { CaseField } from './CaseField';
import { DeclaredHps } from './HazardFields';

const REPORT = ['testReport', 'testReportDate'];

const fieldsOf = (draft, showsProblem, names) =>
    names.map((field) => <CaseField key={field} field={field} draft={draft} showsProblem={showsProblem} />);

/** Offers this waste's facility to those of the job that have none. */
const SameDestination = ({ caseId, jobIds }) => {
    const { t } = useText();
    const store = useCaseStore();
    const hasOwn = useCaseValue(caseId, ({ destinationFacility }) => destinationFacility.trim() !== '');
    const lacking = useCaseIds(jobIds, ({ destinationFacility }) => !destinationFacility.trim());
    if (!hasOwn || lacking.length === 0) return null;
    const copy = () => store.editAll(lacking, { destinationFacility: store.get(caseId).destinationFacility });
    return (
        <ActionButton
            compact
            variant="secondary"
            icon="copy-outline"
            label={t('cases.job.sameDestination', { count: lacking.length })}
            onPress={copy}
        />
    );
};

/** A list of wastes is accepted in one tap, so a code that the classifier was unsure of says so again here. */
const UnsureCode = ({ caseId }) => {
    const { t } = useText();
    const isUnsure = useCaseValue(
        caseId,
        ({ code, classification }) => classification?.code === code && classification.confidence === 'low',
    );
    return isUnsure && <Notice tone="warning">{t('cases.job.unsureCode')}</Notice>;
};

const NewWaste = ({ draft, jobIds, showsProblems }) => {
    const [hasHazard, hasAnalysis] =
        useCaseValue(draft.caseId, (wasteCase) => [
            findEntry(wasteCase.code)?.hazardous || declaredGrounds(wasteCase).length > 0,
            wasteCase.bases.includes('analysis'),
        ]) ?? [];
    return (
        <>
            {fieldsOf(draft, showsProblems, ['code'])}
            <UnsureCode caseId={draft.caseId} />
            <CaseField field="description" draft={draft} multiline={false} />
            {fieldsOf(draft, showsProblems, ['physicalState', 'quantity', 'unit', 'destinationFacility'])}
            <SameDestination caseId={draft.caseId} jobIds={jobIds} />
            {hasHazard && <DeclaredHps draft={draft} showsProblem={showsProblems} />}
            {fieldsOf(draft, showsProblems, hasAnalysis ? ['bases', ...REPORT] : ['bases'])}
        </>
    );
};

/** Asks only for what changes from year to year. */
const Renewal = ({ draft, renews, showsProblems }) => {
    const { t, language } = useText();
    const store = useCaseStore();
    const { caseId } = draft;
    const reportInput = useRef(null);
    const [asksBasis] = useState(() => store.get(caseId).bases.length === 0);
    const before = useCaseValue(renews, (earlier) => fieldText(earlier, 'quantity', language));
    const shown = useCaseValue(caseId, ({ code, client, description, unit, bases }) => ({
        code,
        client,
        description,
        unit,
        hasAnalysis: bases.includes('analysis'),
    }));
    if (!shown) return null;
    const entry = findEntry(shown.code);
    const toReport = {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => reportInput.current.focus(),
    };
    return (
        <>
            {entry && <CodeSummary entry={entry} />}
            <Copy variant="strong">{[shown.client, shown.description].filter(Boolean).join(' · ')}</Copy>
            <CaseField
                field="quantity"
                draft={draft}
                showsProblem={showsProblems}
                suffix={t(`cases.units.${shown.unit}`)}
                placeholder={before ? t('cases.renewal.before', { quantity: before }) : ''}
                {...(shown.hasAnalysis && toReport)}
            />
            {asksBasis && fieldsOf(draft, showsProblems, ['bases'])}
            {shown.hasAnalysis && (
                <>
                    <CaseField field="testReport" draft={draft} showsProblem={showsProblems} inputRef={reportInput} />
                    <CaseField field="testReportDate" draft={draft} showsProblem={showsProblems} />
                    <CaseField field="laboratory" draft={draft} />
                    <AttachmentEditor caseId={caseId} kinds={['labReport']} />
                </>
            )}
        </>
    );
};

/** The answers that one draft of a job needs before signing. `jobIds` are the job's drafts. */
export const WasteCard = memo(function WasteCard({ caseId, number, jobIds, suggester, showsProblems }) {
    const { t } = useText();
    const open = useOpen();
    const { deleteCase } = useCaseActions();
    const draft = useCaseDraft(
        useMemo(() => [caseId], [caseId]),
        suggester,
    );
    const renews = useCaseField(caseId, 'renews');
    const title = t('cases.job.waste', { number });
    return (
        <Card role="group" aria-label={title}>
            <Row>
                <Column grow>
                    <Copy variant="heading" role="heading" aria-level={2}>
                        {title}
                    </Copy>
                </Column>
                <ActionButton
                    compact
                    variant="plain"
                    label={t('cases.job.allFields')}
                    onPress={() => open('CaseEditor', { caseId, isSideTrip: true })}
                />
                <IconAction
                    icon="trash-outline"
                    color="danger"
                    label={t('cases.job.remove', { number })}
                    onPress={() => deleteCase(caseId)}
                />
            </Row>
            {renews ? (
                <Renewal draft={draft} renews={renews} showsProblems={showsProblems} />
            ) : (
                <NewWaste draft={draft} jobIds={jobIds} showsProblems={showsProblems} />
            )}
        </Card>
    );
});
